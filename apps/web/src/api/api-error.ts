import type { ErrorResponse } from '@inbox/domain';
import { FetchError } from 'ofetch';

const PAYLOAD_TOO_LARGE_STATUS = 413;

/** Returns undefined when the API did not respond: a network error, a timeout or a gateway's error page. */
export function getApiError(error: unknown): ErrorResponse['error'] | undefined {
  if (!(error instanceof FetchError)) {
    return undefined;
  }
  const apiError = (error.data as Partial<ErrorResponse> | undefined)?.error;
  // A reverse proxy can refuse a large body before the API receives it.
  if (apiError === undefined && error.status === PAYLOAD_TOO_LARGE_STATUS) {
    return { code: 'payload_too_large', message: error.message };
  }
  return apiError;
}
