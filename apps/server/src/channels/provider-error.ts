import type { DeliveryErrorCode } from '@inbox/domain';
import type { AcceptedMessage, ConnectionResult, ProviderFailure, SendResult } from './channel-adapter';

/** A failed provider call. `message` contains codes only, because a provider's error text can quote a message. */
export class ProviderError extends Error {
  constructor(
    readonly failure: ProviderFailure,
    message: string,
  ) {
    super(message);
  }
}

export function createRejection(errorCode: DeliveryErrorCode): ProviderFailure {
  return { outcome: 'rejected', errorCode };
}

export function getFailureCode(failure: ProviderFailure): DeliveryErrorCode {
  return failure.outcome === 'rejected' ? failure.errorCode : 'provider_unavailable';
}

/** Classifies an error response that has no provider-specific code. */
export function classifyHttpStatus(status: number): ProviderFailure {
  if (status === 429 || status === 503) {
    return { outcome: 'retryable' };
  }
  // A gateway can return another 5xx status after the provider has processed the request.
  if (status >= 500) {
    return { outcome: 'unknown' };
  }
  return createRejection(status === 401 || status === 403 ? 'channel_unauthorized' : 'provider_rejected');
}

/** Returns the failure of a `ProviderError`, and rethrows any other error. */
export function getProviderFailure(error: unknown): ProviderFailure {
  if (error instanceof ProviderError) {
    return error.failure;
  }
  throw error;
}

export async function toSendResult(sendCall: Promise<AcceptedMessage>): Promise<SendResult> {
  try {
    return { outcome: 'accepted', ...(await sendCall) };
  } catch (error) {
    return getProviderFailure(error);
  }
}

/** `connectCall` resolves to the address that customers see. */
export async function toConnectionResult(connectCall: Promise<string | null>): Promise<ConnectionResult> {
  try {
    return { outcome: 'connected', address: await connectCall };
  } catch (error) {
    return { outcome: 'failed', errorCode: getFailureCode(getProviderFailure(error)) };
  }
}

/** Resolves to null when the provider rejects the call. A failure that a retry can fix is still thrown. */
export async function ignoreRejection<Result>(providerCall: Promise<Result>): Promise<Result | null> {
  try {
    return await providerCall;
  } catch (error) {
    if (getProviderFailure(error).outcome === 'rejected') {
      return null;
    }
    throw error;
  }
}
