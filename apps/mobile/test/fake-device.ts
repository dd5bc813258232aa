import { randomUUID } from 'node:crypto';
import type { Device } from '../src/device/device';
import { nativeLayoutDirection } from '../src/device/native/native-layout-direction';
import { createEmitter } from './emitter';
import { createFakeMediaDevice } from './fake-media-device';
import { createFakePushService } from './fake-push-service';

function createFakeKeyValueStorage() {
  const values = new Map<string, string>();
  return {
    values,
    getItem: (key: string) => values.get(key) ?? null,
    setItem: (key: string, value: string) => void values.set(key, value),
    removeItem: (key: string) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

function createFakeSecureStorage() {
  const storage = createFakeKeyValueStorage();
  return {
    values: storage.values,
    getItem: async (key: string) => storage.getItem(key),
    setItem: async (key: string, value: string) => storage.setItem(key, value),
  };
}

function createFakeNetwork() {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      changes.emit(isOnline);
    },
  };
}

/** Storage is kept in the returned object, so rendering the app again with it simulates a restart. */
export function createFakeDevice() {
  return {
    secureStorage: createFakeSecureStorage(),
    keyValueStorage: createFakeKeyValueStorage(),
    network: createFakeNetwork(),
    createUuid: () => randomUUID(),
    haptics: { play: jest.fn() },
    clipboard: { copyText: jest.fn().mockResolvedValue(undefined) },
    links: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
    push: createFakePushService(),
    media: createFakeMediaDevice(),
    datePicker: { presentation: 'dialog', open: jest.fn().mockResolvedValue(null) },
    appearance: { setTheme: jest.fn(), setWindowColor: jest.fn() },
    layoutDirection: nativeLayoutDirection,
  } satisfies Device;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
