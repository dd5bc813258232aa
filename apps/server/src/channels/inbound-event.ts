import type { DeliveryErrorCode, MediaKind, MessageContent, MessageKind, MessageOrigin } from '@inbox/domain';
import { z } from 'zod';
import type { CustomerIdentity, CustomerProfile } from './channel-adapter';

export interface InboundCustomer extends CustomerIdentity, CustomerProfile {
  /** Unverified. It is stored on a new contact and never used to find an existing one. */
  email?: string;
}

export interface InboundAttachment {
  kind: MediaKind;
  /** The provider's media ID or URL, which `ChannelAdapter.downloadMedia` takes. */
  providerReference: string;
  mime?: string;
  fileName?: string;
}

/** What the bubble of a message shows. */
export interface MessagePayload {
  kind: MessageKind;
  body?: string;
  content?: MessageContent;
  origin?: MessageOrigin;
  attachments?: InboundAttachment[];
}

export interface ProviderMessage extends MessagePayload {
  /** Unique within the channel. A repeated ID is a duplicate webhook. */
  providerMessageId: string;
  /** Defaults to the time of receipt. */
  timestamp?: Date;
  quotedProviderMessageId?: string;
}

export interface CustomerMessageEvent {
  type: 'message';
  customer: InboundCustomer;
  message: ProviderMessage;
  /** Another Meta app controls the thread, so the bot must not answer. */
  isStandby?: boolean;
}

/** A copy of a message that the business sent, through this server or through another application. */
export interface EchoEvent {
  type: 'echo';
  customer: InboundCustomer;
  message: ProviderMessage;
  callbackData?: string;
}

const updateTargetSchema = z.object({ providerMessageId: z.string(), timestamp: z.coerce.date().optional() });

/** A change to a stored message. It has a schema, because a job holds it when it arrives before that message. */
export const messageUpdateEventSchema = z.discriminatedUnion('type', [
  updateTargetSchema.extend({ type: z.literal('edit'), body: z.string().nullable() }),
  updateTargetSchema.extend({ type: z.literal('unsend') }),
  updateTargetSchema.extend({ type: z.literal('reaction'), emoji: z.string().nullable() }),
]);
export type MessageUpdateEvent = z.infer<typeof messageUpdateEventSchema>;

export interface StatusEvent {
  type: 'status';
  providerMessageId: string;
  callbackData: string | null;
  status: 'sent' | 'delivered' | 'read' | 'failed';
  /** Set when `status` is `failed`. */
  errorCode: DeliveryErrorCode | null;
}

/** One status for every outbound message up to a time, or up to and including one message. */
export interface WatermarkEvent {
  type: 'watermark';
  customer: CustomerIdentity;
  status: 'delivered' | 'read';
  upTo: { timestamp: Date } | { providerMessageId: string };
}

export interface IdentityChangeEvent {
  type: 'identity_change';
  previous: CustomerIdentity;
  /** A null identifier is unchanged. */
  current: CustomerIdentity;
}

/** What a webhook reports, in the same form for every provider. */
export type InboundEvent =
  | CustomerMessageEvent
  | EchoEvent
  | MessageUpdateEvent
  | StatusEvent
  | WatermarkEvent
  | IdentityChangeEvent
  | { type: 'templates_change' }
  /** The provider expects `ChannelAdapter.acknowledgeButtonTap` for this tap. */
  | { type: 'button_tap'; tapId: string }
  | { type: 'unparsed'; rawJson: string };
