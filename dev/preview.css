/*
 * On a phone, a covered screen keeps its layout. In a browser the router removes it with
 * display: none, so a virtualised list on it measures 0, mounts every row and loses its offset.
 */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
