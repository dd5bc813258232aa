import { z } from 'zod';
import { idSchema } from './common';
import type { Contact } from './contacts';
import type { Conversation, ReadState } from './conversations';
import type { Message } from './messages';

/** A client repeats its presence frame at this interval while a conversation is on screen. */
export const PRESENCE_REFRESH_INTERVAL_MS = 5000;
/** A receiver discards a colleague's presence when no frame has renewed it for this long. */
export const PRESENCE_TIMEOUT_MS = 12_000;

export const socketCloseCodes = {
  invalidFrame: 4400,
  invalidAccessToken: 4401,
  workspaceNotFound: 4404,
  /** The server may have missed events. The client reconnects and refetches. */
  serviceRestart: 1012,
};

const presenceActivitySchema = z.enum(['viewing', 'typing', 'typing_note', 'left']);
export type PresenceActivity = z.infer<typeof presenceActivitySchema>;

export interface Presence {
  conversationId: string;
  /** Null for the website visitor. */
  userId: string | null;
  activity: PresenceActivity;
}

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('subscribe'),
    channel: z.templateLiteral(['ws:', z.uuid()]),
    accessToken: z.string().max(200),
  }),
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('presence'), conversationId: idSchema, activity: presenceActivitySchema }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

/** A collection that clients refetch when it changes. `conversations` follows a bulk change. */
export type WorkspaceResource =
  | 'workspace'
  | 'members'
  | 'channels'
  | 'templates'
  | 'savedReplies'
  | 'tags'
  | 'customFields'
  | 'flows'
  | 'contacts'
  | 'conversations';

export type RealtimeEvent =
  | { type: 'message.new' | 'message.updated'; payload: Message }
  | { type: 'conversation.updated'; payload: Conversation }
  | { type: 'conversation.removed'; payload: { id: string; version: number } }
  | { type: 'readState.updated'; payload: ReadState }
  | { type: 'contact.updated'; payload: Contact }
  | { type: 'contact.removed'; payload: { id: string } }
  | { type: 'membership.removed'; payload: { workspaceId: string } }
  | { type: 'presence.updated'; payload: Presence }
  | { type: 'resource.changed'; payload: { resource: WorkspaceResource } };

export type ServerFrame = { type: 'subscribed' } | { type: 'pong' } | RealtimeEvent;
