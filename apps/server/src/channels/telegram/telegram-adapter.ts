import { z } from 'zod';
import type { Configuration } from '../../configuration';
import { createGuardedFetch } from '../../network/guarded-fetch';
import { getCredential, type ChannelAdapter, type ConnectedChannel } from '../channel-adapter';
import { ignoreRejection, toConnectionResult, toSendResult } from '../provider-error';
import { toMediaStream } from '../provider-request';
import { providerTextSchema } from '../provider-schemas';
import { deriveVerifyToken, TELEGRAM_WEBHOOK_PATH } from '../webhook-endpoints';
import { createBotClient, type BotClient } from './bot-client';
import { toTelegramMessageId } from './message-ids';
import { TELEGRAM_UPDATE_TYPES } from './parse-update';
import { sendTelegramMessage } from './send-message';

const botSchema = z.object({ username: providerTextSchema });
const fileSchema = z.object({ file_path: z.string() });

export function createTelegramAdapter(configuration: Configuration): ChannelAdapter {
  const { TELEGRAM_API_URL, PUBLIC_URL } = configuration;
  const fetchMedia = createGuardedFetch({ trustedUrls: [TELEGRAM_API_URL] });

  function getBotClient(channel: ConnectedChannel): BotClient {
    return createBotClient(TELEGRAM_API_URL, getCredential(channel, 'botToken'));
  }

  /** Points the bot's webhook at this server, and returns the bot's username. */
  async function connectBot(channel: ConnectedChannel): Promise<string> {
    const callBotApi = getBotClient(channel);
    const { username } = await callBotApi('getMe', {}, botSchema);
    const webhook = {
      url: `${PUBLIC_URL}${TELEGRAM_WEBHOOK_PATH}/${channel.id}`,
      secret_token: deriveVerifyToken(configuration, channel.id),
      allowed_updates: TELEGRAM_UPDATE_TYPES,
    };
    await callBotApi('setWebhook', webhook, z.unknown());
    return `@${username}`;
  }

  return {
    sendMessage: (channel, message, signal) =>
      toSendResult(sendTelegramMessage(getBotClient(channel), message, signal)),

    editMessage(channel, { recipient, providerMessageId, text }) {
      const callBotApi = getBotClient(channel);
      const fields = { chat_id: recipient.externalUserId, message_id: toTelegramMessageId(providerMessageId), text };
      return toSendResult(callBotApi('editMessageText', fields, z.unknown()).then(() => ({ providerMessageId })));
    },

    testConnection: (channel) => toConnectionResult(connectBot(channel)),

    async downloadMedia(channel, fileId, signal) {
      const callBotApi = getBotClient(channel);
      const file = await ignoreRejection(callBotApi('getFile', { file_id: fileId }, fileSchema, signal));
      if (file === null) {
        return null;
      }
      const url = `${TELEGRAM_API_URL}/file/bot${getCredential(channel, 'botToken')}/${file.file_path}`;
      return toMediaStream(await fetchMedia(url, { signal }));
    },

    async acknowledgeButtonTap(channel, tapId) {
      const callBotApi = getBotClient(channel);
      await ignoreRejection(callBotApi('answerCallbackQuery', { callback_query_id: tapId }, z.unknown()));
    },
  };
}
