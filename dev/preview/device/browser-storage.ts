import type { KeyValueStorage, SecureStorage } from '@inbox/mobile/src/device/device';

/** Keeps its values in localStorage under `prefix`, so that a page reload behaves like an app restart. */
export function createBrowserStorage(prefix: string): KeyValueStorage {
  return {
    getItem: (key) => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: (key) => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

/** Not encrypted: the preview is for development accounts only. */
export function createBrowserSecureStorage(): SecureStorage {
  const storage = createBrowserStorage('secure.');
  return {
    getItem: (key) => Promise.resolve(storage.getItem(key)),
    setItem(key, value) {
      storage.setItem(key, value);
      return Promise.resolve();
    },
  };
}
