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
  /** Read once, so that a later read failure cannot replace a valid session with an empty record. */
  private sessions: StoredSessions | null = null;

  constructor(private readonly secureStorage: SecureStorage) {}

  loadSessions(): Promise<StoredSessions> {
    return this.queue.runTask(STORAGE_KEY, () => this.getSessions());
  }

  updateSessions(getChanges: (sessions: StoredSessions) => Partial<StoredSessions>): Promise<void> {
    return this.queue.runTask(STORAGE_KEY, async () => {
      const sessions = await this.getSessions();
      const updatedSessions = { ...sessions, ...getChanges(sessions) };
      await this.secureStorage.setItem(STORAGE_KEY, JSON.stringify(updatedSessions));
      this.sessions = updatedSessions;
    });
  }

  private async getSessions(): Promise<StoredSessions> {
    this.sessions ??= await this.readRecord();
    return this.sessions;
  }

  private async readRecord(): Promise<StoredSessions> {
    // Android cannot decrypt the record after a reset of its keystore. The user then signs in again.
    const json = await this.secureStorage.getItem(STORAGE_KEY).catch(() => null);
    return storedSessionsSchema.safeParse(parseJson(json ?? '')).data ?? { current: null, ended: [] };
  }
}
