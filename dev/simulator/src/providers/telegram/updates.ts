import { getUnixTime } from 'date-fns/getUnixTime';
import type { SimulatedAccount } from '../../account';
import type { SimulatedCustomer } from '../../customer';
import { storeFile } from '../../media/stored-files';
import type { CustomerContent, SimulatedFile } from '../../schemas';
import type { ThreadMessage } from '../../thread-message';

export function createUpdate(customer: SimulatedCustomer, message: ThreadMessage, content: CustomerContent): object {
  return { update_id: Number(message.id), ...createUpdateFields(customer, message, content) };
}

export function serializeBot({ externalId, name, address }: SimulatedAccount): object {
  return { id: Number(externalId), is_bot: true, first_name: name, username: address };
}

export function serializeMessage(customer: SimulatedCustomer, message: ThreadMessage): object {
  const { id, sender, sentAt, text, file, buttons, quotedMessageId } = message;
  const envelope = { chat: serializeChat(customer), date: getUnixTime(sentAt) };
  return {
    ...envelope,
    message_id: Number(id),
    from: sender === 'customer' ? serializeUser(customer) : serializeBot(customer.account),
    reply_to_message: quotedMessageId && { ...envelope, message_id: Number(quotedMessageId) },
    reply_markup: buttons && {
      inline_keyboard: buttons.map((button) => [{ text: button.text, callback_data: button.payload }]),
    },
    ...(file ? { caption: text, ...createMediaFields(customer.account, message.kind, file) } : { text }),
  };
}

function serializeUser({ id, name, username }: SimulatedCustomer): object {
  return { id: Number(id), is_bot: false, first_name: name, username };
}

function serializeChat({ id, name, username }: SimulatedCustomer): object {
  return { id: Number(id), type: 'private', first_name: name, username };
}

function createMediaFields({ state }: SimulatedAccount, kind: string, file: SimulatedFile): object {
  const fileId = storeFile(state, file);
  const reference = { file_id: fileId, file_unique_id: fileId, file_size: file.bytes.length };
  if (kind === 'image') {
    return { photo: [{ ...reference, width: 1200, height: 900 }] };
  }
  return { [kind]: { ...reference, mime_type: file.mime, file_name: file.fileName } };
}

function createUpdateFields(customer: SimulatedCustomer, message: ThreadMessage, content: CustomerContent): object {
  const fields = serializeMessage(customer, message);
  const date = getUnixTime(message.sentAt);
  switch (content.kind) {
    case 'location':
      return { message: { ...fields, location: { latitude: content.latitude, longitude: content.longitude } } };
    case 'contact_card':
      return { message: { ...fields, contact: { first_name: content.name, phone_number: content.phone } } };
    case 'unsupported':
      return { message: { ...fields, dice: { emoji: '🎲', value: 4 } } };
    case 'edit':
      return { edited_message: { ...fields, message_id: Number(content.targetMessageId), edit_date: date } };
    case 'button_reply': {
      const question = customer.findMessage(message.quotedMessageId ?? '');
      return {
        callback_query: {
          id: message.id,
          from: serializeUser(customer),
          chat_instance: customer.id,
          message: question && serializeMessage(customer, question),
          data: content.payload,
        },
      };
    }
    case 'reaction':
      return {
        message_reaction: {
          chat: serializeChat(customer),
          user: serializeUser(customer),
          message_id: Number(content.targetMessageId),
          date,
          old_reaction: [],
          new_reaction: content.emoji === null ? [] : [{ type: 'emoji', emoji: content.emoji }],
        },
      };
    default:
      return { message: fields };
  }
}
