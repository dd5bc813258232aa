import type { ProviderFailure } from '../channel-adapter';
import { isAuthorizationErrorCode } from '../meta/graph-client';
import { createRejection } from '../provider-error';

const failuresBySubcode: { subcodes: number[]; failure: ProviderFailure }[] = [
  // Meta can return this subcode after it has delivered the message.
  { subcodes: [1357046], failure: { outcome: 'unknown' } },
  // Meta could not fetch the attachment.
  { subcodes: [2018008, 2018294], failure: { outcome: 'retryable' } },
  { subcodes: [2018065, 2018278, 2534022], failure: createRejection('window_closed') },
  { subcodes: [1545041, 2018001, 2018108, 2534014], failure: createRejection('recipient_unreachable') },
  { subcodes: [2018047, 2018109], failure: createRejection('media_rejected') },
  // Another app controls the thread.
  { subcodes: [2018300, 2534037], failure: createRejection('provider_rejected') },
  { subcodes: [1893063, 2018338, 2534029], failure: createRejection('channel_restricted') },
];

const failuresByCode: { codes: number[]; failure: ProviderFailure }[] = [
  { codes: [1, 2, 4, 17, 32, 613, 80006], failure: { outcome: 'retryable' } },
  { codes: [551], failure: createRejection('recipient_unreachable') },
  { codes: [368], failure: createRejection('channel_restricted') },
  { codes: [100], failure: createRejection('provider_rejected') },
];

/** Classifies an error of the Messenger or Instagram API. A subcode is more specific than its code. */
export function classifyMessengerError(code: number, subcode: number | undefined): ProviderFailure | undefined {
  const match =
    failuresBySubcode.find(({ subcodes }) => subcode !== undefined && subcodes.includes(subcode)) ??
    failuresByCode.find(({ codes }) => codes.includes(code));
  if (match !== undefined) {
    return match.failure;
  }
  return isAuthorizationErrorCode(code) ? createRejection('channel_unauthorized') : undefined;
}
