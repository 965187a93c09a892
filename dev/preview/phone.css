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

/* A phone's multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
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
