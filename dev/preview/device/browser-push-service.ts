import { notificationDataSchema } from '@inbox/domain';
import type { PushPermission, PushService } from '@inbox/mobile/src/device/push-service';

const PERMISSION_KEY = 'preview.pushPermission';
const TOKEN_KEY = 'preview.pushToken';
/** A tap on a notification is a CustomEvent on `window` whose `detail` is the `data` of a recorded push. */
const TAP_EVENT_NAME = 'preview.notificationTap';
/** A tap that launches the app is this query parameter, whose value is that `data` as JSON. */
const LAUNCH_TAP_PARAMETER = 'notification';

function getPermission(): PushPermission {
  const permission = localStorage.getItem(PERMISSION_KEY);
  return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
}

function getOrCreateToken(): string {
  const token = localStorage.getItem(TOKEN_KEY) ?? `preview-${crypto.randomUUID()}`;
  localStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** Registers a token, so that the simulator records this browser's pushes. It presents no notifications itself. */
export function createBrowserPushService(): PushService {
  let launchTapJson = new URLSearchParams(window.location.search).get(LAUNCH_TAP_PARAMETER);

  return {
    getPermission: () => Promise.resolve(getPermission()),
    requestPermission() {
      if (getPermission() === 'undetermined') {
        localStorage.setItem(PERMISSION_KEY, 'granted');
      }
      return Promise.resolve(getPermission());
    },
    register: () => Promise.resolve({ token: getOrCreateToken(), platform: 'android', apnsEnvironment: 'production' }),
    subscribeToTaps(listener) {
      if (launchTapJson) {
        listener(notificationDataSchema.parse(JSON.parse(launchTapJson)));
        launchTapJson = null;
      }
      function handleTap(event: Event): void {
        if (event instanceof CustomEvent) {
          listener(notificationDataSchema.parse(event.detail));
        }
      }
      window.addEventListener(TAP_EVENT_NAME, handleTap);
      return () => window.removeEventListener(TAP_EVENT_NAME, handleTap);
    },
    unregister: () => Promise.resolve(),
    configureChannel: () => Promise.resolve(),
    subscribeToTokenChanges: () => () => undefined,
    setVisibleConversation: () => undefined,
    dismissConversationNotifications: () => Promise.resolve(),
    dismissAllNotifications: () => Promise.resolve(),
    setBadgeCount: () => Promise.resolve(),
  };
}
