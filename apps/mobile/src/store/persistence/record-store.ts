import { parseJson } from '../../api/http';
import type { KeyValueStorage } from '../../device/device';

export type Records = Map<string, unknown>;

/** A set of JSON records under one key prefix, of which only the changed ones are written. */
export class RecordStore {
  private readonly savedRecords = new Map<string, { value: unknown; json: string }>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  /** Omits a record that is not valid JSON. */
  loadRecords(): Records {
    const records: Records = new Map();
    for (const key of this.storage.getAllKeys().filter((candidate) => candidate.startsWith(this.keyPrefix))) {
      const name = key.slice(this.keyPrefix.length);
      const json = this.storage.getItem(key) ?? '';
      const value = parseJson(json);
      this.savedRecords.set(name, { value, json });
      if (value !== undefined) {
        records.set(name, value);
      }
    }
    return records;
  }

  /** Makes the stored set equal to `records`. */
  saveRecords(records: Records): void {
    for (const name of this.savedRecords.keys()) {
      if (!records.has(name)) {
        this.storage.removeItem(this.keyPrefix + name);
        this.savedRecords.delete(name);
      }
    }
    for (const [name, value] of records) {
      this.saveRecord(name, value);
    }
  }

  private saveRecord(name: string, value: unknown): void {
    const savedRecord = this.savedRecords.get(name);
    if (savedRecord?.value === value) {
      return;
    }
    const json = JSON.stringify(value);
    if (json !== savedRecord?.json) {
      this.storage.setItem(this.keyPrefix + name, json);
    }
    this.savedRecords.set(name, { value, json });
  }
}
