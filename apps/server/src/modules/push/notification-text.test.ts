import { randomUUID } from 'node:crypto';
import { notificationDataSchema } from '@inbox/domain';
import { describe, expect, it } from 'vitest';
import { startFakeApns } from '../../../test/push-services/fake-apns';
import { startFakeFcm } from '../../../test/push-services/fake-fcm';
import { composeNotificationText } from './notification-text';
import { ApnsSender } from './senders/apns-sender';
import { FcmSender } from './senders/fcm-sender';

const subject = { contactName: 'Layla Hassan', actorName: 'Rami', messageKind: 'text', messageBody: 'Hello' };

function composeMessageBody(messageBody) {
  return composeNotificationText('new_message', { ...subject, messageBody }, 'en').body;
}

describe('composeNotificationText', () => {
  it('puts the message below the headline', () => {
    expect(composeNotificationText('mention', subject, 'en')).toEqual({
      title: 'Layla Hassan',
      body: 'Rami mentioned you\nHello',
    });
  });

  it('names the kind of a message without text', () => {
    const voiceSubject = { ...subject, messageKind: 'voice', messageBody: null };

    expect(composeNotificationText('new_message', voiceSubject, 'en').body).toBe('🎤 Voice message');
  });

  it.each(notificationDataSchema.shape.type.options)('writes %s entirely in Arabic', (type) => {
    const arabicSubject = { ...subject, actorName: 'رامي', messageKind: 'image', messageBody: null };

    expect(composeNotificationText(type, arabicSubject, 'ar').body).toMatch(/^[^a-z]+$/i);
  });

  it('isolates a phone number in Arabic text', () => {
    expect(composeMessageBody('اتصل على +966 50 123 4567')).toBe('اتصل على \u2066+966 50 123 4567\u2069');
  });

  it.each(['مُ', '👨‍👩‍👧'])('truncates between whole copies of %s', (grapheme) => {
    expect(composeMessageBody(grapheme.repeat(2000))).toMatch(new RegExp(`^(${grapheme})+…$`));
  });
});

describe.each([
  ['Arabic letters', 'م'],
  ['quotation marks', '"'],
  ['control characters', 'a\u0001'],
])('a notification for 4,000 %s', (_description, unit) => {
  const longSubject = { ...subject, contactName: unit.repeat(200), messageBody: unit.repeat(4000) };
  const target = { token: 'ab'.repeat(100), apnsEnvironment: 'production' };
  const notification = {
    ...composeNotificationText('new_message', longSubject, 'ar'),
    badgeCount: 100,
    data: { type: 'new_message', conversationId: randomUUID(), workspaceId: randomUUID() },
  };

  it('fits the payload limit of FCM', async () => {
    const fcm = await startFakeFcm();

    expect(await new FcmSender(fcm.credentials, fcm.fetch).send(target, notification)).toEqual({ outcome: 'sent' });
  });

  it('fits the payload limit of APNs', async () => {
    const { providerToken, bundleId, endpoint } = await startFakeApns();
    const sender = new ApnsSender(providerToken, bundleId, { production: endpoint, sandbox: endpoint });

    expect(await sender.send(target, notification)).toEqual({ outcome: 'sent' });
  });
});
