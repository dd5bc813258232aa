import { randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import { registerTestDevice } from './account-fixtures';
import { setUpSimulatedChannels } from './simulated-channels';
import { createTestMember, createTestWorkspace } from './test-workspace';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Starts a test server whose channel adapters call a provider simulator. */
export async function setUpMessagingServer() {
  const { server, simulator } = await setUpSimulatedChannels();

  /** Creates a workspace with `admin`, `agent` and `colleague`, one channel, and a customer who has not written. */
  async function createInbox({ agentVisibility = 'all', type = 'whatsapp', ...accountOptions } = {}) {
    const workspace = await createTestWorkspace(server, { agentVisibility });
    const colleague = await createTestMember(server, workspace.workspaceId);
    const account = await simulator.connectAccount(workspace.admin, { type, ...accountOptions });
    const channel = { id: account.channelId, workspaceId: workspace.workspaceId };
    return { ...workspace, colleague, account, channel, customer: account.createCustomer() };
  }

  /** Sends the customer's first message, and returns `inbox` with functions for the resulting conversation. */
  async function openThread(inbox, text = 'Hello') {
    const { admin, agent, customer } = inbox;
    await customer.sendText(text);
    await server.waitForJobs();
    const { id: conversationId, contactId } = (await admin.get('/conversations')).body.items[0];
    const path = `/conversations/${conversationId}`;

    const getMessages = async () => (await admin.get(`${path}/messages?limit=100`)).body.items.toReversed();
    const postMessage = (fields, sender = agent) =>
      sender.post('/messages', { conversationId, clientId: randomUUID(), kind: 'text', body: 'On its way', ...fields });

    return {
      ...inbox,
      conversationId,
      contactId,
      path,
      postMessage,
      getMessages,
      getMessage: async (messageId) => (await getMessages()).find(({ id }) => id === messageId),
      getConversation: async (member = admin) => (await member.get(path)).body,
      getSystemEvents: async () => (await getMessages()).flatMap(({ content }) => content?.event ?? []),
      /** Resolves to the message as it was stored, after its delivery job has run. */
      async deliverMessage(fields, sender) {
        const response = await postMessage(fields, sender);
        await server.waitForJobs();
        return response.body;
      },
    };
  }

  /** Registers a device for `member`. The returned function lists the types of the pushes that it has received. */
  async function recordPushes(member) {
    const device = await registerTestDevice(server, member);
    return async () => {
      await server.waitForJobs();
      return device.getNotifications().map(({ data }) => data.type);
    };
  }

  /** Delays the result of the next provider call, which the provider does receive, until `release` is called. */
  function holdSendResult(channelType = 'whatsapp') {
    const adapter = server.context.channelAdapters[channelType];
    const sendMessage = adapter.sendMessage.bind(adapter);
    const hold = {};
    const released = new Promise((resolve) => (hold.release = resolve));
    hold.providerCall = new Promise((resolve) => {
      const spy = vi.spyOn(adapter, 'sendMessage').mockImplementation(async (...parameters) => {
        spy.mockRestore();
        const result = await sendMessage(...parameters);
        resolve();
        await released;
        return result;
      });
    });
    onTestFinished(() => hold.release());
    return hold;
  }

  const createThread = async (options) => openThread(await createInbox(options));

  /** The customer sends `texts` after their first message. */
  async function createThreadWithTexts(texts) {
    const thread = await createThread();
    for (const text of texts) {
      await thread.customer.sendText(text);
    }
    return thread;
  }

  return { server, createInbox, openThread, createThread, createThreadWithTexts, recordPushes, holdSendResult };
}

/** For `toMatchObject` on a response. */
export function createErrorResponse(status, code) {
  return { status, body: { error: { code } } };
}
