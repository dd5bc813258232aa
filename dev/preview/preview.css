/* Browser defaults that a phone does not have. */
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

body {
  overscroll-behavior: none;
  user-select: none;
  -webkit-font-smoothing: antialiased;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

/* On a phone, a text in a row shrinks only with `flexShrink`, and then also below the width of its longest word. */
:where(div[dir]) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

/* A multiline input grows with its content on a phone. */
textarea {
  field-sizing: content;
}

/* A browser scrolls `overflow: hidden` to reveal a focused element, which displaces a sheet that is still opening. */
div[style*='overflow: hidden;'] {
  overflow: clip !important;
}

/* Gesture Handler stops a browser from scrolling at a swipeable row. On a phone, the list scrolls. */
div:has(> div > :is([data-testid='conversation-row'], [data-testid='message-bubble'])) {
  touch-action: pan-y !important;
}

.date-input {
  padding: 14px;
  border: 1px solid #8884;
  border-radius: 12px;
  background: none;
  font: 16px latin-400;
}
