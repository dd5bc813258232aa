import { describe, expect, it } from 'vitest';
import { setUpMessagingServer } from '../../../test/messaging-server';

const { createThread } = await setUpMessagingServer();

describe('needsReplySince', () => {
  it.each([
    ['an agent reads the conversation', ({ agent, path }) => agent.put(`${path}/read-state`, { lastReadSequence: 1 })],
    ['the customer writes again', ({ customer }) => customer.sendText('Anyone there?')],
    ['an agent adds a private note', ({ postMessage }) => postMessage({ kind: 'note' })],
    [
      'a reply fails',
      ({ account, deliverMessage }) => {
        account.failNextSend();
        return deliverMessage();
      },
    ],
    [
      'archiving is undone',
      async ({ agent, path }) => {
        await agent.patch(path, { status: 'archived' });
        await agent.patch(path, { status: 'open' });
      },
    ],
  ])('is the time of the first unanswered message after %s', async (_title, applyChange) => {
    const thread = await createThread();
    const [firstMessage] = await thread.getMessages();

    await applyChange(thread);

    expect(await thread.getConversation()).toMatchObject({ needsReplySince: firstMessage.createdAt });
  });

  it.each([
    ['a reply', ({ deliverMessage }) => deliverMessage()],
    ['resolving', ({ agent, path }) => agent.patch(path, { status: 'resolved' })],
  ])('is cleared by %s', async (_title, applyChange) => {
    const thread = await createThread();

    await applyChange(thread);

    expect(await thread.getConversation()).toMatchObject({ needsReplySince: null });
  });

  it('stays cleared when a second reply fails', async () => {
    const { account, deliverMessage, getConversation } = await createThread();
    await deliverMessage();
    account.failNextSend();

    await deliverMessage();

    expect(await getConversation()).toMatchObject({ needsReplySince: null });
  });
});
