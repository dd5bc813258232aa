import { describe, expect, it } from 'vitest';
import { setUpMessagingServer } from '../../../test/messaging-server';

const { createThread, createThreadWithTexts } = await setUpMessagingServer();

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
