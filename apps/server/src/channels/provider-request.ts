import { Readable } from 'node:stream';
import type { GuardedFetch } from '../network/guarded-fetch';
import { UrlNotAllowedError } from '../network/public-addresses';
import type { ProviderFailure } from './channel-adapter';
import { classifyHttpStatus, createRejection, ProviderError } from './provider-error';

const DEFAULT_TIMEOUT_MS = 10_000;
const PRE_CONNECTION_SYSTEM_CALLS = ['getaddrinfo', 'connect'];
const PRE_CONNECTION_ERROR_CODE_PATTERN = /^UND_ERR_CONNECT_TIMEOUT$|CERT|^UNABLE_TO_VERIFY_/;

/** Throws a `ProviderError` when no response arrives. Redirects are not followed, since requests carry credentials. */
export async function sendProviderRequest(
  url: string,
  init: RequestInit,
  fetchUrl: GuardedFetch = fetch,
): Promise<Response> {
  const signal = init.signal ?? AbortSignal.timeout(DEFAULT_TIMEOUT_MS);
  if (signal.aborted) {
    throw new ProviderError({ outcome: 'retryable' }, 'Provider request was aborted before it started');
  }

  try {
    return await fetchUrl(url, { ...init, signal, redirect: 'manual' });
  } catch (error) {
    const failure = classifyNetworkError(error);
    throw new ProviderError(failure, `No response from host=${new URL(url).host}: outcome=${failure.outcome}`);
  }
}

/** Encodes `fields` as multipart form data when one of them is a file, and otherwise as JSON. */
export function encodeRequestBody(fields: Record<string, unknown>): FormData | Blob {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  if (!entries.some(([, value]) => value instanceof File)) {
    return new Blob([JSON.stringify(fields)], { type: 'application/json' });
  }

  const formData = new FormData();
  for (const [name, value] of entries) {
    formData.set(name, value instanceof File || typeof value === 'string' ? value : JSON.stringify(value));
  }
  return formData;
}

/** Resolves to undefined when the body is interrupted or is not JSON. */
export async function readJsonBody(response: Response): Promise<unknown> {
  return response.json().catch(() => undefined);
}

/** Returns null when the file is permanently unavailable, and throws when a retry can succeed. */
export async function toMediaStream(response: Response): Promise<Readable | null> {
  if (response.ok) {
    return response.body && Readable.fromWeb(response.body);
  }

  await response.body?.cancel();
  const failure = classifyHttpStatus(response.status);
  if (failure.outcome === 'rejected') {
    return null;
  }
  throw new ProviderError(failure, `Media download failed: status=${response.status}`);
}

function classifyNetworkError(error: unknown): ProviderFailure {
  if (error instanceof UrlNotAllowedError) {
    return createRejection('channel_restricted');
  }
  const wasNeverWritten = error instanceof Error && isPreConnectionError(error.cause);
  return { outcome: wasNeverWritten ? 'retryable' : 'unknown' };
}

function isPreConnectionError(error: unknown): boolean {
  // Node reports one error per address when a host name resolves to several.
  if (error instanceof AggregateError) {
    return error.errors.every(isPreConnectionError);
  }
  if (!(error instanceof Error)) {
    return false;
  }
  const { syscall = '', code = '' }: NodeJS.ErrnoException = error;
  return PRE_CONNECTION_SYSTEM_CALLS.includes(syscall) || PRE_CONNECTION_ERROR_CODE_PATTERN.test(code);
}
