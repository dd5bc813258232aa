import type { ErrorCode, ErrorDetails } from '@inbox/domain';

export type RequestErrorCode = ErrorCode | 'network_error' | 'timeout' | 'invalid_response';

/** The serializable form of `ApiError`, which the store and RTK Query can hold. */
export interface RequestError {
  code: RequestErrorCode;
  /** Null when no response arrived. */
  status: number | null;
  details: ErrorDetails;
}

export class ApiError extends Error implements RequestError {
  constructor(
    readonly code: RequestErrorCode,
    readonly status: number | null = null,
    readonly details: ErrorDetails = {},
  ) {
    super(`Request failed: code=${code}, status=${status ?? 'none'}`);
    this.name = 'ApiError';
  }
}

function isRequestError(error: unknown): error is RequestError {
  return typeof error === 'object' && error !== null && 'code' in error && 'status' in error && 'details' in error;
}

export function toRequestError(error: unknown): RequestError {
  if (!isRequestError(error)) {
    return { code: 'internal_error', status: null, details: {} };
  }
  return { code: error.code, status: error.status, details: error.details };
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): boolean {
  return toRequestError(error).code === code;
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error') || hasErrorCode(error, 'timeout');
}

/** Whether the same request can succeed later. A captive portal or a proxy causes `invalid_response`. */
export function isRetryableError(error: unknown): boolean {
  const { code, status } = toRequestError(error);
  if (status === null) {
    return isConnectionError(error);
  }
  return code === 'invalid_response' || status === 401 || status === 429 || status >= 500;
}
