import type { Configuration } from '../../configuration';
import type { ChannelAdapter } from '../channel-adapter';
import { createPlatformAdapter } from './platform-adapter';

export const PAGE_WEBHOOK_FIELDS = [
  'messages',
  'message_echoes',
  'message_deliveries',
  'message_reads',
  'message_reactions',
  'message_edits',
  'messaging_postbacks',
  'messaging_referrals',
  'standby',
];

export function createMessengerAdapter(configuration: Configuration): ChannelAdapter {
  return createPlatformAdapter(configuration, {
    supportsFileUpload: true,
    supportsMetadata: true,
    profileFields: ['name', 'first_name', 'last_name'],
    getGraphUrl: () => configuration.META_GRAPH_URL,
    getWebhookFields: () => PAGE_WEBHOOK_FIELDS,
  });
}
