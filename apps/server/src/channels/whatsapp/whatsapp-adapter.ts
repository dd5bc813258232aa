import { z } from 'zod';
import type { Configuration } from '../../configuration';
import { createGuardedFetch } from '../../network/guarded-fetch';
import { getCredential, type ChannelAdapter, type ConnectedChannel } from '../channel-adapter';
import { createGraphClient, type GraphClient } from '../meta/graph-client';
import { ignoreRejection, toConnectionResult, toSendResult } from '../provider-error';
import { optionalTextSchema } from '../provider-schemas';
import { classifyWhatsAppError } from './classify-error';
import { fetchTemplates } from './fetch-templates';
import { downloadMedia } from './media';
import { sendWhatsAppMessage } from './send-message';

const phoneNumberSchema = z.object({ display_phone_number: optionalTextSchema });

export function createWhatsAppAdapter({ META_GRAPH_URL, META_GRAPH_VERSION }: Configuration): ChannelAdapter {
  const fetchMedia = createGuardedFetch({ trustedUrls: [META_GRAPH_URL] });

  function getGraphClient(channel: ConnectedChannel): GraphClient {
    return createGraphClient({
      baseUrl: `${META_GRAPH_URL}/${META_GRAPH_VERSION}`,
      accessToken: getCredential(channel, 'accessToken'),
      classifyError: classifyWhatsAppError,
    });
  }

  return {
    sendMessage: (channel, message, signal) =>
      toSendResult(sendWhatsAppMessage(getGraphClient(channel), channel.externalId, message, signal)),

    async sendReadReceipt(channel, { providerMessageId }) {
      const fields = { messaging_product: 'whatsapp', status: 'read', message_id: providerMessageId };
      await ignoreRejection(getGraphClient(channel).post([channel.externalId, 'messages'], fields, z.unknown()));
    },

    testConnection: (channel) => toConnectionResult(connectPhoneNumber(getGraphClient(channel), channel)),

    downloadMedia: (channel, mediaId, signal) =>
      downloadMedia({ graph: getGraphClient(channel), graphUrl: META_GRAPH_URL, fetchMedia }, mediaId, signal),

    fetchTemplates: (channel) => fetchTemplates(getGraphClient(channel), getCredential(channel, 'businessAccountId')),
  };
}

/** Subscribes the Meta app to the business account's webhooks, and returns the displayed phone number. */
async function connectPhoneNumber(graph: GraphClient, channel: ConnectedChannel): Promise<string | null> {
  const phoneNumber = await graph.get([channel.externalId], { fields: 'display_phone_number' }, phoneNumberSchema);
  await graph.post([getCredential(channel, 'businessAccountId'), 'subscribed_apps'], {}, z.unknown());
  return phoneNumber.display_phone_number ?? null;
}
