import { describe, expect, it } from 'vitest';
import { createErrorResponse, setUpMessagingServer } from '../../../test/messaging-server';

const { createThread, createThreadWithTexts } = await setUpMessagingServer();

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

  it.each([
    { query: 'limit=1', sequences: [3], nextCursor: '3' },
    { query: 'limit=3', sequences: [3, 2, 1], nextCursor: null },
    { query: 'limit=1&before=3', sequences: [2], nextCursor: '2' },
    { query: 'limit=2&before=2147483647', sequences: [3, 2], nextCursor: '2' },
    { query: 'before=1', sequences: [], nextCursor: null },
    { query: 'before=0', sequences: [], nextCursor: null },
  ])('returns the sequences $sequences for $query', async ({ query, sequences, nextCursor }) => {
    const { agent, path } = await createThreadWithTexts(['Second', 'Third']);

    const response = await agent.get(`${path}/messages?${query}`);

    expect(response.body).toMatchObject({ items: sequences.map((sequence) => ({ sequence })), nextCursor });
  });

  it.each(['abc', '-1', '99999999999', ''])('refuses before=%j', async (before) => {
    const { agent, path } = await createThread();

    const response = await agent.get(`${path}/messages?before=${before}`);

    expect(response).toMatchObject(createErrorResponse(400, 'invalid_cursor'));
  });
});
