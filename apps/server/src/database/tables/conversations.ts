import type {
  Conversation,
  ConversationStatus,
  DeliveryErrorCode,
  MessageContent,
  MessageDirection,
  MessageKind,
  MessageOrigin,
  MessageStatus,
  SenderType,
} from '@inbox/domain';
import type { Generated, Selectable } from 'kysely';

export interface ConversationTables {
  conversations: {
    id: Generated<string>;
    workspaceId: string;
    channelId: string;
    contactId: string;
    contactChannelId: string;
    status: Generated<ConversationStatus>;
    assigneeId: string | null;
    botActive: Generated<boolean>;
    /** Keeps a keyword from turning the bot on again until the conversation is reopened. */
    isBotStoppedByStaff: Generated<boolean>;
    runningFlowName: string | null;
    tracked: Generated<boolean>;
    needsReplySince: Date | null;
    windowReminderSentAt: Date | null;
    snoozedUntil: Date | null;
    hasFailedMessage: Generated<boolean>;
    /** The provider's timestamp of the newest customer message. The reply window starts here. */
    lastInboundAt: Date | null;
    /** When the server stored `lastMessage`, so that a late webhook still moves the row to the top. */
    lastMessageAt: Date;
    lastPreview: Generated<string>;
    lastMessage: Conversation['lastMessage'];
    lastSequence: Generated<number>;
    inboundCount: Generated<number>;
    version: Generated<number>;
  };
  participants: {
    conversationId: string;
    contactId: string;
  };
  /** Sparse: a user who has no row has read nothing. */
  readStates: {
    conversationId: string;
    userId: string;
    lastReadSequence: Generated<number>;
    readInboundCount: Generated<number>;
    forcedUnread: Generated<boolean>;
    version: Generated<number>;
  };
  /** A cache that can be deleted at any time. See `unread-snapshots.ts`. */
  unreadSnapshots: {
    workspaceId: string;
    userId: string;
    /** `conversationIds` has every conversation with an unread message whose `lastMessageAt` precedes this time. */
    completeUntil: Date;
    conversationIds: string[];
  };
  messages: {
    id: Generated<string>;
    conversationId: string;
    workspaceId: string;
    channelId: string;
    sequence: number;
    /** The conversation's `inboundCount` after this message was stored. */
    inboundCount: number;
    clientId: string | null;
    direction: MessageDirection;
    senderType: SenderType;
    senderUserId: string | null;
    kind: MessageKind;
    body: string | null;
    /** `normalizeSearchText(body)`. */
    normalizedBody: string | null;
    content: MessageContent | null;
    origin: MessageOrigin | null;
    replyToId: string | null;
    templateId: string | null;
    templateVars: string[] | null;
    reaction: string | null;
    /** When the customer last set or removed `reaction`. */
    reactedAt: Date | null;
    status: MessageStatus;
    errorCode: DeliveryErrorCode | null;
    /** Increases with each retry and resend. A failure status applies only to the attempt that it names. */
    deliveryAttempt: Generated<number>;
    /** Automatic retries since the message was sent or resent. */
    retryCount: Generated<number>;
    nextAttemptAt: Date | null;
    /** The start of the latest provider call. */
    attemptedAt: Date | null;
    /** Set from the start of a provider call until its outcome is known. */
    leaseExpiresAt: Date | null;
    providerMessageId: string | null;
    providerTimestamp: Date | null;
    editedAt: Date | null;
    unsentAt: Date | null;
    createdAt: Date;
    version: Generated<number>;
  };
  savedReplies: {
    id: Generated<string>;
    workspaceId: string;
    shortcut: string;
    body: string;
  };
}

export type ConversationRow = Selectable<ConversationTables['conversations']>;
export type MessageRow = Selectable<ConversationTables['messages']>;
