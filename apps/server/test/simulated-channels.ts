import { randomUUID } from 'node:crypto';
import { createSampleFile, startSimulator } from '@inbox/simulator';
import { afterAll, expect } from 'vitest';
import { registerTestDevice } from './account-fixtures';
import { createDefaultFlow } from './flow-fixtures';
import { uploadFile } from './media-fixtures';
import { setUpTestServer } from './test-server';
import { createTestWorkspace } from './test-workspace';

/** Starts a server whose real adapters call the simulator over HTTP, for the tests of one file. */
export async function setUpSimulatedChannels() {
  const simulator = await startSimulator();
  afterAll(() => simulator.stop());
  const server = await setUpTestServer({ environment: simulator.environment });
  simulator.clock = server.clock;

  /** Creates a workspace with a connected channel, and a customer who has not written yet. */
  async function createInbox({ customer: customerOptions, ...accountOptions } = {}) {
    const workspace = await createTestWorkspace(server);
    const account = await simulator.connectAccount(workspace.admin, { type: 'whatsapp', ...accountOptions });
    const customer = account.createCustomer(customerOptions);
    return { ...workspace, account, customer, inbox: createInboxClient(server, workspace, account.channelId) };
  }

  return { server, simulator, createInbox };
}

/** Reads and answers the newest conversation of a workspace through the API. */
function createInboxClient(server, { admin, agent }, channelId) {
  async function listConversations() {
    const response = await agent.get('/conversations?status=open&status=pending&status=resolved&status=archived');
    return response.body.items;
  }

  async function getConversation() {
    const [conversation] = await listConversations();
    return conversation;
  }

  /** Oldest first, without system messages. */
  async function listMessages() {
    const response = await agent.get(`/conversations/${(await getConversation()).id}/messages?limit=100`);
    return response.body.items.filter(({ kind }) => kind !== 'system').toReversed();
  }

  async function postMessage(fields) {
    return agent.post('/messages', { conversationId: (await getConversation()).id, clientId: randomUUID(), ...fields });
  }

  /** Resolves after the first provider call. */
  async function sendMessage(fields) {
    expect(await postMessage(fields)).toMatchObject({ status: 201 });
    await server.waitForJobs();
  }

  async function uploadSampleFile(kind, fileName) {
    const file = await createSampleFile(kind === 'voice' ? 'audio' : kind);
    const { body: media } = await uploadFile(server, agent, { ...file, fileName: fileName ?? file.fileName }, { kind });
    return media.id;
  }

  /** Registers a phone for the agent, and returns a function that counts the notifications sent to it. */
  async function registerDevice() {
    const device = await registerTestDevice(server, agent);
    return async function countPushes() {
      await server.waitForJobs();
      return device.getNotifications().length;
    };
  }

  return {
    listConversations,
    getConversation,
    listMessages,
    postMessage,
    sendMessage,
    uploadSampleFile,
    registerDevice,
    setDefaultFlow: (steps) => createDefaultFlow({ admin, channel: { id: channelId } }, steps),
    listContacts: async () => (await agent.get('/contacts')).body.items,
    listTemplates: async () => (await agent.get('/templates')).body.items,
    getChannel: async () => (await admin.get('/admin/channels')).body.items.find(({ id }) => id === channelId),
    getLastMessage: async () => (await listMessages()).at(-1),
    sendText: (body, fields = {}) => sendMessage({ kind: 'text', body, ...fields }),
    updateConversation: async (changes) => agent.patch(`/conversations/${(await getConversation()).id}`, changes),
  };
}
