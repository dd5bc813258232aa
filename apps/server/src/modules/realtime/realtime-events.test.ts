import { describe, expect, it } from 'vitest';
import { setUpMessagingServer } from '../../../test/messaging-server';
import { subscribeSocket } from '../../../test/socket-client';

const { server, createInbox, createThread } = await setUpMessagingServer();
const restrictedVisibility = { agentVisibility: 'own_and_unassigned' };

describe('message events', () => {
  it('arrive in sequence order for parallel webhooks', async () => {
    const { agent, customer } = await createThread();
    const socket = await subscribeSocket(server, agent);

    await Promise.all(['a', 'b', 'c', 'd'].map((text) => customer.sendText(text)));

    await socket.flushEvents();
    expect(socket.getPayloads('message.new').map(({ sequence }) => sequence)).toEqual([2, 3, 4, 5]);
  });

  it('end with the state that a fetch returns', async () => {
    const { agent, deliverMessage, getMessage } = await createThread();
    const socket = await subscribeSocket(server, agent);

    const { id } = await deliverMessage();

    await socket.flushEvents();
    expect(socket.getPayloads('message.updated').at(-1)).toEqual(await getMessage(id));
  });

  it('do not reach another workspace', async () => {
    const { customer } = await createThread();
    const socket = await subscribeSocket(server, (await createInbox()).admin);

    await customer.sendText('Confidential');

    await socket.flushEvents();
    expect(JSON.stringify(socket.frames)).not.toContain('Confidential');
  });
});

describe('read state', () => {
  it.each([
    ['agent', 1],
    ['colleague', 2],
  ])('in a conversation event is that of the receiving %s', async (memberName, unreadCount) => {
    const thread = await createThread();
    await thread.agent.put(`${thread.path}/read-state`, { lastReadSequence: 1 });
    const socket = await subscribeSocket(server, thread[memberName]);

    await thread.customer.sendText('Second');

    expect(await socket.waitForFrame('conversation.updated')).toMatchObject({ lastPreview: 'Second', unreadCount });
  });

  it.each([
    ['agent', [{ lastReadSequence: 1, version: 1 }]],
    ['colleague', []],
  ])('of the agent gives the %s the events %j', async (memberName, expectedPayloads) => {
    const thread = await createThread();
    const socket = await subscribeSocket(server, thread[memberName]);

    await thread.agent.put(`${thread.path}/read-state`, { lastReadSequence: 1 });

    await socket.flushEvents();
    expect(socket.getPayloads('readState.updated')).toMatchObject(expectedPayloads);
  });
});

describe('with restricted visibility', () => {
  it('an agent gets a removal event when a colleague takes the conversation', async () => {
    const { agent, colleague, path, conversationId } = await createThread(restrictedVisibility);
    const socket = await subscribeSocket(server, agent);

    const { body } = await colleague.patch(path, { assigneeId: colleague.userId });

    expect(await socket.waitForFrame('conversation.removed')).toEqual({ id: conversationId, version: body.version });
  });

  it.each(['before', 'after'])(
    'that was set %s subscribing, an agent gets no content of a colleague',
    async (order) => {
      const { admin, agent, colleague, customer, path } = await createThread(
        order === 'before' ? restrictedVisibility : {},
      );
      const socket = await subscribeSocket(server, agent);
      await admin.patch('/admin/workspace', restrictedVisibility);
      await colleague.patch(path, { assigneeId: colleague.userId });

      await customer.sendText('Confidential');

      await socket.flushEvents();
      expect(JSON.stringify(socket.frames)).not.toContain('Confidential');
    },
  );
});

describe('presence', () => {
  async function sendTyping(member, conversationId) {
    const socket = await subscribeSocket(server, member);
    socket.sendFrame({ type: 'presence', conversationId, activity: 'typing' });
    // Frames are handled in order, so the pong follows the publication.
    socket.sendFrame({ type: 'ping' });
    await socket.waitForFrame('pong');
    return socket;
  }

  it('reaches a colleague', async () => {
    const { agent, colleague, conversationId } = await createThread();
    const socket = await subscribeSocket(server, colleague);

    await sendTyping(agent, conversationId);

    const expected = { conversationId, userId: agent.userId, activity: 'typing' };
    expect(await socket.waitForFrame('presence.updated')).toEqual(expected);
  });

  it('ends when the socket closes', async () => {
    const { agent, colleague, conversationId } = await createThread();
    const typingSocket = await sendTyping(agent, conversationId);
    const socket = await subscribeSocket(server, colleague);

    typingSocket.close();

    expect(await socket.waitForFrame('presence.updated')).toMatchObject({ activity: 'left' });
  });

  it.each([
    ['from', 'agent', 'colleague'],
    ['to', 'colleague', 'agent'],
  ])('is not forwarded %s an agent who cannot see the conversation', async (_direction, sender, receiver) => {
    const thread = await createThread(restrictedVisibility);
    await thread.colleague.patch(thread.path, { assigneeId: thread.colleague.userId });
    const socket = await subscribeSocket(server, thread[receiver]);

    await sendTyping(thread[sender], thread.conversationId);

    await socket.flushEvents();
    expect(socket.getPayloads('presence.updated')).toEqual([]);
  });
});
