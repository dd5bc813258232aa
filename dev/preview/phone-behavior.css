/* A phone keeps the layout of a covered screen. With `display: none`, its list would measure every row as empty. */
div[style*='display: none;']:has([data-testid$='-list']) {
  display: flex !important;
  visibility: hidden;
}
