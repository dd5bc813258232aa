.page {
  display: grid;
  grid-template: 100dvh / 248px minmax(680px, 1fr);
}

.column {
  display: flex;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}

.sidebar {
  composes: column;
  gap: 2px;
  padding: 12px;
  overflow-y: auto;
  border-inline-end: 1px solid var(--border);
}

.header {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  height: 72px;
  padding-inline: 20px;
  border-bottom: 1px solid var(--border);
}

.content {
  composes: column;
  flex: 1;
  overflow-y: auto;
  background: var(--backgroundGrouped);
}

.row {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 6px 10px;
  border-radius: 10px;

  &:hover {
    background: var(--surfaceMuted);
  }

  &[aria-current='true'] {
    color: var(--accentText);
    background: var(--accentSoft);
  }
}
