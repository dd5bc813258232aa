import { describe, expect, it } from 'vitest';
import { createMessagingItem, CUSTOMER_SCOPED_ID } from '../../../test/webhook-fixtures';
import { parseMessengerEntry } from './parse-entry';

const url = 'https://cdn.example/files/%D8%B9%D9%82%D8%AF.pdf?signature=1';
const location = { type: 'location', payload: { coordinates: { lat: 25.2, long: 55.27 } } };

function parseItem(fields) {
  return parseMessengerEntry({ messaging: [createMessagingItem(fields)] });
}

function parseMessage(fields) {
  return parseItem({ message: { mid: 'm_1', ...fields } })[0].message;
}

describe('Messenger Platform messages', () => {
  it.each([
    ['image', { payload: { url } }, { kind: 'image', attachments: [{ providerReference: url }] }],
    ['audio', { payload: { url } }, { kind: 'voice' }],
    ['file', { payload: { url } }, { kind: 'document', attachments: [{ fileName: 'عقد.pdf' }] }],
    ['sticker', { payload: { url } }, { kind: 'sticker' }],
    ['fallback', { payload: null, title: 'Offer', url }, { content: { type: 'link', title: 'Offer', url } }],
    ['ig_reel', { payload: { url } }, { content: { type: 'link', url } }],
    ['ig_story', { payload: { story_media_url: url } }, { content: { type: 'link', url } }],
    ['story_mention', { payload: { url } }, { origin: { type: 'story_mention', url }, attachments: [] }],
    ['location', location, { kind: 'location', content: { latitude: 25.2, longitude: 55.27 } }],
    ['ephemeral', {}, { kind: 'unsupported', content: { providerType: 'ephemeral' } }],
  ])('parses an attachment of type=%s', (type, attachment, expectedMessage) => {
    expect(parseMessage({ attachments: [{ type, ...attachment }] })).toMatchObject(expectedMessage);
  });

  it('keeps every part of a message that has several attachments', () => {
    const attachments = [
      { type: 'image', payload: { url } },
      { type: 'fallback', payload: { title: 'Offer', url } },
      { type: 'video', payload: { url } },
      location,
    ];

    expect(parseMessage({ text: 'Look', attachments })).toMatchObject({
      body: `Look\nOffer\n${url}`,
      attachments: [{ kind: 'image' }, { kind: 'video' }],
      content: { type: 'location' },
    });
  });

  it.each([
    ['a quote', { text: 'Yes', reply_to: { mid: 'm_0' } }, { quotedProviderMessageId: 'm_0' }],
    ['a story reply', { text: 'Wow', reply_to: { story: { url } } }, { origin: { type: 'story_reply', url } }],
    ['a quick reply', { text: 'Yes', quick_reply: { payload: '1' } }, { content: { payload: '1' } }],
    ['a product enquiry', { text: 'Price?', referral: { product: { id: 'P1' } } }, { origin: { productId: 'P1' } }],
    ['an unsupported message', { is_unsupported: true }, { kind: 'unsupported' }],
  ])('parses %s', (_description, fields, expectedMessage) => {
    expect(parseMessage(fields)).toMatchObject(expectedMessage);
  });

  it('takes the customer of an echo from its recipient', () => {
    const participants = { sender: { id: '1001' }, recipient: { id: CUSTOMER_SCOPED_ID } };

    const events = parseItem({ ...participants, message: { mid: 'm_1', text: 'Hi', is_echo: true } });

    expect(events).toMatchObject([{ type: 'echo', customer: { externalUserId: CUSTOMER_SCOPED_ID } }]);
  });

  it('parses a test event, which uses changes with a timestamp in seconds', () => {
    const value = createMessagingItem({ timestamp: '1790000000', message: { mid: 'm_1', text: 'Hi' } });

    const [event] = parseMessengerEntry({ changes: [{ field: 'messages', value }] });

    expect(event.message.timestamp).toEqual(new Date(1_790_000_000_000));
  });
});

describe('other Messenger Platform items', () => {
  const referral = { source: 'ADS', ads_context_data: { ad_title: 'Eid gifts' } };

  it.each([
    ['a postback', { postback: { title: 'Track order', payload: 'track' } }, { message: { body: 'Track order' } }],
    ['an ad referral', { referral }, { message: { origin: { type: 'ad', headline: 'Eid gifts' } } }],
    ['an unsend', { message: { mid: 'm_1', is_deleted: true } }, { type: 'unsend', providerMessageId: 'm_1' }],
    ['an edit', { message_edit: { mid: 'm_1', text: 'New', num_edit: '1' } }, { type: 'edit', body: 'New' }],
    ['a removed reaction', { reaction: { mid: 'm_1', action: 'unreact', emoji: '👍' } }, { emoji: null }],
    ['a delivery watermark', { delivery: { watermark: 1e12 } }, { upTo: { timestamp: new Date(1e12) } }],
    ['an Instagram read receipt', { read: { mid: 'm_1' } }, { status: 'read', upTo: { providerMessageId: 'm_1' } }],
    ['a malformed message', { message: 'text' }, { type: 'unparsed' }],
  ])('parses %s', (_description, fields, expectedEvent) => {
    expect(parseItem(fields).at(-1)).toMatchObject(expectedEvent);
  });

  it.each([
    ['a handoff notice', { message: { admin_text: 'Assigned to the inbox' } }],
    ['an opt-in', { optin: { ref: 'checkout' } }],
  ])('ignores %s', (_description, fields) => {
    expect(parseItem(fields)).toEqual([]);
  });
});
