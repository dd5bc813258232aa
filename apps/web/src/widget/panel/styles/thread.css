/* A reversed column stays scrolled to its bottom while messages are added. */
.thread {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
  overscroll-behavior: contain;
  outline-offset: -2px;
}

.thread-content {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 12px;
}

.day-label,
.load-older {
  align-self: center;
  margin-block: 6px;
}

.day-label {
  color: var(--textSecondary);
  font-size: 12px;
  font-weight: 500;
}

.bubble {
  display: grid;
  gap: 2px;
  align-self: flex-start;
  max-width: 84%;
  padding: 8px 12px 6px;
  border-radius: 18px;
  border-end-start-radius: 6px;
  background: var(--bubbleInbound);
  box-shadow: 0 1px 1px #12141c0f;
}

.bubble[data-own='true'] {
  align-self: flex-end;
  border-radius: 18px;
  border-end-end-radius: 6px;
  background: var(--bubbleOutbound);
}

.bubble[data-failed='true'] {
  background: var(--dangerSoft);
}

.bubble-details {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: 4px;
  min-height: 18px;
  color: var(--textSecondary);
  font-size: 12px;
}

.bubble-detail + .bubble-detail::before {
  margin-inline-end: 4px;
  content: '·';
}

[data-status='read'] {
  color: var(--readReceipt);
}

blockquote {
  margin: 2px 0;
  padding: 4px 10px;
  border-inline-start: 3px solid var(--accentText);
  border-radius: 6px;
  background: var(--surfaceMuted);
  color: var(--textSecondary);
  font-size: 13px;
}

blockquote > * {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

img,
video,
audio {
  display: block;
  width: 220px;
}

img,
video {
  height: auto;
  max-height: 260px;
  border-radius: 14px;
  background: var(--surfaceMuted);
  object-fit: cover;
}

.bubble > :is(video, .attachment-link:has(img)):first-child {
  margin: -4px -8px 0;
}

.attachment-link {
  color: inherit;
  text-decoration: none;
}

.file {
  display: flex;
  align-items: center;
  gap: 10px;
  padding-block: 2px;
  font-size: 14px;
  overflow-wrap: anywhere;
}

.file small {
  display: block;
  color: var(--textSecondary);
  font-size: 12px;
}

.file-icon {
  display: grid;
  padding: 10px;
  border-radius: 10px;
  background: var(--accent);
  color: var(--onAccent);
}

.send-failure {
  color: var(--danger);
  font-size: 13px;
  text-align: end;
}

.send-failure button {
  margin-inline-start: 8px;
  padding: 4px;
  color: var(--accentText);
  font-weight: 600;
}

.typing {
  display: flex;
  gap: 4px;
  padding: 15px 14px;
}

.typing span {
  width: 7px;
  height: 7px;
  border-radius: 50%;
  background: var(--textTertiary);
}

.spinner {
  margin: auto;
  color: var(--accentText);
}

@media (prefers-reduced-motion: no-preference) {
  .spinner {
    animation: rotate 900ms linear infinite;
  }

  .typing span {
    animation: fade 600ms infinite alternate;
  }

  .typing span:nth-child(2) {
    animation-delay: 200ms;
  }

  .typing span:nth-child(3) {
    animation-delay: 400ms;
  }
}

@keyframes rotate {
  to {
    rotate: 1turn;
  }
}

@keyframes fade {
  to {
    opacity: 0.3;
  }
}
