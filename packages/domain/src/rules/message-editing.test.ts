import { describe, expect, it } from 'vitest';
import { canEditMessage } from './message-editing';

describe('canEditMessage', () => {
  const message = { kind: 'text', senderUserId: 'sender', status: 'sent', createdAt: '2027-01-01T10:00:00.000Z' };
  const editor = { userId: 'sender', channelType: 'telegram', now: new Date('2027-01-01T10:14:59.999Z') };

  it('allows the sender to edit text within 15 minutes', () => {
    expect(canEditMessage(message, editor)).toBe(true);
  });

  it.each([
    ['after 15 minutes', {}, { now: new Date('2027-01-01T10:15:00.000Z') }],
    ['by another user', {}, { userId: 'colleague' }],
    ['on a channel without editing', {}, { channelType: 'whatsapp' }],
    ['of an image', { kind: 'image' }, {}],
    ['of a failed message', { status: 'failed' }, {}],
  ])('refuses an edit %s', (_condition, messageOverrides, editorOverrides) => {
    expect(canEditMessage({ ...message, ...messageOverrides }, { ...editor, ...editorOverrides })).toBe(false);
  });
});
