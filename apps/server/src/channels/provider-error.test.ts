import { describe, expect, it } from 'vitest';
import { classifyHttpStatus } from './provider-error';

describe('classifyHttpStatus', () => {
  it.each([429, 503])('allows a retry after status %i', (status) => {
    expect(classifyHttpStatus(status)).toEqual({ outcome: 'retryable' });
  });

  it.each([500, 502, 504])('assumes that the message may have been sent after status %i', (status) => {
    expect(classifyHttpStatus(status)).toEqual({ outcome: 'unknown' });
  });

  it.each([
    [307, 'provider_rejected'],
    [400, 'provider_rejected'],
    [401, 'channel_unauthorized'],
  ])('reports status %i as %s', (status, errorCode) => {
    expect(classifyHttpStatus(status)).toEqual({ outcome: 'rejected', errorCode });
  });
});
