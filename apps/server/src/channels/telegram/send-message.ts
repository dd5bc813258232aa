import type { SendableMediaKind } from '@inbox/domain';
import { z } from 'zod';
import type { AcceptedMessage, OutboundContent, OutboundMessage } from '../channel-adapter';
import { createUnsupportedContentError, toChoices, toFile } from '../outbound-content';
import { providerIdSchema } from '../provider-schemas';
import type { BotClient } from './bot-client';
import { toProviderMessageId, toTelegramMessageId } from './message-ids';

const uploadMethodsByKind: Record<SendableMediaKind, { method: string; fileField: string }> = {
  image: { method: 'sendPhoto', fileField: 'photo' },
  video: { method: 'sendVideo', fileField: 'video' },
  voice: { method: 'sendVoice', fileField: 'voice' },
  document: { method: 'sendDocument', fileField: 'document' },
};

const sentMessageSchema = z.object({ message_id: z.int(), chat: z.object({ id: providerIdSchema }) });

export async function sendTelegramMessage(
  callBotApi: BotClient,
  { recipient, content, quotedProviderMessageId }: OutboundMessage,
  signal: AbortSignal,
): Promise<AcceptedMessage> {
  const { method, contentFields } = createSendCall(content);
  const quotedMessageId = toTelegramMessageId(quotedProviderMessageId);
  const fields = {
    chat_id: recipient.externalUserId,
    // The customer can delete the quoted message without the bot being told.
    reply_parameters:
      quotedMessageId === undefined ? undefined : { message_id: quotedMessageId, allow_sending_without_reply: true },
    ...contentFields,
  };
  const sentMessage = await callBotApi(method, fields, sentMessageSchema, signal);
  return { providerMessageId: toProviderMessageId(sentMessage.chat.id, sentMessage.message_id) };
}

function createSendCall(content: OutboundContent): { method: string; contentFields: object } {
  switch (content.type) {
    case 'text':
      return { method: 'sendMessage', contentFields: { text: content.text } };
    case 'choices': {
      const rows = toChoices(content.labels).map(({ id, title }) => [{ text: title, callback_data: id }]);
      return { method: 'sendMessage', contentFields: { text: content.text, reply_markup: { inline_keyboard: rows } } };
    }
    case 'attachment': {
      const { attachment, caption } = content;
      const { method, fileField } = uploadMethodsByKind[attachment.kind];
      return { method, contentFields: { caption: caption ?? undefined, [fileField]: toFile(attachment) } };
    }
    case 'template':
      throw createUnsupportedContentError(content);
  }
}
