.welcome {
  display: grid;
  flex: 1;
  align-content: safe center;
  justify-items: center;
  padding: 20px;
  overflow-y: auto;
  text-align: center;
}

.welcome-icon {
  display: grid;
  place-items: center;
  width: 60px;
  height: 60px;
  border-radius: 50%;
  background: var(--bubbleOutbound);
  color: var(--accentText);
}

.welcome h2 {
  margin: 14px 0 2px;
  font-size: 20px;
  font-weight: 600;
}

.welcome p {
  margin: 0 0 20px;
  text-wrap: balance;
  color: var(--textSecondary);
  font-size: 14px;
}

.profile-card {
  display: grid;
  gap: 12px;
  width: 100%;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  color: var(--textSecondary);
  font-size: 13px;
  text-align: start;
}

/* iOS zooms the page when a focused field has text smaller than 16 pixels. */
input,
textarea {
  color: var(--text);
  font-size: 16px;
}

.profile-card input {
  width: 100%;
  height: 44px;
  margin-top: 4px;
  padding-inline: 12px;
  border-radius: 12px;
  outline-offset: -2px;
  background: var(--surfaceMuted);
}

[dir='rtl'] .profile-card input {
  text-align: right;
}

.profile-card input[aria-invalid='true'] {
  outline: 2px solid var(--danger);
}

.field-error {
  width: 100%;
  color: var(--danger);
  font-size: 13px;
}

.composer {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 6px;
  padding: 10px 10px max(10px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.composer-field {
  display: flex;
  flex: 1;
  align-items: flex-end;
  min-width: 0;
  border-radius: 22px;
  background: var(--surfaceMuted);
  color: var(--textSecondary);
}

.composer-field:has(textarea:focus) {
  box-shadow: inset 0 0 0 1px var(--accentText);
}

textarea {
  flex: 1;
  min-width: 0;
  max-height: 130px;
  padding-block: 11px;
  padding-inline: 16px 4px;
  line-height: 22px;
  resize: none;
  field-sizing: content;
}

textarea:focus-visible {
  outline: none;
}

textarea::placeholder {
  color: var(--textTertiary);
}

.send-button {
  background: var(--accent);
  color: var(--onAccent);
}
