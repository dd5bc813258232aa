import { z } from 'zod';
import { channelTypeSchema } from './channels';
import {
  createRepeatableSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  searchSchema,
  sequenceSchema,
  timestampSchema,
  versionSchema,
} from './common';
import { conversationStatusSchema } from './conversation-status';
import { MAX_MESSAGE_LENGTH, messageSchema } from './messages';

/** One user's position in one conversation. It has its own version, which is 0 until the user first changes it. */
export const readStateSchema = z.object({
  conversationId: idSchema,
  lastReadSequence: sequenceSchema,
  readInboundCount: z.int().describe('The conversation’s `inboundCount` at `lastReadSequence`.'),
  forcedUnread: z.boolean(),
  version: versionSchema,
});
export type ReadState = z.infer<typeof readStateSchema>;

export const conversationSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  channelId: idSchema,
  channelType: channelTypeSchema,
  contactId: idSchema,
  contact: z.object({
    id: idSchema,
    name: z.string().describe('Empty until the customer’s name is known.'),
    phone: z.string().nullable(),
    blocked: z.boolean(),
  }),
  participants: z.array(z.object({ id: idSchema, name: z.string() })),
  status: conversationStatusSchema,
  assigneeId: idSchema.nullable(),
  botActive: z.boolean(),
  runningFlowName: z.string().nullable(),
  tracked: z.boolean(),
  needsReplySince: timestampSchema.nullable(),
  snoozedUntil: timestampSchema.nullable(),
  hasFailedMessage: z.boolean().describe('A staff message failed, and nothing has been sent or resent since.'),
  lastInboundAt: timestampSchema.nullable(),
  replyWindowExpiresAt: timestampSchema
    .nullable()
    .describe('Null when the channel has no reply window, or the customer has never written.'),
  lastMessageAt: timestampSchema,
  lastPreview: z.string(),
  lastMessage: messageSchema
    .pick({ id: true, kind: true, direction: true, status: true, unsentAt: true })
    .extend({ durationSec: z.int().nullable() })
    .nullable()
    .describe('The message that `lastPreview` comes from. Never a note or a system message.'),
  lastSequence: sequenceSchema,
  inboundCount: z.int().describe('Customer messages that count towards `unreadCount`.'),
  unreadCount: z.int().describe('At least 1 while `readState.forcedUnread` is set.'),
  readState: readStateSchema,
  version: versionSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;

const conversationFiltersSchema = z
  .object({
    channelId: createRepeatableSchema(idSchema),
    status: createRepeatableSchema(conversationStatusSchema).describe(
      'Defaults to every status with `search` or `contactId`, and otherwise to every status except `archived`.',
    ),
    assignee: z.union([z.enum(['me', 'unassigned']), idSchema]),
    unread: z.stringbool(),
    tracked: z.stringbool(),
    needsReply: z.stringbool().describe('Also orders the list by longest wait.'),
    snoozed: z.stringbool().describe('Snoozed conversations are listed only with this, `search` or `contactId`.'),
    contactId: idSchema.describe('Conversations of this contact, and those that have it as a participant.'),
    search: searchSchema.describe('Contact name or phone number.'),
  })
  .partial();
/** A boolean filter applies only when it is true. */
export type ConversationFilters = z.infer<typeof conversationFiltersSchema>;

export const conversationListQuerySchema = pageQuerySchema.extend(conversationFiltersSchema.shape);
export type ConversationListQuery = z.infer<typeof conversationListQuerySchema>;

export const updateConversationSchema = z
  .object({
    status: conversationStatusSchema,
    assigneeId: idSchema.nullable(),
    botActive: z.boolean(),
    tracked: z.boolean(),
    snoozedUntil: z.iso.datetime({ offset: true }).nullable(),
    handoverNote: createTextSchema(MAX_MESSAGE_LENGTH).describe('Stored as a private note with the assignment.'),
  })
  .partial();
export type UpdateConversationRequest = z.infer<typeof updateConversationSchema>;

export const updateReadStateSchema = z
  .object({
    lastReadSequence: sequenceSchema.describe('Never moves backwards. Clears `forcedUnread` unless that is given too.'),
    forcedUnread: z.boolean(),
  })
  .partial()
  .refine(
    (request) => request.lastReadSequence !== undefined || request.forcedUnread !== undefined,
    'Expected lastReadSequence or forcedUnread',
  );
export type UpdateReadStateRequest = z.infer<typeof updateReadStateSchema>;

export const startConversationSchema = z.object({ contactId: idSchema, channelId: idSchema });
export type StartConversationRequest = z.infer<typeof startConversationSchema>;

export const messageSearchQuerySchema = pageQuerySchema.extend({ search: searchSchema.min(1) });
export type MessageSearchQuery = z.infer<typeof messageSearchQuerySchema>;

export const messageSearchResultSchema = z.object({ message: messageSchema, conversation: conversationSchema });
export type MessageSearchResult = z.infer<typeof messageSearchResultSchema>;
