/*
 * On a phone a covered screen keeps its layout. The browser's stack sets `display: none`, under
 * which FlashList measures each row as 0 high and so mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* An input's frame shows its focus, and a phone draws no ring inside it. */
input,
textarea {
  outline: none;
}
