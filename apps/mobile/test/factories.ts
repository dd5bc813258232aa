import { randomUUID } from 'node:crypto';
import {
  channelCapabilities,
  type Channel,
  type Conversation,
  type Media,
  type Member,
  type Message,
  type User,
  type Workspace,
} from '@inbox/domain';

export const SERVER_URL = 'https://inbox.test';
export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const COLLEAGUE_ID = '00000000-0000-4000-8000-000000000002';
export const WORKSPACE_ID = '00000000-0000-4000-8000-000000000010';
export const OTHER_WORKSPACE_ID = '00000000-0000-4000-8000-000000000011';
export const CHANNEL_ID = '00000000-0000-4000-8000-000000000020';

/** Returns an ISO 8601 time. A negative `minuteCount` is in the past. */
export function getTimeInMinutes(minuteCount: number): string {
  return new Date(Date.now() + minuteCount * 60_000).toISOString();
}

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'sara@example.com',
    displayName: 'Sara Ahmed',
    avatarUrl: null,
    locale: 'system',
    theme: 'system',
    ...overrides,
  };
}

export function createWorkspace(overrides: Partial<Workspace> = {}): Workspace {
  return {
    id: WORKSPACE_ID,
    name: 'Oud & Amber',
    country: 'SA',
    agentVisibility: 'all',
    createdAt: '2026-01-01T00:00:00.000Z',
    role: 'agent',
    unreadCount: 0,
    notifyNewMessage: true,
    notifyAssigned: true,
    ...overrides,
  };
}

export function createMember(overrides: Partial<Member> = {}): Member {
  return {
    userId: USER_ID,
    displayName: 'Sara Ahmed',
    avatarUrl: null,
    role: 'agent',
    active: true,
    openConversationCount: 0,
    ...overrides,
  };
}

export function createChannel(overrides: Partial<Channel> = {}): Channel {
  return {
    id: CHANNEL_ID,
    workspaceId: WORKSPACE_ID,
    type: 'whatsapp',
    name: 'Sales',
    externalId: '100000000000001',
    address: '+966550100100',
    active: true,
    errorCode: null,
    defaultFlowId: null,
    ...overrides,
  };
}

export type ConversationOverrides = Partial<
  Omit<Conversation, 'contact'> & { contact: Partial<Conversation['contact']> }
>;

export const CLOSED_WINDOW = { replyWindowExpiresAt: getTimeInMinutes(-60) };

/** The conversation is read, and its reply window is open. `unreadCount` also sets `inboundCount`. */
export function createConversation(overrides: ConversationOverrides = {}): Conversation {
  const { id = randomUUID(), channelType = 'whatsapp', unreadCount = 0 } = overrides;
  const contactId = overrides.contactId ?? overrides.contact?.id ?? randomUUID();
  const hasReplyWindow = channelCapabilities[channelType].replyWindowHours !== null;
  return {
    id,
    workspaceId: WORKSPACE_ID,
    channelId: CHANNEL_ID,
    channelType,
    contactId,
    participants: [],
    status: 'open',
    assigneeId: null,
    botActive: false,
    runningFlowName: null,
    tracked: false,
    needsReplySince: null,
    snoozedUntil: null,
    hasFailedMessage: false,
    lastInboundAt: getTimeInMinutes(-30),
    replyWindowExpiresAt: hasReplyWindow ? getTimeInMinutes(24 * 60 - 30) : null,
    lastMessageAt: getTimeInMinutes(-30),
    lastPreview: 'Hello',
    lastMessage: {
      id: randomUUID(),
      kind: 'text',
      direction: 'in',
      status: 'delivered',
      unsentAt: null,
      durationSec: null,
    },
    lastSequence: 0,
    inboundCount: unreadCount,
    unreadCount,
    readState: { conversationId: id, lastReadSequence: 0, readInboundCount: 0, forcedUnread: false, version: 0 },
    version: 1,
    ...overrides,
    contact: { id: contactId, name: 'Layla Haddad', phone: '+966501234567', blocked: false, ...overrides.contact },
  };
}

/** An inbound text message. `direction: 'out'` makes it a sent message from the signed-in user. */
export function createMessage(overrides: Partial<Message> = {}): Message {
  const isOutbound = overrides.direction === 'out';
  return {
    id: randomUUID(),
    clientId: null,
    conversationId: randomUUID(),
    sequence: 1,
    direction: 'in',
    senderType: isOutbound ? 'user' : 'customer',
    senderUserId: isOutbound ? USER_ID : null,
    kind: 'text',
    body: 'Hello',
    content: null,
    origin: null,
    mediaId: overrides.attachments?.[0]?.id ?? null,
    attachments: [],
    replyToId: overrides.replyTo?.id ?? null,
    replyTo: null,
    templateId: null,
    templateVars: null,
    reaction: null,
    status: isOutbound ? 'sent' : 'delivered',
    errorCode: null,
    providerMessageId: null,
    providerTimestamp: null,
    editedAt: null,
    unsentAt: null,
    createdAt: getTimeInMinutes(0),
    version: 1,
    ...overrides,
  };
}

export function createMedia(overrides: Partial<Media> = {}): Media {
  const { id = randomUUID(), kind = 'image' } = overrides;
  const isVisual = kind === 'image' || kind === 'video';
  return {
    id,
    kind,
    state: 'ready',
    url: `${SERVER_URL}/media/${id}`,
    thumbnailUrl: isVisual ? `${SERVER_URL}/media/${id}/thumbnail` : null,
    mime: 'image/jpeg',
    sizeBytes: 200_000,
    fileName: 'photo.jpg',
    durationSec: null,
    width: isVisual ? 1200 : null,
    height: isVisual ? 900 : null,
    placeholderColor: null,
    waveform: null,
    ...overrides,
  };
}
