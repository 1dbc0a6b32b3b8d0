/* A phone draws no focus rings, and its scroll indicators take no space. */
* {
  outline: none;
  scrollbar-width: none;
}

/* A phone's multiline input starts at one line, and grows with its text. */
textarea {
  field-sizing: content;
}

/* To reveal a control, a browser scrolls even a clipped view, which lifts a sheet off its position. */
[style*='overflow: hidden'] {
  overflow: clip !important;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
