:root {
  --status-bar-height: 47px;
  --home-area-height: 24px;
}

/* An iframe has no safe-area insets, so these rules override the padding through which the app measures them. */
.framed [style*='env(safe-area-inset-top)'] {
  padding-top: var(--status-bar-height) !important;
}

.framed [style*='env(safe-area-inset-bottom)'] {
  padding-bottom: var(--home-area-height) !important;
}

.desktop {
  display: grid;
  place-items: center;
  height: 100%;
  background: radial-gradient(circle, #eef0fd, #d3d8ee);
}

.phone {
  position: relative;
  width: 390px;
  height: min(844px, 100vh - 56px);
  overflow: clip;
  border-radius: 46px;
  box-shadow:
    0 0 0 9px #000,
    0 0 0 11px #565c6e,
    0 28px 72px rgb(18 20 28 / 40%);
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
  background: #fff;
}

.status-bar,
.camera-cutout,
.home-indicator {
  position: absolute;
  inset-inline: 0;
  margin-inline: auto;
  pointer-events: none;
}

/* The blend mode makes them black on a light screen and white on a dark one. */
.status-bar,
.home-indicator {
  color: #fff;
  mix-blend-mode: difference;
}

.status-bar {
  top: 0;
  display: grid;
  grid-template-columns: 1fr 1fr;
  place-items: center;
  column-gap: 110px;
  height: var(--status-bar-height);
  font:
    600 15px system-ui,
    sans-serif;
}

.camera-cutout {
  top: 10px;
  width: 100px;
  height: 28px;
  border-radius: 14px;
  background: #000;
}

.home-indicator {
  bottom: 7px;
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

@media (prefers-color-scheme: dark) {
  .desktop {
    background: radial-gradient(circle, #2f3550, #1b1e2b);
  }

  .phone iframe {
    background: #0e1016;
  }
}
