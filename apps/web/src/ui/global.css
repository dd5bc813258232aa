@import '@fontsource-variable/inter/index.css';
@import '@fontsource/ibm-plex-sans-arabic/arabic-400.css';
@import '@fontsource/ibm-plex-sans-arabic/arabic-500.css';
@import '@fontsource/ibm-plex-sans-arabic/arabic-600.css';
@import '@mantine/core/styles.layer.css';
@import '@mantine/notifications/styles.layer.css';

body {
  background: var(--backgroundGrouped);
}

.mantine-Button-root {
  font-size: var(--mantine-font-size-md);
}

.mantine-Input-wrapper {
  --input-bg: var(--surface);
  --input-disabled-bg: var(--surfaceMuted);
  --input-disabled-color: var(--text);
}

.mantine-Input-wrapper:not([data-error]) {
  --input-bd: var(--mantine-color-default-border);
}

.mantine-InputWrapper-label {
  margin-bottom: 6px;
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
}

.mantine-InputWrapper-description,
.mantine-InputWrapper-error {
  font-size: 13px;
  line-height: 1.45;
}

.mantine-Select-input {
  text-overflow: ellipsis;
}

.mantine-Pill-root {
  background: var(--surfaceMuted);
  color: var(--text);
}

.mantine-Popover-dropdown,
.mantine-Notification-root {
  border: 1px solid var(--border);
  background: var(--surface);
}

.mantine-Notification-description {
  color: var(--text);
}

.mantine-Menu-item {
  min-height: 38px;
}

.mantine-Menu-divider,
.mantine-Divider-root {
  border-color: var(--border);
}

.mantine-Overlay-root {
  background: var(--scrim);
}

/* Each line of a bilingual text gets its own direction. */
textarea {
  unicode-bidi: plaintext;
}

.mantine-Modal-title {
  font-size: 20px;
  font-weight: 600;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

.mantine-Skeleton-root::after,
.mantine-Progress-root {
  background: var(--surfaceMuted);
}

.mantine-RadioCard-card {
  border-color: var(--mantine-color-default-border);
}

.mantine-RadioCard-card[data-checked] {
  border-color: var(--accent);
  background: var(--accentSoft);
}

.mantine-RadioIndicator-indicator:not([data-checked]) {
  border-color: var(--textTertiary);
  background: none;
}

.mantine-Switch-input:not(:checked) + .mantine-Switch-track {
  background: var(--mantine-color-default-border);
}

/* An address reads left to right, but aligns with its label. */
[dir='rtl'] input:is([type='email'], [type='url']) {
  text-align: right;
}

[dir='rtl'] .mirrored-icon {
  scale: -1 1;
}

@media (pointer: coarse) {
  .mantine-ActionIcon-root,
  .mantine-Modal-close,
  .mantine-Menu-item,
  .mantine-Button-root {
    min-width: 44px;
    min-height: 44px;
  }

  /* iOS zooms the page when a focused field has text smaller than 16 pixels. */
  input,
  textarea {
    font-size: 16px;
  }
}
