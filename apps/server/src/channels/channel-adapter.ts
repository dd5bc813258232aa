import type { Readable } from 'node:stream';
import type {
  ChannelCredentials,
  ChannelSettings,
  ChannelType,
  DeliveryErrorCode,
  SendableMediaKind,
  Template,
} from '@inbox/domain';

/** A channel with its decrypted credentials. */
export interface ConnectedChannel {
  id: string;
  workspaceId: string;
  type: ChannelType;
  externalId: string;
  active: boolean;
  defaultFlowId: string | null;
  credentials: ChannelCredentials;
  settings: ChannelSettings;
}

/** `key` must be one of the credentials that the channel's type requires. */
export function getCredential(channel: ConnectedChannel, key: keyof ChannelCredentials): string {
  const credential = channel.credentials[key];
  if (credential === undefined) {
    throw new Error(`Missing credential: key=${key}, channelId=${channel.id}`);
  }
  return credential;
}

/** At least one of the identifiers is set. */
export interface CustomerIdentity {
  /** The provider's ID: a WhatsApp BSUID, a Page-scoped or Instagram-scoped ID, a chat ID or a visitor ID. */
  externalUserId: string | null;
  /** The WhatsApp `wa_id`: a phone number without `+`. */
  externalPhone: string | null;
}

export interface CustomerProfile {
  name?: string;
  username?: string;
}

export interface OutboundAttachment {
  kind: SendableMediaKind;
  mime: string;
  fileName: string;
  /** Backed by a file, so that an upload to the provider is streamed. */
  blob: Blob;
  /** Downloads the same bytes without credentials until the signature expires. */
  signedUrl: string;
}

export type OutboundContent =
  | { type: 'text'; text: string }
  | { type: 'choices'; text: string; labels: string[] }
  | { type: 'attachment'; attachment: OutboundAttachment; caption: string | null }
  | { type: 'template'; template: Template; values: string[]; headerAttachment: OutboundAttachment | null };

export interface OutboundMessage {
  id: string;
  recipient: CustomerIdentity;
  content: OutboundContent;
  quotedProviderMessageId: string | null;
  /** Identifies the message and its delivery attempt. The provider returns it in statuses or echoes. */
  callbackData: string;
  /** The standard reply window has closed, and only the longer window for staff replies is open. */
  requiresHumanAgentTag: boolean;
}

export interface AcceptedMessage {
  providerMessageId: string;
  /** The identifiers that the provider resolved the recipient to, where it reports them. */
  recipient?: CustomerIdentity;
}

export type ProviderFailure =
  | { outcome: 'rejected'; errorCode: DeliveryErrorCode }
  /** The provider did not take the message, so another call cannot deliver it twice. */
  | { outcome: 'retryable'; minRetryDelayMs?: number }
  /** The request may have reached the provider, so it must not be repeated automatically. */
  | { outcome: 'unknown' };

export type SendResult = ({ outcome: 'accepted' } & AcceptedMessage) | ProviderFailure;

export type ConnectionResult =
  { outcome: 'connected'; address: string | null } | { outcome: 'failed'; errorCode: DeliveryErrorCode };

export type ProviderTemplate = Omit<Template, 'id' | 'channelId' | 'approved' | 'variableCount'>;

/** Unless its result type describes failures, a method throws when the provider cannot be reached. */
export interface ChannelAdapter {
  /** Reports every provider and network failure in the result. `signal` aborts the call before its lease expires. */
  sendMessage(channel: ConnectedChannel, message: OutboundMessage, signal: AbortSignal): Promise<SendResult>;

  /** Present when the channel's capabilities have `supportsEditing`. */
  editMessage?(
    channel: ConnectedChannel,
    edit: { recipient: CustomerIdentity; providerMessageId: string; text: string },
  ): Promise<SendResult>;

  sendReadReceipt?(
    channel: ConnectedChannel,
    receipt: { recipient: CustomerIdentity; providerMessageId: string },
  ): Promise<void>;

  /** Checks the credentials and subscribes to the provider's webhooks. Absent when there is no provider. */
  testConnection?(channel: ConnectedChannel): Promise<ConnectionResult>;

  /** Returns the bytes of an inbound attachment, or null when a retry cannot obtain them either. */
  downloadMedia?(channel: ConnectedChannel, providerReference: string, signal: AbortSignal): Promise<Readable | null>;

  /** Present when webhooks contain no customer name. The profile is empty when the provider withholds it. */
  fetchProfile?(channel: ConnectedChannel, externalUserId: string): Promise<CustomerProfile>;

  /** Present when the channel's capabilities have `supportsTemplates`. */
  fetchTemplates?(channel: ConnectedChannel): Promise<ProviderTemplate[]>;

  /** Returns a replacement for an access token that expires, or null when the channel's token does not expire. */
  renewAccessToken?(channel: ConnectedChannel): Promise<string | null>;

  acknowledgeButtonTap?(channel: ConnectedChannel, tapId: string): Promise<void>;
}
