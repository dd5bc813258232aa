import type { DeliveryErrorCode } from '@inbox/domain';
import type { ProviderFailure } from '../channel-adapter';
import { isAuthorizationErrorCode } from '../meta/graph-client';
import { createRejection } from '../provider-error';

const RETRYABLE_CODES = [1, 2, 4, 80007, 130429, 131000, 131016, 131057, 133004];

/** Meta allows one message to one recipient every six seconds. */
const PAIR_RATE_LIMIT_CODE = 131056;
const PAIR_RATE_LIMIT_DELAY_MS = 6000;

const rejections: { errorCode: DeliveryErrorCode; codes: number[] }[] = [
  { errorCode: 'channel_unauthorized', codes: [131005] },
  { errorCode: 'channel_restricted', codes: [33, 368, 130497, 131031, 131042, 131045, 131048, 131064, 133010] },
  { errorCode: 'window_closed', codes: [131047] },
  { errorCode: 'recipient_unreachable', codes: [130403, 130472, 131026, 131030, 131049] },
  { errorCode: 'recipient_opted_out', codes: [131050] },
  { errorCode: 'media_rejected', codes: [131052, 131053] },
  { errorCode: 'template_rejected', codes: [132000, 132001, 132005, 132007, 132012, 132015, 132016, 132018] },
  { errorCode: 'provider_rejected', codes: [100, 131008, 131009, 131021, 131051, 131062] },
];

/** `code` comes from an error response or from a `failed` status. */
export function classifyWhatsAppError(code: number): ProviderFailure | undefined {
  if (code === PAIR_RATE_LIMIT_CODE) {
    return { outcome: 'retryable', minRetryDelayMs: PAIR_RATE_LIMIT_DELAY_MS };
  }
  if (RETRYABLE_CODES.includes(code)) {
    return { outcome: 'retryable' };
  }
  if (isAuthorizationErrorCode(code)) {
    return createRejection('channel_unauthorized');
  }
  const rejection = rejections.find(({ codes }) => codes.includes(code));
  return rejection && createRejection(rejection.errorCode);
}
