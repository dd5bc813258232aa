@import './controls.css';
@import './thread.css';
@import './forms.css';

.panel {
  position: fixed;
  inset-block-end: 90px;
  inset-inline-end: 20px;
  display: flex;
  flex-direction: column;
  width: 380px;
  height: min(620px, 100dvh - 110px);
  overflow: hidden;
  border-radius: 20px;
  background: var(--backgroundGrouped);
  box-shadow:
    0 12px 40px #12141c33,
    0 0 0 1px #8088a01f;
}

@media (max-width: 480px), (max-height: 480px) {
  .panel {
    inset: 0;
    width: auto;
    height: auto;
    border-radius: 0;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .panel {
    animation: open-panel 200ms ease-out;
  }
}

@keyframes open-panel {
  from {
    opacity: 0;
    translate: 0 12px;
  }
}

.header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: max(14px, env(safe-area-inset-top)) 14px;
  padding-inline: 16px 8px;
  background: var(--accent);
  color: var(--onAccent);
}

.header :focus-visible {
  outline-color: var(--onAccent);
}

.header-avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: #ffffff2e;
  font-weight: 600;
}

.header-text {
  flex: 1;
  min-width: 0;
  font-size: 14px;
}

.header-text strong {
  display: block;
  overflow: hidden;
  font-size: 15px;
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.connection-notice {
  padding: 8px 16px;
  background: var(--warningSoft);
  color: var(--warning);
  font-size: 13px;
  text-align: center;
  text-wrap: balance;
}
