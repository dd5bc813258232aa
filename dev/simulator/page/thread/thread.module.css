/* The reversed direction keeps the scroll position at the newest message. */
.messages {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  gap: 6px;
  padding: 20px;
  overflow-y: auto;
}

.message {
  display: flex;
  align-items: center;
  gap: 4px;

  &[data-sender='customer'] {
    flex-direction: row-reverse;
  }

  &:not(:hover, :focus-within) .menuButton[aria-expanded='false'] {
    opacity: 0;
  }
}

.bubble {
  display: grid;
  gap: 4px;
  max-width: min(75%, 460px);
  padding: 8px 12px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  background: var(--bubbleInbound);
  border-radius: 16px;

  [data-sender='customer'] & {
    background: var(--bubbleOutbound);
  }

  p {
    unicode-bidi: plaintext;
  }

  :is(img, video) {
    max-width: 100%;
    height: 180px;
    margin-top: 4px;
    object-fit: cover;
    border-radius: 10px;
  }
}

.quote {
  padding: 2px 8px;
  border-inline-start: 3px solid var(--accent);
}

.composer {
  padding: 12px 20px;
  background: var(--background);
  border-top: 1px solid var(--border);
}
