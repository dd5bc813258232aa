import type { NotificationData } from '@inbox/domain';
import type { PushPermission } from '../src/device/push-service';
import { createEmitter } from './emitter';

export function createFakePushService() {
  const taps = createEmitter<NotificationData>();
  const tokenChanges = createEmitter<void>();

  const push = {
    permission: 'granted' as PushPermission,
    /** What the user answers in the system's permission dialog. */
    permissionResponse: 'granted' as PushPermission,
    token: 'push-token-1',
    /** The tap that launches the app. Set it before rendering. */
    launchTap: null as NotificationData | null,

    getPermission: async () => push.permission,
    requestPermission: jest.fn(async () => {
      push.permission = push.permissionResponse;
      return push.permission;
    }),
    configureChannel: jest.fn().mockResolvedValue(undefined),
    register: jest.fn(async () => ({ token: push.token, platform: 'ios', apnsEnvironment: 'production' }) as const),
    unregister: jest.fn().mockResolvedValue(undefined),
    subscribeToTokenChanges: tokenChanges.subscribe,
    subscribeToTaps(listener: (data: NotificationData) => void) {
      if (push.launchTap) {
        listener(push.launchTap);
        push.launchTap = null;
      }
      return taps.subscribe(listener);
    },
    setVisibleConversation: jest.fn(),
    dismissConversationNotifications: jest.fn().mockResolvedValue(undefined),
    dismissAllNotifications: jest.fn().mockResolvedValue(undefined),
    setBadgeCount: jest.fn().mockResolvedValue(undefined),

    tapNotification: taps.emit,
    changeToken(token: string) {
      push.token = token;
      tokenChanges.emit();
    },
  };
  return push;
}
