html,
body,
#root {
  height: 100%;
  overflow: hidden;
  color-scheme: dark;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}

/* A phone's Text is never wider than its parent. */
:where([dir='auto']) {
  max-width: 100%;
}

/* A phone's multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}

/* A nested Text is scaled once, by its outermost Text. */
.scaled-text .scaled-text {
  zoom: 1 !important;
}

/* The date picker's stand-in. */
dialog {
  border-radius: 16px;
  font: 15px Inter-Regular;
}
dialog form,
dialog label {
  display: grid;
  gap: 12px;
  padding: 10px;
}
