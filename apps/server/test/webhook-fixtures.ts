import { randomUUID } from 'node:crypto';

export const CUSTOMER_PHONE = '966501234567';
export const CUSTOMER_BSUID = 'SA.81726354019283746550';
export const CUSTOMER_SCOPED_ID = '7300112233445566';
const TIMESTAMP_SEC = 1_790_000_000;

/** The content of a WhatsApp message of each type. */
export const whatsAppContents = {
  text: { body: 'هل تم شحن طلبي؟' },
  image: { id: '901', mime_type: 'image/jpeg', caption: 'This one' },
  video: { id: '902', mime_type: 'video/mp4' },
  audio: { id: '903', mime_type: 'audio/ogg; codecs=opus', voice: true },
  document: { id: '904', mime_type: 'application/zip', filename: 'فواتير.zip' },
  sticker: { id: '905', mime_type: 'image/webp', animated: false },
  location: { latitude: 24.7136, longitude: 46.6753, name: 'Olaya branch', address: 'King Fahd Road' },
  contacts: [
    {
      name: { formatted_name: 'Huda Saleh' },
      phones: [{ phone: '+966 55 000 1111' }],
      emails: [{ email: 'h@example.com' }],
    },
  ],
  order: {
    text: '',
    product_items: [{ product_retailer_id: 'OUD-50', quantity: 2, item_price: 210, currency: 'SAR' }],
  },
  button: { text: 'Yes, continue', payload: 'continue' },
  interactive: { type: 'nfm_reply', nfm_reply: { response_json: '{"flow_token":"t","city":"جدة","sizes":[50,100]}' } },
  unsupported: { type: 'poll' },
  reaction: { message_id: 'wamid.original', emoji: '👍' },
  edit: { original_message_id: 'wamid.original', message: { type: 'text', text: { body: 'Corrected' } } },
  revoke: { original_message_id: 'wamid.original' },
  system: { type: 'user_changed_number', wa_id: '966509999999' },
};

export function createWhatsAppMessage(type = 'text', overrides = {}) {
  return {
    id: `wamid.${randomUUID()}`,
    from: CUSTOMER_PHONE,
    timestamp: String(TIMESTAMP_SEC),
    type,
    [type]: whatsAppContents[type],
    ...overrides,
  };
}

export function createWhatsAppWebhook({ externalId, businessAccountId }, value, field = 'messages') {
  const change = { field, value: { metadata: { phone_number_id: externalId }, ...value } };
  return { object: 'whatsapp_business_account', entry: [{ id: businessAccountId, changes: [change] }] };
}

export function createMessagingItem(fields) {
  return { sender: { id: CUSTOMER_SCOPED_ID }, recipient: { id: '1001' }, timestamp: TIMESTAMP_SEC * 1000, ...fields };
}

export function createTelegramMessage(fields) {
  const chat = { id: 5001, type: 'private', first_name: 'Omar', last_name: 'Nasser', username: 'omar_n' };
  return { message_id: 7, date: TIMESTAMP_SEC, chat, ...fields };
}

export function postWebhook(url, body, headers = {}) {
  return fetch(url, { method: 'POST', headers: { 'Content-Type': 'application/json', ...headers }, body });
}
