import type { Device } from '@inbox/mobile/src/device/device';
import { browserMediaDevice } from '../media/browser-media-device';
import { browserDatePicker } from './browser-date-picker';
import { browserLayoutDirection } from './browser-layout-direction';
import { createBrowserPushService } from './browser-push-service';
import { createBrowserSecureStorage, createBrowserStorage } from './browser-storage';

function subscribeToNetworkStatus(listener: (isOnline: boolean) => void): () => void {
  const controller = new AbortController();
  window.addEventListener('online', () => listener(true), { signal: controller.signal });
  window.addEventListener('offline', () => listener(false), { signal: controller.signal });
  listener(navigator.onLine);
  return () => controller.abort();
}

export function createBrowserDevice(): Device {
  return {
    secureStorage: createBrowserSecureStorage(),
    keyValueStorage: createBrowserStorage('storage.'),
    network: { subscribe: subscribeToNetworkStatus },
    createUuid: () => crypto.randomUUID(),
    haptics: { play: () => undefined },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    links: {
      openUrl(url) {
        window.open(url, '_blank', 'noopener');
        return Promise.resolve();
      },
      openSystemSettings() {
        window.alert('On a phone, this opens the system settings of the app.');
        return Promise.resolve();
      },
    },
    push: createBrowserPushService(),
    media: browserMediaDevice,
    datePicker: browserDatePicker,
    appearance: {
      setTheme: () => undefined,
      setWindowColor(color) {
        document.body.style.backgroundColor = color;
      },
    },
    layoutDirection: browserLayoutDirection,
  };
}
