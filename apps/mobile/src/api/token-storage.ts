import { authSessionSchema } from '@inbox/domain';
import { z } from 'zod';
import type { SecureStorage } from '../device/device';
import { parseJson } from './http';
import { SerialQueue } from './serial-queue';

const STORAGE_KEY = 'sessions';

const sessionSchema = authSessionSchema.omit({ user: true }).extend({ serverUrl: z.string() });
export type Session = z.infer<typeof sessionSchema>;

const storedSessionsSchema = z.object({
  current: sessionSchema.nullable(),
  /** Sessions that were signed out on this phone, and that the server has not yet revoked. */
  ended: z.array(sessionSchema),
});
type StoredSessions = z.infer<typeof storedSessionsSchema>;

/** Both fields share one record, so that a single write ends a session and schedules its revocation. */
export class TokenStorage {
  private readonly queue = new SerialQueue();

  constructor(private readonly secureStorage: SecureStorage) {}

  loadSessions(): Promise<StoredSessions> {
    return this.queue.runTask(STORAGE_KEY, () => this.readRecord());
  }

  updateSessions(getChanges: (sessions: StoredSessions) => Partial<StoredSessions>): Promise<void> {
    return this.queue.runTask(STORAGE_KEY, async () => {
      const sessions = await this.readRecord();
      await this.secureStorage.setItem(STORAGE_KEY, JSON.stringify({ ...sessions, ...getChanges(sessions) }));
    });
  }

  private async readRecord(): Promise<StoredSessions> {
    // Android cannot decrypt a record that was restored from a backup. The user then signs in again.
    const json = await this.secureStorage.getItem(STORAGE_KEY).catch(() => null);
    return storedSessionsSchema.safeParse(parseJson(json ?? '')).data ?? { current: null, ended: [] };
  }
}
