import { z } from 'zod';
import type { ProviderFailure } from '../channel-adapter';
import { classifyHttpStatus, ProviderError } from '../provider-error';
import { encodeRequestBody, readJsonBody, sendProviderRequest } from '../provider-request';

const errorResponseSchema = z.object({ error: z.object({ code: z.int(), error_subcode: z.int().optional() }) });

interface GraphClientOptions {
  baseUrl: string;
  accessToken: string;
  /** Returns undefined for a code that the product does not document. */
  classifyError: (code: number, subcode: number | undefined) => ProviderFailure | undefined;
}

/** Each method throws a `ProviderError` unless the response is a success that matches `schema`. */
export interface GraphClient {
  /** Authorizes a request with the channel's access token. */
  headers: Record<string, string>;
  get<Result>(path: string[], query: Record<string, string>, schema: z.ZodType<Result>): Promise<Result>;
  post<Result>(
    path: string[],
    fields: Record<string, unknown>,
    schema: z.ZodType<Result>,
    signal?: AbortSignal,
  ): Promise<Result>;
}

export function createGraphClient({ baseUrl, accessToken, classifyError }: GraphClientOptions): GraphClient {
  const headers = { Authorization: `Bearer ${accessToken}` };
  const createUrl = (path: string[]): string => `${baseUrl}/${path.map(encodeURIComponent).join('/')}`;

  async function sendRequest<Result>(url: string, init: RequestInit, schema: z.ZodType<Result>): Promise<Result> {
    const response = await sendProviderRequest(url, { ...init, headers });
    const body = await readJsonBody(response);
    if (!response.ok) {
      throw createGraphError(response.status, body);
    }

    const result = schema.safeParse(body);
    if (!result.success) {
      throw new ProviderError({ outcome: 'unknown' }, `Unexpected Graph API response body: status=${response.status}`);
    }
    return result.data;
  }

  function createGraphError(status: number, body: unknown): ProviderError {
    const error = errorResponseSchema.safeParse(body).data?.error;
    const failure = (error && classifyError(error.code, error.error_subcode)) ?? classifyHttpStatus(status);
    return new ProviderError(failure, `Graph API call failed: status=${status}, code=${error?.code ?? 'none'}`);
  }

  return {
    headers,
    get: (path, query, schema) =>
      sendRequest(`${createUrl(path)}?${new URLSearchParams(query).toString()}`, {}, schema),
    post: (path, fields, schema, signal) =>
      sendRequest(createUrl(path), { method: 'POST', body: encodeRequestBody(fields), signal }, schema),
  };
}

/** Graph API codes for an invalid token or a missing permission, which every Meta product shares. */
export function isAuthorizationErrorCode(code: number): boolean {
  return [0, 3, 10, 102, 190].includes(code) || (code >= 200 && code <= 299);
}
