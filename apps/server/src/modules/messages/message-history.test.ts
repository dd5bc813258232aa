import { describe, expect, it } from 'vitest';
import { createErrorResponse, setUpMessagingServer } from '../../../test/messaging-server';

const { createThread } = await setUpMessagingServer();

async function createThreadWithTexts(texts) {
  const thread = await createThread();
  for (const text of texts) {
    await thread.customer.sendText(text);
  }
  return thread;
}

describe('GET /conversations/:id/messages', () => {
  it('returns the newest messages first', async () => {
    const { agent, path } = await createThreadWithTexts(['Second', 'Third']);

    const response = await agent.get(`${path}/messages?limit=2`);

    expect(response.body.items).toMatchObject([{ body: 'Third' }, { body: 'Second' }]);
  });

  it.each(['before', 'cursor'])('continues at %s, unaffected by a new message', async (parameterName) => {
    const { agent, customer, path } = await createThreadWithTexts(['Second', 'Third']);
    const { body: firstPage } = await agent.get(`${path}/messages?limit=2`);
    await customer.sendText('Fourth');

    const response = await agent.get(`${path}/messages?limit=2&${parameterName}=${firstPage.nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ body: 'Hello' }], nextCursor: null });
  });

  it.each(['abc', '-1', '99999999999', ''])('refuses before=%j', async (before) => {
    const { agent, path } = await createThread();

    const response = await agent.get(`${path}/messages?before=${before}`);

    expect(response).toMatchObject(createErrorResponse(400, 'invalid_cursor'));
  });
});

describe('GET /messages', () => {
  it.each([
    ['الفاتوره', ['أين الفاتورة؟']],
    ['1042', ['طلب ١٠٤٢']],
    ['REFUND', ['50% refund']],
    ['%', ['50% refund']],
    ['_', []],
    ['َ', []],
  ])('finds %j in %j', async (search, expectedBodies) => {
    const { agent } = await createThreadWithTexts(['أين الفاتورة؟', 'طلب ١٠٤٢', '50% refund']);

    const response = await agent.get(`/messages?search=${encodeURIComponent(search)}`);

    expect(response.body.items.map(({ message }) => message.body)).toEqual(expectedBodies);
  });

  it('returns the conversation of each match', async () => {
    const { agent, conversationId } = await createThread();

    const response = await agent.get('/messages?search=hello');

    expect(response.body.items).toMatchObject([{ conversation: { id: conversationId }, message: { sequence: 1 } }]);
  });

  it('continues with older matches after the cursor', async () => {
    const { agent } = await createThreadWithTexts(['Order 1', 'Order 2', 'Order 3']);
    const { body: firstPage } = await agent.get('/messages?search=order&limit=2');

    const response = await agent.get(`/messages?search=order&limit=2&cursor=${firstPage.nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ message: { body: 'Order 1' } }], nextCursor: null });
  });
});
