import { describe, expect, it } from 'vitest';
import { createErrorResponse, MINUTE_MS, setUpMessagingServer } from '../../../../test/messaging-server';
import { subscribeSocket } from '../../../../test/socket-client';

const { server, createThread } = await setUpMessagingServer();

async function createThreadWithReply(type = 'telegram') {
  const thread = await createThread({ type });
  const { id: messageId } = await thread.deliverMessage({ body: 'It costs 50' });
  const editReply = (member = thread.agent) => member.patch(`/messages/${messageId}`, { body: 'It costs 40' });
  return { ...thread, messageId, editReply };
}

describe('PATCH /messages/:id', () => {
  it('marks the message as edited', async () => {
    const { editReply } = await createThreadWithReply();

    const response = await editReply();

    expect(response.body).toMatchObject({ body: 'It costs 40', editedAt: expect.any(String) });
  });

  it('changes the text that the customer sees', async () => {
    const { editReply, customer } = await createThreadWithReply();

    await editReply();

    expect(customer.receivedTexts).toEqual(['It costs 40']);
  });

  it('updates the preview', async () => {
    const { editReply, getConversation } = await createThreadWithReply();

    await editReply();

    expect(await getConversation()).toMatchObject({ lastPreview: 'It costs 40' });
  });

  it('makes the new text searchable', async () => {
    const { editReply, agent, messageId } = await createThreadWithReply();

    await editReply();

    const response = await agent.get('/messages?search=costs+40');
    expect(response.body.items).toMatchObject([{ message: { id: messageId } }]);
  });

  it('publishes the messages that quote it', async () => {
    const { editReply, deliverMessage, agent, messageId } = await createThreadWithReply();
    const quotingMessage = await deliverMessage({ replyToId: messageId });
    const socket = await subscribeSocket(server, agent);

    await editReply();

    const payload = await socket.waitForFrame('message.updated', ({ id }) => id === quotingMessage.id);
    expect(payload.replyTo.body).toBe('It costs 40');
  });

  it('keeps the stored text when the provider refuses the edit', async () => {
    const { editReply, account, getMessage, messageId } = await createThreadWithReply();
    account.isTokenRevoked = true;

    await editReply();

    expect(await getMessage(messageId)).toMatchObject({ body: 'It costs 50', editedAt: null });
  });

  it.each([
    ['on WhatsApp', { type: 'whatsapp', editor: 'agent', elapsedMs: 0 }],
    ['by a colleague', { type: 'telegram', editor: 'colleague', elapsedMs: 0 }],
    ['after 15 minutes', { type: 'telegram', editor: 'agent', elapsedMs: 15 * MINUTE_MS }],
  ])('refuses an edit %s', async (_title, { type, editor, elapsedMs }) => {
    const thread = await createThreadWithReply(type);
    await server.advanceClock(elapsedMs);

    const response = await thread.editReply(thread[editor]);

    expect(response).toMatchObject(createErrorResponse(409, 'message_not_editable'));
  });
});
