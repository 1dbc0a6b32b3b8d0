/* A phone draws no focus rings, and its scroll indicators take no space. */
* {
  outline: none;
  scrollbar-width: none;
}

/* A phone's multiline input starts at one line, and grows with its text. */
textarea {
  field-sizing: content;
}
