import { randomUUID } from 'node:crypto';
import {
  getUnreadCount,
  socketCloseCodes,
  type Conversation,
  type Media,
  type Message,
  type RealtimeEvent,
} from '@inbox/domain';
import {
  COLLEAGUE_ID,
  createChannel,
  createConversation,
  createMember,
  createMessage,
  createUser,
  createWorkspace,
  type ConversationOverrides,
} from '../factories';
import { FakeSocket } from './fake-socket';

function getPreviewFields({ id, kind, direction, status, unsentAt, body, attachments }: Message) {
  const durationSec = attachments[0]?.durationSec ?? null;
  return { lastPreview: body ?? '', lastMessage: { id, kind, direction, status, unsentAt, durationSec } };
}

function createInitialState() {
  return {
    user: createUser(),
    workspaces: [createWorkspace()],
    members: [createMember(), createMember({ userId: COLLEAGUE_ID, displayName: 'Omar Khalid' })],
    channels: [createChannel()],
    conversations: [] as Conversation[],
    messages: [] as Message[],
    uploads: [] as Media[],
    sessions: [] as { accessToken: string | null; refreshToken: string }[],
    sockets: [] as FakeSocket[],
    /** While false, every request fails with a network error and no socket subscribes. */
    isReachable: true,
  };
}

/** The server's rows, and the changes that bump their versions and publish events as the real server does. */
export function createFakeServer() {
  function handleFrame(frame, socket: FakeSocket) {
    if (!server.isReachable) {
      socket.closeFromServer();
    } else if (frame.type === 'ping') {
      socket.receiveFrame({ type: 'pong' });
    } else if (frame.type === 'subscribe' && !server.isValidAccessToken(frame.accessToken)) {
      socket.closeFromServer(socketCloseCodes.invalidAccessToken);
    } else if (frame.type === 'subscribe') {
      socket.workspaceId = frame.channel.replace('ws:', '');
      socket.receiveFrame({ type: 'subscribed' });
    }
  }

  function saveConversation(conversation: Conversation) {
    const saved = { ...conversation, unreadCount: getUnreadCount(conversation.inboundCount, conversation.readState) };
    server.conversations = server.conversations.map((row) => (row.id === saved.id ? saved : row));
    return saved;
  }

  const server = {
    ...createInitialState(),

    reset: () => Object.assign(server, createInitialState()),

    createSession() {
      const tokens = { accessToken: `access-${randomUUID()}`, refreshToken: `refresh-${randomUUID()}` };
      server.sessions.push({ ...tokens });
      return { ...tokens, user: server.user };
    },
    isValidAccessToken: (token: string) => server.sessions.some(({ accessToken }) => accessToken === token),
    expireAccessTokens: () => server.sessions.forEach((session) => (session.accessToken = null)),
    revokeSessions() {
      server.sessions = [];
      server.getSocket()?.closeFromServer(socketCloseCodes.invalidAccessToken);
    },

    createSocket() {
      const socket = new FakeSocket(handleFrame);
      server.sockets.push(socket);
      return socket;
    },
    getSocket: () => server.sockets.at(-1),
    publish(event: RealtimeEvent, workspaceId?: string) {
      server.sockets
        .filter((socket) => socket.workspaceId !== null && socket.workspaceId === (workspaceId ?? socket.workspaceId))
        .forEach((socket) => socket.receiveFrame(event));
    },

    getConversation: (conversationId: string) => server.conversations.find(({ id }) => id === conversationId),
    addConversation(overrides: ConversationOverrides = {}) {
      const conversation = createConversation(overrides);
      server.conversations.push(conversation);
      server.publish({ type: 'conversation.updated', payload: conversation }, conversation.workspaceId);
      return conversation;
    },
    updateConversation(conversationId: string, changes: ConversationOverrides) {
      const previous = server.getConversation(conversationId);
      const contact = { ...previous.contact, ...changes.contact };
      const conversation = saveConversation({ ...previous, ...changes, contact, version: previous.version + 1 });
      server.publish({ type: 'conversation.updated', payload: conversation }, conversation.workspaceId);
      return conversation;
    },
    removeConversation(id: string) {
      const { version, workspaceId } = server.getConversation(id);
      server.conversations = server.conversations.filter((conversation) => conversation.id !== id);
      server.publish({ type: 'conversation.removed', payload: { id, version: version + 1 } }, workspaceId);
    },
    updateReadState(conversationId: string, { lastReadSequence = undefined, forcedUnread = false }) {
      const conversation = server.getConversation(conversationId);
      const readState = { ...conversation.readState, forcedUnread, version: conversation.readState.version + 1 };
      if (lastReadSequence >= readState.lastReadSequence) {
        const unreadMessages = server
          .getMessages(conversationId)
          .filter(({ direction, sequence }) => direction === 'in' && sequence > lastReadSequence);
        readState.lastReadSequence = lastReadSequence;
        readState.readInboundCount = conversation.inboundCount - unreadMessages.length;
      }
      saveConversation({ ...conversation, readState });
      server.publish({ type: 'readState.updated', payload: readState }, conversation.workspaceId);
      return readState;
    },

    getMessages: (conversationId: string) =>
      server.messages.filter((message) => message.conversationId === conversationId),
    addMessage(conversationId: string, overrides: Partial<Message> = {}) {
      const { lastSequence, inboundCount, workspaceId } = server.getConversation(conversationId);
      const message = createMessage({ ...overrides, conversationId, sequence: lastSequence + 1 });
      const hasPreview = message.kind !== 'note' && message.kind !== 'system';
      server.messages.push(message);
      server.publish({ type: 'message.new', payload: message }, workspaceId);
      server.updateConversation(conversationId, {
        lastSequence: message.sequence,
        inboundCount: inboundCount + Number(message.direction === 'in'),
        ...(hasPreview && { ...getPreviewFields(message), lastMessageAt: message.createdAt }),
      });
      return message;
    },
    updateMessage(messageId: string, changes: Partial<Message>) {
      const messageIndex = server.messages.findIndex(({ id }) => id === messageId);
      const previous = server.messages[messageIndex];
      const message = { ...previous, ...changes, version: previous.version + 1 };
      const { id: conversationId, workspaceId, lastMessage } = server.getConversation(message.conversationId);
      server.messages[messageIndex] = message;
      server.publish({ type: 'message.updated', payload: message }, workspaceId);
      if (lastMessage?.id === messageId) {
        server.updateConversation(conversationId, getPreviewFields(message));
      }
      return message;
    },
  };
  return server;
}

export type FakeServer = ReturnType<typeof createFakeServer>;
