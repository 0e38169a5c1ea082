/* A phone draws no scrollbar track, no focus outline on a text field and no text selection. */
* {
  scrollbar-width: none;
}

#root input:focus,
#root textarea:focus {
  outline: none;
}

body {
  -webkit-tap-highlight-color: transparent;
  -webkit-font-smoothing: antialiased;
  user-select: none;
}
