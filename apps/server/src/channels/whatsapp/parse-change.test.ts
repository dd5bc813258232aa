import { describe, expect, it } from 'vitest';
import { createWhatsAppMessage, CUSTOMER_BSUID, CUSTOMER_PHONE } from '../../../test/webhook-fixtures';
import { parseWhatsAppChange } from './parse-change';

function parseMessage(type, overrides, contacts) {
  return parseWhatsAppChange('messages', { contacts, messages: [createWhatsAppMessage(type, overrides)] });
}

describe('WhatsApp message content', () => {
  it.each([
    ['text', { kind: 'text', body: 'هل تم شحن طلبي؟' }],
    ['image', { kind: 'image', body: 'This one', attachments: [{ providerReference: '901', mime: 'image/jpeg' }] }],
    ['video', { kind: 'video' }],
    ['audio', { kind: 'voice' }],
    ['document', { kind: 'document', attachments: [{ fileName: 'فواتير.zip' }] }],
    ['sticker', { kind: 'sticker' }],
    ['location', { kind: 'location', body: 'Olaya branch', content: { latitude: 24.7136, address: 'King Fahd Road' } }],
    [
      'contacts',
      { body: 'Huda Saleh', content: { cards: [{ phones: ['+966 55 000 1111'], emails: ['h@example.com'] }] } },
    ],
    ['order', { kind: 'order', content: { items: [{ productId: 'OUD-50', quantity: 2, unitPrice: 210 }] } }],
    ['button', { body: 'Yes, continue', content: { type: 'button_reply', payload: 'continue' } }],
    ['unsupported', { kind: 'unsupported', content: { providerType: 'poll' } }],
    ['hologram', { kind: 'unsupported', content: { providerType: 'hologram' } }],
  ])('parses type=%s', (type, expectedMessage) => {
    expect(parseMessage(type)[0].message).toMatchObject(expectedMessage);
  });

  it('distinguishes an audio file from a voice note', () => {
    const [event] = parseMessage('audio', { audio: { id: '1', voice: false } });

    expect(event.message.kind).toBe('audio');
  });

  it.each(['button_reply', 'list_reply'])('shows the title of a %s', (type) => {
    const [event] = parseMessage('interactive', { interactive: { type, [type]: { id: '2', title: 'Returns' } } });

    expect(event.message.body).toBe('Returns');
  });

  it('lists the answers of a form without its token', () => {
    const [event] = parseMessage('interactive');

    expect(event.message.content.fields).toEqual([
      { name: 'city', value: 'جدة' },
      { name: 'sizes', value: '[50,100]' },
    ]);
  });

  it('keeps the raw item of a message whose content is missing', () => {
    const events = parseMessage('interactive', { interactive: undefined });

    expect(events).toMatchObject([{ message: { kind: 'unsupported' } }, { type: 'unparsed' }]);
  });

  it.each([
    [{ context: { frequently_forwarded: true } }, { type: 'forwarded' }],
    [{ context: { referred_product: { product_retailer_id: 'OUD-50' } } }, { type: 'product', productId: 'OUD-50' }],
    [{ referral: { headline: 'Eid gifts', source_url: 'https://ads.example/1' } }, { url: 'https://ads.example/1' }],
    [{ referral: { headline: 'Eid gifts', source_url: 'javascript:alert(1)' } }, { headline: 'Eid gifts', url: null }],
  ])('parses the origin of %j', (fields, expectedOrigin) => {
    expect(parseMessage('text', fields)[0].message.origin).toMatchObject(expectedOrigin);
  });

  it('derives the same ID each time for a message that has none', () => {
    const [firstEvent] = parseMessage('text', { id: undefined });
    const [secondEvent] = parseMessage('text', { id: undefined });

    expect(secondEvent.message.providerMessageId).toBe(firstEvent.message.providerMessageId);
  });
});

describe('WhatsApp sender', () => {
  it('takes the profile of the matching contact', () => {
    const contacts = [
      { wa_id: '966500000000', profile: { name: 'Another customer' } },
      { wa_id: CUSTOMER_PHONE, user_id: CUSTOMER_BSUID, profile: { name: 'نورة', username: '@noura' } },
    ];

    const [event] = parseMessage('text', {}, contacts);

    expect(event.customer).toMatchObject({ externalUserId: CUSTOMER_BSUID, name: 'نورة', username: 'noura' });
  });

  it('is the only contact when the message has no identifier', () => {
    const [event] = parseMessage('text', { from: undefined }, [{ user_id: CUSTOMER_BSUID }]);

    expect(event.customer).toMatchObject({ externalUserId: CUSTOMER_BSUID, externalPhone: null });
  });

  it('is not guessed from several contacts', () => {
    const events = parseMessage('text', { from: undefined }, [{ user_id: 'SA.1' }, { user_id: 'SA.2' }]);

    expect(events).toMatchObject([{ type: 'unparsed' }]);
  });
});

describe('WhatsApp changes to stored data', () => {
  it.each([
    ['reaction', { type: 'reaction', providerMessageId: 'wamid.original', emoji: '👍' }],
    ['edit', { type: 'edit', providerMessageId: 'wamid.original', body: 'Corrected' }],
    ['revoke', { type: 'unsend', providerMessageId: 'wamid.original' }],
    ['system', { previous: { externalPhone: CUSTOMER_PHONE }, current: { externalPhone: '966509999999' } }],
  ])('parses type=%s', (type, expectedEvent) => {
    expect(parseMessage(type)).toMatchObject([expectedEvent]);
  });

  it.each([
    [
      { status: 'delivered', biz_opaque_callback_data: 'data' },
      { status: 'delivered', callbackData: 'data' },
    ],
    [{ status: 'played' }, { status: 'read' }],
    [{ status: 'failed', errors: [{ code: 131047 }] }, { errorCode: 'window_closed' }],
    [{ status: 'failed', errors: [{ code: 131000 }] }, { errorCode: 'provider_unavailable' }],
    [{ status: 'failed' }, { errorCode: 'provider_rejected' }],
  ])('parses the status %j', (status, expectedEvent) => {
    const events = parseWhatsAppChange('messages', { statuses: [{ id: 'wamid.1', ...status }] });

    expect(events).toMatchObject([expectedEvent]);
  });

  it('ignores a field that does not concern conversations', () => {
    expect(parseWhatsAppChange('account_update', { event: 'ACCOUNT_RESTRICTION' })).toEqual([]);
  });
});
