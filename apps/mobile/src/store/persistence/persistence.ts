import type { KeyValueStorage } from '../../device/device';
import type { RootState } from '../store-types';
import { getCacheRecords, restoreCacheRecords } from './cache-records';
import { getLocalRecords, restoreLocalRecords } from './local-records';
import { RecordStore } from './record-store';

/** Increment this when a cached shape changes. The older cache is then deleted; local data is kept. */
const CACHE_VERSION = 1;
const CACHE_KEY_PREFIX = 'cache/';
const CURRENT_CACHE_KEY_PREFIX = `${CACHE_KEY_PREFIX}${CACHE_VERSION}/`;
const LOCAL_KEY_PREFIX = 'local/1/';
const SAVE_DELAY_MS = 500;

/** Saves local data and the server cache. State that neither includes is transient. */
export class Persistence {
  private readonly localStore: RecordStore;
  private readonly cacheStore: RecordStore;
  private saveTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly getState: () => RootState,
  ) {
    this.localStore = new RecordStore(storage, LOCAL_KEY_PREFIX);
    this.cacheStore = new RecordStore(storage, CURRENT_CACHE_KEY_PREFIX);
  }

  restoreState(initialState: RootState): RootState {
    this.storage
      .getAllKeys()
      .filter((key) => key.startsWith(CACHE_KEY_PREFIX) && !key.startsWith(CURRENT_CACHE_KEY_PREFIX))
      .forEach((key) => this.storage.removeItem(key));

    const state = restoreLocalRecords(initialState, this.localStore.loadRecords());
    const cacheRecords = this.cacheStore.loadRecords();
    return state.auth.status === 'signed_in' ? restoreCacheRecords(state, cacheRecords) : state;
  }

  /** Throws when a write fails. */
  saveLocalData(): void {
    this.localStore.saveRecords(getLocalRecords(this.getState()));
  }

  /** After a failed write, such as on a full disk, the app continues from memory and the next save retries. */
  saveChanges(): void {
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    try {
      this.saveLocalData();
      this.cacheStore.saveRecords(getCacheRecords(this.getState()));
    } catch (error) {
      console.warn('Cannot write to key-value storage', error);
    }
  }

  scheduleSave(): void {
    this.saveTimer ??= setTimeout(() => this.saveChanges(), SAVE_DELAY_MS);
  }
}
