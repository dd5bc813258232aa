import { keyBy } from 'es-toolkit/array';
import { expect } from 'vitest';
import { WebSocket } from 'ws';

const RECONNECT_DELAY_MS = 100;

/** Follows the app's protocol: it fetches the inbox after each subscription, and otherwise applies only events. */
export function startLiveClient(cluster, member) {
  let cache = createEmptyCache();
  let socket;
  let reconnectTimer;

  const fetchConversations = async () => (await cluster.getJson(member, '/conversations?limit=100')).items;

  async function refetchInbox() {
    const newCache = createEmptyCache();
    cache = newCache;
    for (const conversation of await fetchConversations()) {
      keepNewerVersion(newCache.conversations, conversation);
      newCache.fetchedSequences[conversation.id] = conversation.lastSequence;
    }
  }

  function handleFrame({ type, payload }) {
    if (type === 'subscribed') {
      void refetchInbox();
    } else if (type === 'conversation.updated') {
      keepNewerVersion(cache.conversations, payload);
    } else if (type === 'conversation.removed') {
      keepNewerVersion(cache.conversations, { ...payload, isRemoved: true });
    } else if (type === 'message.new' || type === 'message.updated') {
      keepNewerVersion(cache.messages, payload);
    }
  }

  function connectSocket() {
    const subscribeFrame = { type: 'subscribe', channel: `ws:${member.workspaceId}`, accessToken: member.accessToken };
    socket = new WebSocket(`${cluster.getNextUrl()}/ws`);
    socket.on('open', () => socket.send(JSON.stringify(subscribeFrame)));
    socket.on('message', (data) => handleFrame(JSON.parse(data)));
    // A close event follows every error.
    socket.on('error', () => undefined);
    socket.on('close', () => (reconnectTimer = setTimeout(connectSocket, RECONNECT_DELAY_MS)));
  }

  connectSocket();
  return {
    async assertInboxCurrent() {
      const conversations = await fetchConversations();
      const cachedConversations = Object.values(cache.conversations).filter(({ isRemoved }) => !isRemoved);
      expect(indexById(cachedConversations)).toEqual(indexById(conversations));
    },

    /** Checks the visible `messages` that an event changed, or that were stored after the last subscription. */
    assertMessagesCurrent(messages) {
      const expectedMessages = messages.filter(({ id, conversationId, sequence }) => {
        const isVisible = conversationId in cache.conversations && !cache.conversations[conversationId].isRemoved;
        return isVisible && (id in cache.messages || sequence > (cache.fetchedSequences[conversationId] ?? 0));
      });
      expect(expectedMessages.map(({ id }) => cache.messages[id])).toEqual(expectedMessages);
    },

    stop() {
      clearTimeout(reconnectTimer);
      socket.removeAllListeners('close').terminate();
    },
  };
}

/** Each member is keyed by ID. */
function createEmptyCache() {
  return { conversations: {}, messages: {}, fetchedSequences: {} };
}

function keepNewerVersion(recordsById, record) {
  if (record.version > (recordsById[record.id]?.version ?? 0)) {
    recordsById[record.id] = record;
  }
}

function indexById(records) {
  return keyBy(records, ({ id }) => id);
}
