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

.desktop {
  display: grid;
  place-items: center;
  background: #d9dce6;
}

.phone-frame {
  width: 390px;
  height: min(800px, 100vh - 64px);
  border: 10px solid #12141c;
  border-radius: 32px;
  box-shadow: 0 24px 64px rgb(18 20 28 / 30%);
}

@media (prefers-color-scheme: dark) {
  .desktop {
    background: #2b2f3d;
  }

  .phone-frame {
    border-color: #000;
  }
}
