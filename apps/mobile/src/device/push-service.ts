import type { NotificationData, RegisterDeviceRequest } from '@inbox/domain';

/** `denied` means that only the system settings can grant the permission. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export type PushRegistration = Omit<RegisterDeviceRequest, 'locale'>;

/** Each `subscribe` function returns the function that unsubscribes. */
export interface PushService {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Creates or renames the Android notification channel. `name` appears in the system settings. */
  configureChannel: (name: string) => Promise<void>;
  register: () => Promise<PushRegistration>;
  /** Invalidates the token at the platform, so that a server that still holds it cannot reach this device. */
  unregister: () => Promise<void>;
  subscribeToTokenChanges: (listener: () => void) => () => void;
  /** Also reports the tap that launched the app, once. */
  subscribeToTaps: (listener: (data: NotificationData) => void) => () => void;
  /** Hides foreground notifications for `conversationId`. Null shows all of them. */
  setVisibleConversation: (conversationId: string | null) => void;
  dismissConversationNotifications: (conversationId: string) => Promise<void>;
  dismissAllNotifications: () => Promise<void>;
  setBadgeCount: (badgeCount: number) => Promise<void>;
}
