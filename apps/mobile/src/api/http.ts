import { errorResponseSchema } from '@inbox/domain';
import { ofetch } from 'ofetch';
import { z } from 'zod';
import { ApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpRequest {
  path: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  query?: object;
  body?: object;
}

export interface HttpResponse {
  status: number;
  body: string;
  dateHeader?: string | null;
}

export type HttpHeaders = Record<string, string>;

const errorSchema = errorResponseSchema.shape.error;
/** A newer server can refuse a request with a code that this version of the app does not know. */
const errorBodySchema = z.object({
  error: errorSchema.extend({ code: errorSchema.shape.code.catch('invalid_request') }),
});

/** Resolves for every HTTP status. Rejects with `network_error` or `timeout`. */
export async function sendHttpRequest(
  serverUrl: string,
  { path, method, query, body }: HttpRequest,
  headers: HttpHeaders = {},
): Promise<HttpResponse> {
  // The `timeout` option of ofetch ends when the headers arrive, so it misses a body that stalls.
  const timeoutController = new AbortController();
  const timeoutTimer = setTimeout(() => timeoutController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await ofetch.raw(path, {
      baseURL: serverUrl,
      method,
      query,
      body,
      headers,
      signal: timeoutController.signal,
      responseType: 'text',
      ignoreResponseError: true,
    });
    return { status: response.status, body: response._data ?? '', dateHeader: response.headers.get('date') };
  } catch {
    throw new ApiError(timeoutController.signal.aborted ? 'timeout' : 'network_error');
  } finally {
    clearTimeout(timeoutTimer);
  }
}

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns the JSON body of a successful response, and throws an `ApiError` for any other response. */
export function parseResponse({ status, body }: HttpResponse): unknown {
  const json = status === 204 ? null : parseJson(body);
  if (status < 300 && json !== undefined) {
    return json;
  }
  const error = errorBodySchema.safeParse(json).data?.error;
  if (error) {
    throw new ApiError(error.code, status, error.details);
  }
  // A reverse proxy enforces its own size limit with an HTML page, and retrying cannot help.
  throw new ApiError(status === 413 ? 'payload_too_large' : 'invalid_response', status);
}
