@font-face {
  font-family: Sora-Bold;
  src: url('../../src/assets/fonts/Sora-Bold.ttf');
}
@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
