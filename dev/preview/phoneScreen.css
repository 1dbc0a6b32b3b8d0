/* A phone draws no focus rings, and its scroll indicators take no space. */
* {
  outline: none;
  scrollbar-width: none;
}
