import { channelCredentialsSchema } from '@inbox/domain';
import { z } from 'zod';
import type { Configuration } from '../../configuration';
import { getCredential, type ChannelAdapter, type ConnectedChannel } from '../channel-adapter';
import { PAGE_WEBHOOK_FIELDS } from '../messenger/messenger-adapter';
import { createMessengerGraphClient, createPlatformAdapter } from '../messenger/platform-adapter';

const INSTAGRAM_WEBHOOK_FIELDS = [
  'messages',
  'messaging_seen',
  'message_reactions',
  'message_edit',
  'messaging_postbacks',
  'messaging_referral',
  'standby',
];

const renewalResponseSchema = z.object({ access_token: channelCredentialsSchema.shape.accessToken.unwrap() });

export function createInstagramAdapter(configuration: Configuration): ChannelAdapter {
  const { META_GRAPH_URL, INSTAGRAM_GRAPH_URL } = configuration;
  const platformAdapter = createPlatformAdapter(configuration, {
    supportsFileUpload: false,
    supportsMetadata: false,
    profileFields: ['name', 'username'],
    getGraphUrl: (channel) => (usesInstagramLogin(channel) ? INSTAGRAM_GRAPH_URL : META_GRAPH_URL),
    // With Facebook Login, the token and the subscription belong to the linked Page.
    getWebhookFields: (channel) => (usesInstagramLogin(channel) ? INSTAGRAM_WEBHOOK_FIELDS : PAGE_WEBHOOK_FIELDS),
  });

  return {
    ...platformAdapter,

    async renewAccessToken(channel) {
      if (!usesInstagramLogin(channel)) {
        return null;
      }
      const graph = createMessengerGraphClient(INSTAGRAM_GRAPH_URL, channel);
      const query = { grant_type: 'ig_refresh_token', access_token: getCredential(channel, 'accessToken') };
      const response = await graph.get(['refresh_access_token'], query, renewalResponseSchema);
      return response.access_token;
    },
  };
}

function usesInstagramLogin({ settings }: ConnectedChannel): boolean {
  return settings.instagramLogin === 'instagram';
}
