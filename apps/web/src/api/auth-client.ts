import type { AuthSession, SignInRequest, User } from '@inbox/domain';
import type { FetchOptions, MappedResponseType, ResponseType } from 'ofetch';
import { getApiError } from './api-error';
import { createAuthorizationHeader } from './authorization';
import { sendRequest } from './send-request';

const SESSION_STORAGE_KEY = 'inbox-session';

export type RequestOptions<Type extends ResponseType = 'json'> = Omit<FetchOptions<Type>, 'headers'> & {
  headers?: Record<string, string>;
};

type AuthState = ({ status: 'signed_in' } & AuthSession) | { status: 'expired'; user: User } | { status: 'signed_out' };

/** Holds one auth session and refreshes its access token. */
export class AuthClient {
  private state: AuthState = { status: 'signed_out' };
  private pendingRefresh: Promise<void> | null = null;
  private readonly listeners = new Set<() => void>();

  /** Without `storage`, the session ends with the page. With it, every tab shares the session. */
  constructor(private readonly storage?: Storage) {
    if (storage !== undefined) {
      this.restoreSession(storage);
      window.addEventListener('storage', ({ key }) => {
        // `key` is null when the whole storage was cleared.
        if (key === SESSION_STORAGE_KEY || key === null) {
          this.restoreSession(storage);
        }
      });
    }
  }

  readonly getState = (): AuthState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async signIn(body: SignInRequest): Promise<void> {
    this.saveSession(await sendRequest<AuthSession>('/auth/sign-in', { method: 'POST', body }));
  }

  /** Ends the session in this browser even when the server cannot be reached. */
  async signOut(): Promise<void> {
    const body = { refreshToken: this.getSession()?.refreshToken };
    this.storage?.removeItem(SESSION_STORAGE_KEY);
    this.setState({ status: 'signed_out' });
    await Promise.allSettled([sendRequest('/auth/sign-out', { method: 'POST', body, keepalive: true })]);
  }

  async sendRequest<Result, Type extends ResponseType = 'json'>(
    path: string,
    options: RequestOptions<Type> = {},
  ): Promise<MappedResponseType<Type, Result>> {
    const sendWithCurrentToken = (): Promise<MappedResponseType<Type, Result>> => {
      const headers = { ...options.headers, ...createAuthorizationHeader(this.getSession()?.accessToken ?? '') };
      return sendRequest<Result, Type>(path, { ...options, headers });
    };

    try {
      return await sendWithCurrentToken();
    } catch (error) {
      if (getApiError(error)?.code !== 'invalid_access_token' || this.getSession() === undefined) {
        throw error;
      }
      this.pendingRefresh ??= this.refreshSession();
      await this.pendingRefresh;
      return sendWithCurrentToken();
    }
  }

  /** Only a refused refresh ends the session. A network error does not. */
  private async refreshSession(): Promise<void> {
    try {
      const body = { refreshToken: this.getSession()?.refreshToken };
      const session = await sendRequest<AuthSession>('/auth/refresh', { method: 'POST', body });
      if (this.state.status === 'signed_in') {
        this.saveSession(session);
      }
    } catch (error) {
      if (getApiError(error)?.code === 'invalid_refresh_token' && this.state.status === 'signed_in') {
        // The refused tokens stay stored. Other tabs would take their removal for a sign-out, and discard their forms.
        this.setState({ status: 'expired', user: this.state.user });
      }
      throw error;
    } finally {
      this.pendingRefresh = null;
    }
  }

  private getSession(): AuthSession | undefined {
    return this.state.status === 'signed_in' ? this.state : undefined;
  }

  private restoreSession(storage: Storage): void {
    const session = JSON.parse(storage.getItem(SESSION_STORAGE_KEY) ?? 'null') as AuthSession | null;
    this.setState(session === null ? { status: 'signed_out' } : { status: 'signed_in', ...session });
  }

  private saveSession(session: AuthSession): void {
    this.storage?.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
    this.setState({ status: 'signed_in', ...session });
  }

  private setState(state: AuthState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
