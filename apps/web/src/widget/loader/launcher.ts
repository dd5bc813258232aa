import type { Language } from '@inbox/domain';
import { launcherTexts } from './launcher-texts';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const MAX_BADGE_COUNT = 9;

/** Lucide's `message-circle` and `chevron-down` (ISC). Its React package would exceed the loader's size limit. */
const iconPaths = { closed: 'M7.9 20A9 9 0 1 0 4 16.1L2 22Z', open: 'm6 9 6 6 6-6' };

interface Launcher {
  button: HTMLButtonElement;
  setOpen: (isOpen: boolean) => void;
  setUnreadCount: (unreadCount: number) => void;
}

export function createLauncher(language: Language): Launcher {
  const texts = launcherTexts[language];
  const button = document.createElement('button');
  const icon = button.appendChild(document.createElementNS(SVG_NAMESPACE, 'svg'));
  const iconPath = icon.appendChild(document.createElementNS(SVG_NAMESPACE, 'path'));
  const badge = button.appendChild(document.createElement('span'));
  button.className = 'launcher';
  badge.className = 'launcher-badge';
  icon.setAttribute('viewBox', '0 0 24 24');

  function setOpen(isOpen: boolean): void {
    button.setAttribute('aria-expanded', String(isOpen));
    iconPath.setAttribute('d', isOpen ? iconPaths.open : iconPaths.closed);
  }

  function setUnreadCount(unreadCount: number): void {
    badge.hidden = unreadCount === 0;
    badge.textContent = unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unreadCount);
    button.setAttribute('aria-label', badge.hidden ? texts.label : `${texts.label}. ${texts.unread}: ${unreadCount}`);
  }

  setOpen(false);
  setUnreadCount(0);
  return { button, setOpen, setUnreadCount };
}
