import { useRef, useState, type ReactElement } from 'react';

interface DialogState {
  /** Render it anywhere in the page. */
  dialog: ReactElement | null;
  openDialog: (dialog: ReactElement) => void;
  closeDialog: () => void;
}

/** Holds the one dialog that a page shows at a time, and returns the focus to the control that opened it. */
export function useDialog(): DialogState {
  const [dialog, setDialog] = useState<ReactElement | null>(null);
  const opener = useRef<Element | null>(null);

  return {
    dialog,
    openDialog: (nextDialog) => {
      opener.current = findOpener();
      setDialog(nextDialog);
    },
    closeDialog: () => {
      setDialog(null);
      if (opener.current instanceof HTMLElement) {
        opener.current.focus();
      }
    },
  };
}

/** A menu item unmounts with its menu, so the focus returns to the menu's button. */
function findOpener(): Element | null {
  const menuButtonId = document.activeElement?.closest('[role="menu"]')?.getAttribute('aria-labelledby');
  return menuButtonId ? document.getElementById(menuButtonId) : document.activeElement;
}
