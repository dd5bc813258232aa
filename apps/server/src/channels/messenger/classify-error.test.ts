import { describe, expect, it } from 'vitest';
import { classifyMessengerError } from './classify-error';

describe('classifyMessengerError', () => {
  it.each([
    [1, undefined, { outcome: 'retryable' }],
    [1, 1357046, { outcome: 'unknown' }],
    [10, undefined, { errorCode: 'channel_unauthorized' }],
    [10, 2534022, { errorCode: 'window_closed' }],
    [10, 2018300, { errorCode: 'provider_rejected' }],
    [100, 2018109, { errorCode: 'media_rejected' }],
    [200, 1545041, { errorCode: 'recipient_unreachable' }],
    [613, undefined, { outcome: 'retryable' }],
    [613, 2018338, { errorCode: 'channel_restricted' }],
  ])('classifies code %i with subcode %s as %j', (code, subcode, expectedFailure) => {
    expect(classifyMessengerError(code, subcode)).toMatchObject(expectedFailure);
  });
});
