.sidebar {
  position: sticky;
  top: 0;
  height: 100dvh;
  padding: 12px;
  overflow-y: auto;
  border-inline-end: 1px solid var(--border);
  background: var(--surface);
}

.topBar {
  position: sticky;
  top: 0;
  z-index: 10;
  padding: 4px 8px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.drawer,
.drawerBody {
  display: flex;
  flex-direction: column;
}

.drawerBody {
  flex: 1;
}

.main {
  width: 100%;
  max-width: 1160px;
  margin-inline: auto;
  padding: 20px 16px 48px;
}

@media (min-width: 48em) {
  .layout {
    display: grid;
    grid-template-columns: 240px minmax(0, 1fr);
  }

  .main {
    padding: 36px 40px 64px;
  }
}

.item {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-width: 0;
  min-height: 42px;
  padding: 8px 10px;
  border-radius: var(--mantine-radius-md);
  color: var(--textSecondary);
  font-weight: 500;
  text-decoration: none;
}

.item:hover {
  background: var(--surfaceMuted);
}

.item[aria-current='page'] {
  background: var(--accentSoft);
  color: var(--accentText);
}
