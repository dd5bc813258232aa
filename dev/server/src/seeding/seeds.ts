import type { ChannelSettings, ChannelType, CustomValue, MediaKind, MediaState, SystemEvent } from '@inbox/domain';
import type { ConversationRow, MessageRow } from '@inbox/server/database/tables/conversations';
import type { SimulatedFile } from '@inbox/simulator';

export interface MemberReference {
  userId: string;
}

export interface ChannelSeed {
  type: ChannelType;
  name?: string;
  /** The phone number or username that customers see. */
  address?: string;
  settings?: ChannelSettings;
  defaultFlowId?: string;
}

export interface ContactSeed {
  name: string;
  /** E.164. A WhatsApp contact gets a generated number unless this is null. */
  phone?: string | null;
  email?: string;
  blocked?: boolean;
  /** Labels of existing tags. */
  tags?: string[];
  /** Values by the key of an existing custom field. */
  customValues?: Record<string, CustomValue>;
  notes?: { author: MemberReference; body: string; minutesAgo: number }[];
}

export interface AttachmentSeed {
  kind: MediaKind;
  /** Defaults to a sample of `kind`. */
  file?: SimulatedFile;
  state?: MediaState;
}

type MessageColumn = 'kind' | 'body' | 'content' | 'origin' | 'status' | 'errorCode' | 'reaction';

/** `kind` and `status` default to the values that the other fields imply. */
export interface MessageSeed extends Partial<Pick<MessageRow, MessageColumn>> {
  from: 'customer' | 'bot' | 'external_app' | MemberReference;
  /** Defaults to one minute before the next message. */
  minutesAgo?: number;
  /** Makes this a system message whose actor is `from`. */
  event?: SystemEvent;
  attachments?: AttachmentSeed[];
  /** The index of the earlier message that this one quotes. */
  quotedIndex?: number;
  isEdited?: boolean;
  isUnsent?: boolean;
}

type ConversationColumn = 'status' | 'botActive' | 'tracked' | 'snoozedUntil';

export interface ConversationSeed extends Partial<Pick<ConversationRow, ConversationColumn>> {
  /** Defaults to `whatsapp`. */
  channelType?: ChannelType;
  contact?: ContactSeed;
  username?: string;
  assignee?: MemberReference;
  participants?: ContactSeed[];
  /** Oldest first. Defaults to one customer message. */
  messages?: MessageSeed[];
  /** The number of newest customer messages that no member has read. Defaults to 0. */
  unreadCount?: number;
  /** An existing flow that has asked the question `stepId` and waits for the answer. */
  runningFlow?: { name: string; stepId: string };
}
