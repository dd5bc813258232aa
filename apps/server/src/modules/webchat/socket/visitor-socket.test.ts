import { socketCloseCodes } from '@inbox/domain';
import { describe, expect, it } from 'vitest';
import { openSocket, subscribeSocket } from '../../../../test/socket-client';
import { setUpTestServer } from '../../../../test/test-server';
import {
  createTestVisitor,
  createWebchatConversation,
  createWebchatFixture,
  SHOP_ORIGIN,
} from '../../../../test/visitor-fixtures';

const server = await setUpTestServer();

async function createSubscribedConversation() {
  const fixture = await createWebchatConversation(server);
  return { ...fixture, socket: await fixture.visitor.subscribeSocket() };
}

/** Changes are dispatched in commit order, so every earlier frame has arrived when this resolves. */
function waitForBody(socket, expectedBody) {
  return socket.waitForFrame('message.updated', ({ body }) => body === expectedBody);
}

describe('subscribing', () => {
  it('fails with an unknown token', async () => {
    const socket = await openSocket(server, '/webchat/ws', { origin: SHOP_ORIGIN });

    socket.sendFrame({ type: 'subscribe', visitorToken: 'unknown' });

    expect(await socket.waitForClose()).toBe(socketCloseCodes.invalidAccessToken);
  });

  it('fails from another origin', async () => {
    const { visitor } = await createWebchatFixture(server);
    const socket = await openSocket(server, '/webchat/ws', { origin: 'https://other.example.com' });

    socket.sendFrame({ type: 'subscribe', visitorToken: visitor.visitorToken });

    await socket.waitForClose();
    expect(socket.frames).toEqual([]);
  });
});

describe('a visitor’s socket', () => {
  it('follows a conversation that starts after it has subscribed', async () => {
    const { visitor } = await createWebchatFixture(server);
    const socket = await visitor.subscribeSocket();

    const { body: message } = await visitor.sendText('Hello');

    expect(await waitForBody(socket, 'Hello')).toEqual(message);
  });

  it('receives a reply with the same fields as the history', async () => {
    const { visitor, socket, sendReply } = await createSubscribedConversation();

    await sendReply('On its way');

    expect(await waitForBody(socket, 'On its way')).toEqual((await visitor.listMessages())[0]);
  });

  it('receives an edit', async () => {
    const { agent, socket, sendReply } = await createSubscribedConversation();
    const { id } = await sendReply('Sunday');

    await agent.patch(`/messages/${id}`, { body: 'Monday' });

    expect(await waitForBody(socket, 'Monday')).toMatchObject({ id, isEdited: true });
  });

  it('receives the read position of staff', async () => {
    const { agent, conversation, socket } = await createSubscribedConversation();

    await agent.put(`/conversations/${conversation.id}/read-state`, { lastReadSequence: 1 });

    expect(await socket.waitForFrame('readState.updated')).toEqual({ staffReadSequence: 1 });
  });

  it('receives no note, tag, custom field or staff email', async () => {
    const { admin, agent, conversation, socket, sendReply } = await createSubscribedConversation();
    const { body: tag } = await admin.post('/admin/tags', { label: 'private-tag', color: 'blue' });
    const { body: field } = await admin.post('/admin/custom-fields', { key: 'risk', label: 'Risk', type: 'text' });
    const contactChanges = { addTagIds: [tag.id], customValues: { [field.id]: 'private-value' } };
    const { body: contact } = await agent.patch(`/contacts/${conversation.contact.id}`, contactChanges);
    await admin.patch(`/conversations/${conversation.id}`, { assigneeId: agent.userId });
    const note = await sendReply('private-note', { kind: 'note' });

    await sendReply('On its way');

    await waitForBody(socket, 'On its way');
    const privateValues = [note.body, tag.label, ...contact.tagIds, 'private-value', agent.email, agent.userId];
    expect(privateValues).toHaveLength(6);
    expect(privateValues.filter((value) => JSON.stringify(socket.frames).includes(value))).toEqual([]);
  });

  it('receives nothing from another visitor’s conversation', async () => {
    const { channel, sendReply } = await createWebchatConversation(server);
    const otherVisitor = await createTestVisitor(server, channel);
    const socket = await otherVisitor.subscribeSocket();
    await sendReply('On its way');

    await otherVisitor.sendText('Hello');

    await waitForBody(socket, 'Hello');
    expect(socket.getPayloads('message.updated')).toHaveLength(1);
  });

  it('is restarted when the contact is deleted', async () => {
    const { admin, conversation, socket } = await createSubscribedConversation();

    await admin.delete(`/contacts/${conversation.contact.id}`);

    expect(await socket.waitForClose()).toBe(socketCloseCodes.serviceRestart);
  });

  it.each(['delivered', 'read'])('marks a reply as %s', async (status) => {
    const { agent, conversation, socket, sendReply } = await createSubscribedConversation();
    const { sequence } = await sendReply('On its way');

    socket.sendFrame({ type: 'receipt', status, sequence });

    await expect
      .poll(async () => (await agent.get(`/conversations/${conversation.id}`)).body.lastMessage.status)
      .toBe(status);
  });
});

describe('typing', () => {
  it.each([
    [['typing'], [true]],
    [['viewing', 'typing_note'], []],
    [
      ['typing', 'typing_note'],
      [true, false],
    ],
  ])('shows the staff activities %j to the visitor as %j', async (activities, expectedValues) => {
    const { agent, conversation, socket, sendReply } = await createSubscribedConversation();
    const agentSocket = await subscribeSocket(server, agent);

    for (const activity of activities) {
      agentSocket.sendFrame({ type: 'presence', conversationId: conversation.id, activity });
    }

    agentSocket.sendFrame({ type: 'ping' });
    await agentSocket.waitForFrame('pong');
    await sendReply('On its way');
    await waitForBody(socket, 'On its way');
    expect(socket.getPayloads('typing.updated').map(({ isTyping }) => isTyping)).toEqual(expectedValues);
  });

  it('of the visitor reaches staff', async () => {
    const { agent, conversation, socket } = await createSubscribedConversation();
    const agentSocket = await subscribeSocket(server, agent);

    socket.sendFrame({ type: 'typing', isTyping: true });

    const expectedPresence = { conversationId: conversation.id, userId: null, activity: 'typing' };
    expect(await agentSocket.waitForFrame('presence.updated')).toEqual(expectedPresence);
  });
});
