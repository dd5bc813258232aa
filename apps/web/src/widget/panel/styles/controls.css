.panel,
.panel * {
  box-sizing: border-box;
}

button,
input,
textarea {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

.panel button:active {
  opacity: 0.75;
}

a {
  color: var(--accentText);
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
}

.icon-button:hover {
  box-shadow: inset 0 0 0 22px #8088a029;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.choice {
  min-height: 36px;
  padding-inline: 14px;
  border-radius: 22px;
  background: var(--accentSoft);
  box-shadow: inset 0 0 0 1px var(--bubbleOutbound);
  color: var(--accentText);
  font-size: 14px;
  font-weight: 600;
}

.choice:hover {
  background: var(--bubbleOutbound);
}

@media (pointer: coarse) {
  .panel button {
    min-height: 44px;
  }
}
