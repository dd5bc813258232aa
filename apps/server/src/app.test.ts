import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { getEmailedCode, NEW_PASSWORD, signIn } from '../test/account-fixtures';
import { createApiClient } from '../test/api-client';
import { createChannelRequest, createTestChannel } from '../test/channel-fixtures';
import { createTestConversation } from '../test/conversation-fixtures';
import { setUpTestServer } from '../test/test-server';
import { createTestWorkspace, TEST_PASSWORD } from '../test/test-workspace';
import { createLogger } from './logger';

const logLines = [];
const logger = createLogger('trace', { write: (line) => logLines.push(line) });
const server = await setUpTestServer({ dependencies: { logger } });

function findLoggedValues(values) {
  return values.filter((value) => logLines.some((line) => line.includes(value)));
}

async function sendText(body) {
  const { agent, workspaceId } = await createTestWorkspace(server);
  const channel = await createTestChannel(server, workspaceId, { type: 'webchat' });
  const { id: conversationId } = await createTestConversation(server, channel);
  const response = await agent.post('/messages', { conversationId, clientId: randomUUID(), kind: 'text', body });
  await server.waitForJobs();
  return response;
}

/** PostgreSQL's error for a violated check constraint quotes the whole row. */
async function failMessageInserts() {
  await sql`alter table messages add constraint injected_failure check (sender_type <> 'user') not valid`.execute(
    server.database,
  );
  onTestFinished(() => sql`alter table messages drop constraint injected_failure`.execute(server.database));
}

describe('the log', () => {
  it('records the route pattern of a request', async () => {
    await server.anonymous.get(`/conversations/${randomUUID()}`);

    expect(findLoggedValues(['/conversations/:id'])).toHaveLength(1);
  });

  it('holds no password, token or reset code', async () => {
    const { agent } = await createTestWorkspace(server);
    const { email } = agent;
    const { accessToken, refreshToken } = (await signIn(server, email)).body;
    await agent.post('/auth/refresh', { refreshToken });
    await agent.post('/auth/reset', { email });
    await server.waitForJobs();
    const code = getEmailedCode(server, email);

    await agent.post('/auth/reset/confirm', { email, code, password: NEW_PASSWORD });

    expect(findLoggedValues([TEST_PASSWORD, NEW_PASSWORD, agent.accessToken, accessToken, refreshToken, code])).toEqual(
      [],
    );
  });

  it('holds no channel credentials', async () => {
    const { admin } = await createTestWorkspace(server);
    const request = createChannelRequest({ type: 'messenger' });

    await admin.post('/admin/channels', request);

    expect(findLoggedValues(Object.values(request.credentials))).toEqual([]);
  });

  it('holds no search text', async () => {
    const { agent } = await createTestWorkspace(server);

    await agent.get('/conversations?search=private-query');

    expect(findLoggedValues(['private-query'])).toEqual([]);
  });

  it('holds no message text', async () => {
    await sendText('private-reply');

    expect(findLoggedValues(['private-reply'])).toEqual([]);
  });

  it('records a database error without the row’s values', async () => {
    await failMessageInserts();

    await sendText('private-row');

    expect(findLoggedValues(['injected_failure', 'private-row'])).toEqual(['injected_failure']);
  });
});

describe('a request without a body', () => {
  it('may declare a JSON content type', async () => {
    const { agent } = await createTestWorkspace(server);
    const client = createApiClient(server.url, { ...agent.headers, 'Content-Type': 'application/json' });

    expect((await client.delete('/me')).status).toBe(204);
  });
});

describe('an error response', () => {
  it('hides the cause of an unexpected failure', async () => {
    await failMessageInserts();

    const response = await sendText('Hello');

    expect(response.body.error).toEqual({ code: 'internal_error', message: expect.not.stringContaining('constraint') });
  });

  it.each([
    ['invalid_request', '/auth/sign-in', { email: 'noor' }],
    ['not_found', '/unknown', {}],
  ])('has the code %s for POST %s', async (expectedCode, path, body) => {
    expect((await server.anonymous.post(path, body)).body.error.code).toBe(expectedCode);
  });
});

describe('the OpenAPI document', () => {
  it('derives a request body from its schema', async () => {
    const { body: document } = await server.anonymous.get('/documentation/json');

    const { schema } = document.paths['/auth/sign-in'].post.requestBody.content['application/json'];
    expect(schema.required).toEqual(['email', 'password']);
  });

  it.each([
    ['/health', []],
    ['/me', [{ accessToken: [] }]],
    ['/members', [{ accessToken: [], workspaceId: [] }]],
  ])('states the credentials for GET %s', async (path, expectedSecurity) => {
    const { body: document } = await server.anonymous.get('/documentation/json');

    expect(document.paths[path].get.security).toEqual(expectedSecurity);
  });
});

describe('GET /metrics', () => {
  it('does not exist without METRICS_TOKEN', async () => {
    expect((await server.anonymous.get('/metrics')).status).toBe(404);
  });
});

describe('an API response', () => {
  it('forbids caching', async () => {
    const { agent } = await createTestWorkspace(server);

    const response = await agent.get('/conversations');

    expect(response.headers.get('Cache-Control')).toBe('no-store');
  });

  it.each(['/health', '/conversations', '/unknown'])('forbids content type sniffing for %s', async (path) => {
    const response = await server.anonymous.get(path);

    expect(response.headers.get('X-Content-Type-Options')).toBe('nosniff');
  });

  it('omits the fields that its schema does not declare', async () => {
    const { agent } = await createTestWorkspace(server);

    const response = await agent.get('/workspaces');

    expect(response.body.items[0]).not.toHaveProperty('userId');
  });
});
