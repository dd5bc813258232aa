type StorageKey = 'visitorToken' | 'outbox' | 'draft' | 'lastReadSequence';

export interface WidgetStorage {
  getItem: (key: StorageKey) => string | null;
  /** An empty `value` removes the item. */
  setItem: (key: StorageKey, value: string) => void;
}

/** Uses the website's `localStorage`. Where the browser refuses that, items last until the page is closed. */
export function createWidgetStorage(channelId: string): WidgetStorage {
  const keyPrefix = `inbox-widget:${channelId}:`;
  const fallbackItems = new Map<StorageKey, string | null>();

  return {
    getItem(key) {
      try {
        return fallbackItems.get(key) ?? localStorage.getItem(keyPrefix + key);
      } catch {
        return null;
      }
    },
    setItem(key, value) {
      try {
        fallbackItems.delete(key);
        localStorage.removeItem(keyPrefix + key);
        if (value !== '') {
          localStorage.setItem(keyPrefix + key, value);
        }
      } catch {
        fallbackItems.set(key, value || null);
      }
    },
  };
}
