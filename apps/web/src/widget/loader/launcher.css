/* Lengths are in pixels, because `rem` depends on the website. */
.widget {
  all: initial;
  position: fixed;
  z-index: 2147483000;
  font:
    15px/1.45 'Inbox Latin',
    'Inbox Arabic',
    system-ui,
    sans-serif;
  color: var(--text);
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--accentText);
  outline-offset: 2px;
}

.launcher {
  position: fixed;
  inset-block-end: max(20px, env(safe-area-inset-bottom));
  inset-inline-end: 20px;
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: var(--accent);
  box-shadow: 0 6px 20px #12141c40;
  cursor: pointer;
}

.launcher:hover {
  scale: 1.05;
}

.launcher:active {
  scale: 0.95;
}

.launcher svg {
  width: 26px;
  fill: none;
  stroke: var(--onAccent);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.launcher-badge {
  position: absolute;
  inset-block-start: -4px;
  inset-inline-end: -4px;
  min-width: 20px;
  border: 2px solid var(--surface);
  border-radius: 12px;
  background: var(--danger);
  color: var(--surface);
  font:
    700 12px/20px system-ui,
    sans-serif;
}

@media (prefers-reduced-motion: no-preference) {
  .launcher {
    transition: scale 150ms;
  }
}

@media print {
  .widget {
    display: none;
  }
}
