import { describe, expect, it } from 'vitest';
import { NEW_PASSWORD, signIn } from '../../../test/account-fixtures';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace, TEST_PASSWORD } from '../../../test/test-workspace';

const server = await setUpTestServer();

describe('PUT /me/password', () => {
  const request = { currentPassword: TEST_PASSWORD, password: NEW_PASSWORD };

  it('sets the new password', async () => {
    const { agent } = await createTestWorkspace(server);

    await agent.put('/me/password', request);

    expect((await signIn(server, agent.email, NEW_PASSWORD)).status).toBe(200);
  });

  it('refuses a wrong current password', async () => {
    const { agent } = await createTestWorkspace(server);

    const response = await agent.put('/me/password', { ...request, currentPassword: 'wrong-password' });

    expect(response).toMatchObject({ status: 403, body: { error: { code: 'wrong_password' } } });
  });

  it('keeps the requesting session', async () => {
    const { agent } = await createTestWorkspace(server);

    await agent.put('/me/password', request);

    expect((await agent.get('/me')).status).toBe(200);
  });

  it('revokes the other sessions', async () => {
    const { agent } = await createTestWorkspace(server);
    const { refreshToken } = (await signIn(server, agent.email)).body;

    await agent.put('/me/password', request);

    expect((await server.anonymous.post('/auth/refresh', { refreshToken })).status).toBe(401);
  });
});
