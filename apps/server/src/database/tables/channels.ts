import type { ChannelSettings, ChannelType, DeliveryErrorCode, Template } from '@inbox/domain';
import type { Generated, Selectable } from 'kysely';

export interface ChannelTables {
  channels: {
    id: Generated<string>;
    workspaceId: string;
    type: ChannelType;
    name: string;
    externalId: string;
    /** WhatsApp template and account webhooks identify the channel only by this ID. */
    businessAccountId: string | null;
    address: string | null;
    active: Generated<boolean>;
    encryptedCredentials: Buffer;
    /** When to call `ChannelAdapter.renewAccessToken` next. Null when the token does not expire. */
    tokenRenewalAt: Date | null;
    settings: Generated<ChannelSettings>;
    defaultFlowId: string | null;
    errorCode: DeliveryErrorCode | null;
    lastErrorAt: Date | null;
    createdAt: Generated<Date>;
  };
  /** A customer's identity on one channel. */
  contactChannels: {
    id: Generated<string>;
    contactId: string;
    channelId: string;
    externalUserId: string | null;
    externalPhone: string | null;
    username: string | null;
  };
  templates: {
    id: Generated<string>;
    channelId: string;
    name: string;
    language: string;
    category: string;
    status: string;
    components: Pick<Template, 'header' | 'body' | 'footer' | 'buttons'>;
  };
  unparsedWebhookItems: {
    id: Generated<string>;
    channelId: string;
    rawJson: string;
    createdAt: Generated<Date>;
  };
}

export type ChannelRow = Selectable<ChannelTables['channels']>;
export type ContactChannelRow = Selectable<ChannelTables['contactChannels']>;
export type TemplateRow = Selectable<ChannelTables['templates']>;
