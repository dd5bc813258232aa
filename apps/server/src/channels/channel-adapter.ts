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

/** At least one of the identifiers is set. */
export interface CustomerIdentity {
  /** The provider's ID: a WhatsApp BSUID, a Page-scoped or Instagram-scoped ID, a chat ID or a visitor ID. */
  externalUserId: string | null;
  /** The WhatsApp `wa_id`: a phone number without `+`. */
  externalPhone: string | null;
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

export type SendResult =
  | {
      outcome: 'accepted';
      providerMessageId: string;
      /** The identifiers that the provider resolved the recipient to, where it reports them. */
      recipient?: CustomerIdentity;
    }
  | { outcome: 'rejected'; errorCode: DeliveryErrorCode }
  /** The provider did not take the message, so another call cannot deliver it twice. */
  | { outcome: 'retryable'; minRetryDelayMs?: number }
  /** The request may have reached the provider, so it must not be repeated automatically. */
  | { outcome: 'unknown' };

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
}
