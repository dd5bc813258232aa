import type { Language } from '@inbox/domain';

/** What the loader passes to the panel. The two are separate bundles. */
export interface PanelOptions {
  shadowRoot: ShadowRoot;
  container: HTMLElement;
  serverUrl: string;
  channelId: string;
  businessName: string;
  language: Language;
  onClose: () => void;
  onUnreadCountChange: (unreadCount: number) => void;
}

export interface MountedPanel {
  setOpen: (isOpen: boolean) => void;
}

export interface PanelModule {
  mountPanel: (options: PanelOptions) => MountedPanel;
}
