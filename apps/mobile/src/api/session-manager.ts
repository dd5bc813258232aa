import type { AuthSession } from '@inbox/domain';
import { ApiError, hasErrorCode, isRetryableError } from './api-error';
import { parseResponse, sendHttpRequest } from './http';
import type { Session, TokenStorage } from './token-storage';

async function postRefreshToken(path: string, { serverUrl, refreshToken }: Session): Promise<unknown> {
  return parseResponse(await sendHttpRequest(serverUrl, { path, method: 'POST', body: { refreshToken } }));
}

/** Owns the tokens. A session object keeps its identity across refreshes, and is replaced at sign-in and sign-out. */
export class SessionManager {
  private session: Session | null = null;
  private readonly pendingRefreshes = new WeakMap<Session, Promise<void>>();

  constructor(
    private readonly storage: TokenStorage,
    private readonly onExpire: () => void,
  ) {}

  getSession(): Session {
    if (!this.session) {
      throw new ApiError('invalid_access_token', 401);
    }
    return this.session;
  }

  isCurrentSession(session: Session): boolean {
    return session === this.session;
  }

  /** Resolves to false when secure storage has no session. */
  async restoreSession(): Promise<boolean> {
    const { current } = await this.storage.loadSessions();
    this.session = current;
    return current !== null;
  }

  async startSession(session: Session): Promise<void> {
    await this.replaceStoredSession(session);
    this.session = session;
  }

  async endSession(): Promise<void> {
    this.session = null;
    await this.replaceStoredSession(null);
  }

  /** Never rejects. A session that cannot be revoked now stays in storage for the next call. */
  async revokeEndedSessions(): Promise<void> {
    const { ended } = await this.storage.loadSessions();
    await Promise.allSettled(ended.map((session) => this.revokeSession(session)));
  }

  /** Refresh tokens rotate, so concurrent callers must share one request. */
  async refreshTokens(): Promise<void> {
    const session = this.getSession();
    const refresh =
      this.pendingRefreshes.get(session) ??
      this.rotateTokens(session).finally(() => this.pendingRefreshes.delete(session));
    this.pendingRefreshes.set(session, refresh);
    await refresh;
  }

  private replaceStoredSession(session: Session | null): Promise<void> {
    return this.storage.updateSessions(({ current, ended }) => ({
      current: session,
      ended: current ? [...ended, current] : ended,
    }));
  }

  private async rotateTokens(session: Session): Promise<void> {
    try {
      const { accessToken, refreshToken } = (await postRefreshToken('/auth/refresh', session)) as AuthSession;
      if (this.isCurrentSession(session)) {
        // The server accepts the previous refresh token until the new tokens are used, so they are saved first.
        await this.storage.updateSessions(() => ({ current: { ...session, accessToken, refreshToken } }));
        Object.assign(session, { accessToken, refreshToken });
      }
    } catch (error) {
      if (hasErrorCode(error, 'invalid_refresh_token') && this.isCurrentSession(session)) {
        this.onExpire();
        await this.endSession();
      }
      throw error;
    }
  }

  private async revokeSession(session: Session): Promise<void> {
    try {
      await postRefreshToken('/auth/sign-out', session);
    } catch (error) {
      if (isRetryableError(error) && !hasErrorCode(error, 'invalid_refresh_token')) {
        return;
      }
    }
    await this.storage.updateSessions(({ ended }) => ({
      ended: ended.filter(({ refreshToken }) => refreshToken !== session.refreshToken),
    }));
  }
}
