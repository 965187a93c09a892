module.exports = {
  // `npx react-native-asset` links these into android/ and ios/.
  assets: [
    './src/assets/fonts/Inter-Regular.ttf',
    './src/assets/fonts/Inter-SemiBold.ttf',
    './src/assets/fonts/Sora-Bold.ttf',
  ],
};
