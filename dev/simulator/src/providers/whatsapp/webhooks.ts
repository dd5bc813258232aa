import { getUnixTime } from 'date-fns/getUnixTime';
import type { SimulatedAccount } from '../../account';
import type { SimulatedCustomer } from '../../customer';
import { storeFile } from '../../media/stored-files';
import type { CustomerContent, DeliveryStatus, SimulatedFile } from '../../schemas';
import type { ThreadMessage } from '../../thread-message';
import { describeMedia } from './media';

const RECIPIENT_UNREACHABLE_CODE = 131026;
const UNSUPPORTED_TYPE_CODE = 131051;

const adReferral = {
  source_type: 'ad',
  source_id: '120200000000001',
  source_url: 'https://example.com/offers',
  headline: '20% off gift sets',
  body: 'Free delivery this week.',
  media_type: 'image',
};

export function createMessagePayload(
  customer: SimulatedCustomer,
  message: ThreadMessage,
  content: CustomerContent,
): object {
  const { account } = customer;
  return createEnvelope(account, 'messages', {
    contacts: [
      {
        profile: { name: customer.name, username: customer.username },
        wa_id: customer.phone ?? undefined,
        user_id: customer.id,
      },
    ],
    messages: [
      {
        from: customer.phone ?? undefined,
        from_user_id: customer.id,
        id: message.id,
        timestamp: String(getUnixTime(message.sentAt)),
        context: message.quotedMessageId && { from: getBusinessNumber(account), id: message.quotedMessageId },
        ...(message.file ? createMediaFields(account, message, message.file) : createContentFields(content)),
      },
    ],
  });
}

export function createStatusPayload(
  customer: SimulatedCustomer,
  message: ThreadMessage,
  status: DeliveryStatus,
  errorCode = RECIPIENT_UNREACHABLE_CODE,
): object {
  return createEnvelope(customer.account, 'messages', {
    statuses: [
      {
        id: message.id,
        status,
        timestamp: String(getUnixTime(customer.account.state.clock.now())),
        recipient_id: customer.phone ?? undefined,
        recipient_user_id: customer.id,
        biz_opaque_callback_data: message.callbackData,
        errors: status === 'failed' ? [{ code: errorCode, title: 'Message was not delivered' }] : undefined,
      },
    ],
  });
}

export function createEchoPayload(customer: SimulatedCustomer, message: ThreadMessage): object {
  return createEnvelope(customer.account, 'smb_message_echoes', {
    message_echoes: [
      {
        from: getBusinessNumber(customer.account),
        to: customer.phone ?? undefined,
        to_user_id: customer.id,
        id: message.id,
        timestamp: String(getUnixTime(message.sentAt)),
        ...createTypedFields('text', { body: message.text }),
      },
    ],
  });
}

function createEnvelope(account: SimulatedAccount, field: string, value: object): object {
  const metadata = { display_phone_number: getBusinessNumber(account), phone_number_id: account.externalId };
  const change = { field, value: { messaging_product: 'whatsapp', metadata, ...value } };
  return { object: 'whatsapp_business_account', entry: [{ id: account.businessAccountId, changes: [change] }] };
}

function getBusinessNumber(account: SimulatedAccount): string {
  return account.address.replace(/\D/g, '');
}

function createTypedFields(type: string, value: object): object {
  return { type, [type]: value };
}

function createMediaFields({ state }: SimulatedAccount, { kind, text }: ThreadMessage, file: SimulatedFile): object {
  const { id, mime_type, sha256 } = describeMedia(state, storeFile(state, file), file);
  if (kind === 'voice' || kind === 'audio') {
    return createTypedFields('audio', { id, mime_type, sha256, voice: kind === 'voice' });
  }
  const filename = kind === 'document' ? file.fileName : undefined;
  return createTypedFields(kind, { id, mime_type, sha256, caption: text, filename });
}

function createContentFields(content: CustomerContent): object {
  switch (content.kind) {
    case 'text':
      return createTypedFields('text', { body: content.text });
    case 'ad_reply':
      return { ...createTypedFields('text', { body: content.text }), referral: adReferral };
    case 'location':
      return createTypedFields('location', {
        latitude: content.latitude,
        longitude: content.longitude,
        name: content.name,
      });
    case 'contact_card':
      return createTypedFields('contacts', [
        { name: { formatted_name: content.name }, phones: [{ phone: content.phone }] },
      ]);
    case 'order': {
      const { productId, quantity, unitPrice } = content;
      const item = { product_retailer_id: productId, quantity, item_price: unitPrice, currency: 'SAR' };
      return createTypedFields('order', { catalog_id: '800000000000001', text: '', product_items: [item] });
    }
    case 'button_reply':
      return createTypedFields(
        'interactive',
        createTypedFields('button_reply', { id: content.payload, title: content.text }),
      );
    case 'reaction':
      return createTypedFields('reaction', { message_id: content.targetMessageId, emoji: content.emoji ?? undefined });
    case 'edit':
      return createTypedFields('edit', {
        original_message_id: content.targetMessageId,
        message: createTypedFields('text', { body: content.text }),
      });
    case 'unsend':
      return createTypedFields('revoke', { original_message_id: content.targetMessageId });
    default:
      return {
        ...createTypedFields('unsupported', { type: 'poll_creation' }),
        errors: [{ code: UNSUPPORTED_TYPE_CODE, title: 'Message type unknown' }],
      };
  }
}
