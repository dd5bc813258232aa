import { z } from 'zod';
import type { InboundCustomer, InboundEvent, ProviderMessage } from '../inbound-event';
import { createButtonReplyPayload, joinText } from '../message-payloads';
import {
  createListSchema,
  ignoreInvalid,
  optionalTextSchema,
  optionalTimestampSchema,
  providerIdSchema,
  providerTextSchema,
} from '../provider-schemas';
import { addRawItem, createUnparsedEvent } from '../unparsed-items';
import { toProviderMessageId } from './message-ids';
import { messageContentSchema, toMessagePayload } from './parse-payload';

const chatSchema = z.object({
  id: providerIdSchema,
  title: optionalTextSchema,
  first_name: optionalTextSchema,
  last_name: optionalTextSchema,
  username: optionalTextSchema,
});
type Chat = z.infer<typeof chatSchema>;

const messageSchema = messageContentSchema.extend({
  message_id: z.int(),
  chat: chatSchema,
  from: ignoreInvalid(chatSchema),
  date: optionalTimestampSchema,
  edit_date: optionalTimestampSchema,
  forward_origin: ignoreInvalid(z.object({})),
  reply_to_message: ignoreInvalid(z.object({ message_id: z.int() })),
});
type TelegramMessage = z.infer<typeof messageSchema>;

const buttonSchema = z.object({ text: providerTextSchema, callback_data: optionalTextSchema });

const callbackQuerySchema = z.object({
  id: providerIdSchema,
  data: providerTextSchema,
  from: ignoreInvalid(chatSchema),
  message: z.object({
    chat: chatSchema,
    reply_markup: ignoreInvalid(z.object({ inline_keyboard: z.array(z.array(buttonSchema)) })),
  }),
});

const reactionSchema = z.object({
  message_id: z.int(),
  chat: chatSchema,
  date: optionalTimestampSchema,
  new_reaction: createListSchema(z.object({ emoji: providerTextSchema })),
});

const updateSchema = z
  .object({
    message: messageSchema,
    edited_message: messageSchema,
    callback_query: callbackQuerySchema,
    message_reaction: reactionSchema,
  })
  .partial();

export const TELEGRAM_UPDATE_TYPES = Object.keys(updateSchema.shape);

/** An update that does not concern a message gives no event. */
export function parseTelegramUpdate(body: unknown): InboundEvent[] {
  const update = updateSchema.safeParse(body).data;
  if (update === undefined) {
    return [createUnparsedEvent(body)];
  }
  if (update.message !== undefined) {
    return addRawItem(parseMessage(update.message), body);
  }
  if (update.edited_message !== undefined) {
    return parseEdit(update.edited_message);
  }
  if (update.callback_query !== undefined) {
    return parseButtonTap(update.callback_query);
  }
  return update.message_reaction === undefined ? [] : [parseReaction(update.message_reaction)];
}

function parseMessage(telegramMessage: TelegramMessage): InboundEvent {
  const { chat, from, date, reply_to_message: quotedMessage } = telegramMessage;
  const message: ProviderMessage = {
    ...toMessagePayload(telegramMessage),
    providerMessageId: toProviderMessageId(chat.id, telegramMessage.message_id),
    timestamp: date,
    quotedProviderMessageId: quotedMessage && toProviderMessageId(chat.id, quotedMessage.message_id),
    origin: telegramMessage.forward_origin && { type: 'forwarded' },
  };
  return { type: 'message', customer: toCustomer(chat, from), message };
}

function parseEdit(message: TelegramMessage): InboundEvent[] {
  // Telegram reports every movement of a live location as an edit.
  if (message.location !== undefined) {
    return [];
  }
  const providerMessageId = toProviderMessageId(message.chat.id, message.message_id);
  const body = message.text ?? message.caption ?? null;
  return [{ type: 'edit', providerMessageId, timestamp: message.edit_date, body }];
}

function parseButtonTap({ id, data, from, message }: z.infer<typeof callbackQuerySchema>): InboundEvent[] {
  const button = message.reply_markup?.inline_keyboard.flat().find((candidate) => candidate.callback_data === data);
  const reply = { ...createButtonReplyPayload(button?.text ?? data, data), providerMessageId: `callback:${id}` };
  return [
    { type: 'message', customer: toCustomer(message.chat, from), message: reply },
    { type: 'button_tap', tapId: id },
  ];
}

function parseReaction(reaction: z.infer<typeof reactionSchema>): InboundEvent {
  const providerMessageId = toProviderMessageId(reaction.chat.id, reaction.message_id);
  return {
    type: 'reaction',
    providerMessageId,
    timestamp: reaction.date,
    emoji: reaction.new_reaction.at(-1)?.emoji ?? null,
  };
}

/** The customer is the chat, so a group is one contact that has the group's title. */
function toCustomer(chat: Chat, sender: Chat | undefined): InboundCustomer {
  const profile = sender?.id === chat.id ? sender : chat;
  const name = profile.title ?? joinText([profile.first_name, profile.last_name], ' ');
  return { externalUserId: chat.id, externalPhone: null, name, username: profile.username };
}
