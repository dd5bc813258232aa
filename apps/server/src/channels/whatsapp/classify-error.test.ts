import { describe, expect, it } from 'vitest';
import { classifyWhatsAppError } from './classify-error';

describe('classifyWhatsAppError', () => {
  it.each([
    [190, { errorCode: 'channel_unauthorized' }],
    [250, { errorCode: 'channel_unauthorized' }],
    [131042, { errorCode: 'channel_restricted' }],
    [131047, { errorCode: 'window_closed' }],
    [131050, { errorCode: 'recipient_opted_out' }],
    [132015, { errorCode: 'template_rejected' }],
    [130429, { outcome: 'retryable' }],
    [131056, { outcome: 'retryable', minRetryDelayMs: 6000 }],
  ])('classifies code %i as %j', (code, expectedFailure) => {
    expect(classifyWhatsAppError(code)).toMatchObject(expectedFailure);
  });
});
