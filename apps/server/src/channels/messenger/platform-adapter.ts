import { z } from 'zod';
import type { Configuration } from '../../configuration';
import { createGuardedFetch } from '../../network/guarded-fetch';
import { getCredential, type ChannelAdapter, type ConnectedChannel } from '../channel-adapter';
import { joinText } from '../message-payloads';
import { createGraphClient, type GraphClient } from '../meta/graph-client';
import { ignoreRejection, toConnectionResult, toSendResult } from '../provider-error';
import { toMediaStream } from '../provider-request';
import { optionalTextSchema } from '../provider-schemas';
import { classifyMessengerError } from './classify-error';
import { sendMessengerMessage, type SendApiFeatures } from './send-message';

/** What differs between the products that share Meta's Messenger Platform. */
interface MessengerProduct extends SendApiFeatures {
  profileFields: string[];
  getGraphUrl(channel: ConnectedChannel): string;
  getWebhookFields(channel: ConnectedChannel): string[];
}

const profileSchema = z.object({
  name: optionalTextSchema,
  first_name: optionalTextSchema,
  last_name: optionalTextSchema,
  username: optionalTextSchema,
});

export function createMessengerGraphClient(baseUrl: string, channel: ConnectedChannel): GraphClient {
  const accessToken = getCredential(channel, 'accessToken');
  return createGraphClient({ baseUrl, accessToken, classifyError: classifyMessengerError });
}

export function createPlatformAdapter(configuration: Configuration, product: MessengerProduct): ChannelAdapter {
  const { META_GRAPH_URL, INSTAGRAM_GRAPH_URL, META_GRAPH_VERSION } = configuration;
  const fetchMedia = createGuardedFetch({ trustedUrls: [META_GRAPH_URL, INSTAGRAM_GRAPH_URL] });

  function getGraphClient(channel: ConnectedChannel): GraphClient {
    return createMessengerGraphClient(`${product.getGraphUrl(channel)}/${META_GRAPH_VERSION}`, channel);
  }

  /** Subscribes the Meta app to the account's webhooks, and returns the account's public name. */
  async function connectAccount(channel: ConnectedChannel): Promise<string | null> {
    const graph = getGraphClient(channel);
    const { name, username } = await graph.get([channel.externalId], { fields: 'name,username' }, profileSchema);
    const subscription = { subscribed_fields: product.getWebhookFields(channel).join(',') };
    await graph.post(['me', 'subscribed_apps'], subscription, z.unknown());
    return username === undefined ? (name ?? null) : `@${username}`;
  }

  return {
    sendMessage: (channel, message, signal) =>
      toSendResult(sendMessengerMessage(getGraphClient(channel), product, message, signal)),

    async sendReadReceipt(channel, { recipient }) {
      const fields = { recipient: { id: recipient.externalUserId }, sender_action: 'mark_seen' };
      await ignoreRejection(getGraphClient(channel).post(['me', 'messages'], fields, z.unknown()));
    },

    testConnection: (channel) => toConnectionResult(connectAccount(channel)),

    // The URL of an attachment is signed, so the request carries no access token.
    downloadMedia: async (_channel, url, signal) => toMediaStream(await fetchMedia(url, { signal })),

    async fetchProfile(channel, externalUserId) {
      const query = { fields: product.profileFields.join(',') };
      const profile = await ignoreRejection(getGraphClient(channel).get([externalUserId], query, profileSchema));
      const name = profile?.name ?? joinText([profile?.first_name, profile?.last_name], ' ');
      return { name, username: profile?.username };
    },
  };
}
