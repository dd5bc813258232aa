import { describe, expect, it } from 'vitest';
import { getReplyWindowExpiry, isReplyWindowOpen } from './reply-window';

describe('getReplyWindowExpiry', () => {
  const lastInboundAt = new Date('2027-01-01T00:00:00.000Z');

  it.each([
    ['whatsapp', false, 'user', '2027-01-02T00:00:00.000Z'],
    ['whatsapp', true, 'user', '2027-01-02T00:00:00.000Z'],
    ['instagram', true, 'user', '2027-01-08T00:00:00.000Z'],
    ['instagram', true, 'bot', '2027-01-02T00:00:00.000Z'],
    ['webchat', false, 'user', null],
  ])('for %s with humanAgent=%s and a %s sender is %s', (type, humanAgent, senderType, expectedExpiry) => {
    expect(getReplyWindowExpiry({ type, settings: { humanAgent } }, lastInboundAt, senderType)).toBe(expectedExpiry);
  });
});

describe('isReplyWindowOpen', () => {
  const now = new Date('2027-01-02T00:00:00.000Z');

  it.each([
    ['whatsapp', '2027-01-02T00:00:00.001Z', true],
    ['whatsapp', '2027-01-02T00:00:00.000Z', false],
    ['whatsapp', null, false],
    ['telegram', null, true],
  ])('for %s with expiry %s is %s', (channelType, replyWindowExpiresAt, isOpen) => {
    expect(isReplyWindowOpen({ channelType, replyWindowExpiresAt }, now)).toBe(isOpen);
  });
});
