import { randomUUID } from 'node:crypto';
import { createApiClient } from './api-client';
import { createTestChannel } from './channel-fixtures';
import { postFile } from './media-fixtures';
import { openSocket } from './socket-client';
import { createTestWorkspace } from './test-workspace';

export const SHOP_ORIGIN = 'https://shop.example.com';

/** Creates a workspace with a website chat channel and a visitor who has not written yet. */
export async function createWebchatFixture(server) {
  const workspace = await createTestWorkspace(server);
  const settings = { allowedOrigins: [SHOP_ORIGIN] };
  const channel = await createTestChannel(server, workspace.workspaceId, { type: 'webchat', settings });
  return { ...workspace, channel, visitor: await createTestVisitor(server, channel) };
}

/** Like `createWebchatFixture`, after the visitor's first message. `sendReply` writes as the agent. */
export async function createWebchatConversation(server) {
  const fixture = await createWebchatFixture(server);
  await fixture.visitor.sendText('Where is my order?');
  const [conversation] = (await fixture.agent.get('/conversations')).body.items;

  async function sendReply(body, fields = {}) {
    const request = { conversationId: conversation.id, clientId: randomUUID(), kind: 'text', body, ...fields };
    const response = await fixture.agent.post('/messages', request);
    await server.waitForJobs();
    return response.body;
  }

  return { ...fixture, conversation, sendReply };
}

export async function createTestVisitor(server, channel) {
  const sessionPath = `/webchat/channels/${channel.id}/sessions`;
  const { visitorToken } = (await createApiClient(server.url, { Origin: SHOP_ORIGIN }).post(sessionPath)).body;
  const client = createApiClient(server.url, { Origin: SHOP_ORIGIN, Authorization: `Bearer ${visitorToken}` });
  const sendMessage = (fields) => client.post('/webchat/messages', { clientId: randomUUID(), ...fields });
  const uploadFile = (kind, file) => postFile(`${server.url}/webchat/media?kind=${kind}`, client.headers, file);

  async function subscribeSocket() {
    const socket = await openSocket(server, '/webchat/ws', { origin: SHOP_ORIGIN });
    socket.sendFrame({ type: 'subscribe', visitorToken });
    await socket.waitForFrame('subscribed');
    return socket;
  }

  return {
    ...client,
    visitorToken,
    sendMessage,
    uploadFile,
    subscribeSocket,
    sendText: (body, fields) => sendMessage({ kind: 'text', body, ...fields }),
    listMessages: async () => (await client.get('/webchat/messages')).body.items,
  };
}
