import { MAX_PAGE_SIZE, type Page } from '@inbox/domain';
import { ApiError } from './api-error';
import { parseResponse, sendHttpRequest, type HttpHeaders, type HttpRequest, type HttpResponse } from './http';
import type { SessionManager } from './session-manager';

interface ApiRequest extends HttpRequest {
  workspaceId?: string;
}

interface ConnectivityListener {
  /** `clockOffsetMs` is server time minus phone time, or null when the response has no valid Date header. */
  onResponse: (clockOffsetMs: number | null) => void;
  onConnectionError: () => void;
}

type AuthorizedTransport<Response> = (serverUrl: string, headers: HttpHeaders) => Promise<Response>;

/** Every method rejects with an `ApiError`. Responses are not validated: the server serializes them by schema. */
export class ApiClient {
  constructor(
    private readonly getServerUrl: () => string,
    private readonly sessions: SessionManager,
    private readonly listener: ConnectivityListener,
  ) {}

  async requestPublic<Result>(request: HttpRequest): Promise<Result> {
    return parseResponse(await this.sendRequest(this.getServerUrl(), request)) as Result;
  }

  async request<Result>({ workspaceId, ...request }: ApiRequest): Promise<Result> {
    const response = await this.sendAuthorized(workspaceId, (serverUrl, headers) =>
      this.sendRequest(serverUrl, request, headers),
    );
    return parseResponse(response) as Result;
  }

  async requestAllPages<Item>(request: ApiRequest): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | undefined;
    do {
      const query = { ...request.query, limit: MAX_PAGE_SIZE, cursor };
      const page = await this.request<Page<Item>>({ ...request, query });
      items.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return items;
  }

  /** Calls `send` with the access token, and after a 401 once more with a refreshed one. */
  async sendAuthorized<Response extends { status: number }>(
    workspaceId: string | undefined,
    send: AuthorizedTransport<Response>,
  ): Promise<Response> {
    const session = this.sessions.getSession();
    const sendWithCurrentToken = async (): Promise<Response> => {
      const headers = { Authorization: `Bearer ${session.accessToken}` };
      const response = await send(
        session.serverUrl,
        workspaceId ? { ...headers, 'X-Workspace-Id': workspaceId } : headers,
      );
      // A response that arrives after sign-out must not refill the store.
      if (!this.sessions.isCurrentSession(session)) {
        throw new ApiError('invalid_access_token', 401);
      }
      return response;
    };

    const sentAccessToken = session.accessToken;
    const response = await sendWithCurrentToken();
    if (response.status !== 401) {
      return response;
    }
    if (session.accessToken === sentAccessToken) {
      await this.sessions.refreshTokens();
    }
    return sendWithCurrentToken();
  }

  private async sendRequest(serverUrl: string, request: HttpRequest, headers?: HttpHeaders): Promise<HttpResponse> {
    const response = await sendHttpRequest(serverUrl, request, headers).catch((error: unknown) => {
      this.listener.onConnectionError();
      throw error;
    });
    const serverTimeMs = Date.parse(response.dateHeader ?? '');
    this.listener.onResponse(Number.isNaN(serverTimeMs) ? null : serverTimeMs - Date.now());
    return response;
  }
}
