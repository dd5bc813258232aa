import { colorsByScheme, type ColorScheme } from '@inbox/design-tokens';
import { adoptStyles } from '../adopt-styles';
import type { MountedPanel, PanelModule, PanelOptions } from '../widget-contract';
import { createWidgetStorage } from '../widget-storage';
import { createLauncher } from './launcher';
import launcherStyles from './launcher.css?inline';

type WidgetOptions = Pick<PanelOptions, 'serverUrl' | 'channelId' | 'businessName' | 'language'>;

/** Shows the launcher in a shadow root, which separates the widget's styles from the website's. */
export function mountWidget(options: WidgetOptions, colorScheme: ColorScheme): void {
  const shadowRoot = document.body.appendChild(document.createElement('inbox-widget')).attachShadow({ mode: 'open' });
  const root = shadowRoot.appendChild(createRootElement(options, colorScheme));
  const container = document.createElement('div');
  const launcher = createLauncher(options.language);
  let panel: Promise<MountedPanel> | undefined;
  let failedLoadCount = 0;
  let isOpen = false;

  async function loadPanel(): Promise<MountedPanel> {
    // A browser does not request a module again after a failure, unless its URL differs.
    const panelUrl = `${options.serverUrl}/widget-panel.js#${failedLoadCount}`;
    const { mountPanel } = (await import(/* @vite-ignore */ panelUrl)) as PanelModule;
    const callbacks = { onClose: closePanel, onUnreadCountChange: launcher.setUnreadCount };
    return mountPanel({ ...options, ...callbacks, shadowRoot, container });
  }

  async function setOpen(shouldOpen: boolean): Promise<void> {
    isOpen = shouldOpen;
    launcher.setOpen(isOpen);
    try {
      panel ??= loadPanel();
      (await panel).setOpen(isOpen);
    } catch (error) {
      console.warn('The chat panel did not load.', error);
      panel = undefined;
      failedLoadCount += 1;
      isOpen = false;
      launcher.setOpen(isOpen);
    }
  }

  function closePanel(): void {
    void setOpen(false);
    launcher.button.focus();
  }

  adoptStyles(shadowRoot, launcherStyles);
  root.append(launcher.button, container);
  launcher.button.addEventListener('click', () => void setOpen(!isOpen));

  // A returning visitor needs the connection for the unread badge. Others download the panel when they open it.
  if (createWidgetStorage(options.channelId).getItem('visitorToken') !== null) {
    void setOpen(false);
  }
}

function createRootElement({ language }: WidgetOptions, colorScheme: ColorScheme): HTMLElement {
  const root = document.createElement('div');
  root.className = 'widget';
  root.lang = language;
  root.dir = language === 'ar' ? 'rtl' : 'ltr';
  root.style.colorScheme = colorScheme;
  for (const [role, color] of Object.entries(colorsByScheme[colorScheme])) {
    root.style.setProperty(`--${role}`, color);
  }
  // The website sees the shadow host as the target of a key, so it would run its shortcuts while the visitor types.
  root.addEventListener('keydown', (event) => event.stopPropagation());
  return root;
}
