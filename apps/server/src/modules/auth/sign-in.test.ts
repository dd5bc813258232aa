import bcrypt from 'bcrypt';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createUserClient, findTablesContaining, generateEmail, signIn } from '../../../test/account-fixtures';
import { createApiClient } from '../../../test/api-client';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace, TEST_PASSWORD } from '../../../test/test-workspace';
import { hashPassword } from './passwords';
import { getClientNetwork } from './rate-limits';

const server = await setUpTestServer();

afterEach(async () => {
  vi.restoreAllMocks();
  await server.database.deleteFrom('rateLimitCounters').execute();
});

function failSignIns(email, attemptCount) {
  return Promise.all(Array.from({ length: attemptCount }, () => signIn(server, email, 'wrong-password')));
}

describe('POST /auth/sign-in', () => {
  it('returns an access token for the user', async () => {
    const { agent } = await createTestWorkspace(server);

    const { body: session } = await signIn(server, agent.email);

    const response = await createUserClient(server, session.accessToken).get('/me');
    expect(response.body.id).toBe(agent.userId);
  });

  it('normalizes the email', async () => {
    const { agent } = await createTestWorkspace(server);

    const response = await signIn(server, ` ${agent.email.toUpperCase()}\u200f`);

    expect(response.status).toBe(200);
  });

  it.each(['accessToken', 'refreshToken'])('does not store the %s', async (tokenName) => {
    const { agent } = await createTestWorkspace(server);

    const { body: session } = await signIn(server, agent.email);

    expect(await findTablesContaining(server, session[tokenName])).toEqual([]);
  });

  it('responds to an unknown email exactly as to a wrong password', async () => {
    const { agent } = await createTestWorkspace(server);
    const wrongPasswordResponse = await signIn(server, agent.email, 'wrong-password');

    const unknownEmailResponse = await signIn(server, generateEmail());

    expect(unknownEmailResponse).toMatchObject({ status: 401, body: wrongPasswordResponse.body });
  });

  it('runs bcrypt at the cost of a real password for an unknown email', async () => {
    const compare = vi.spyOn(bcrypt, 'compare');

    await signIn(server, generateEmail());

    const [, comparedHash] = compare.mock.lastCall;
    expect(bcrypt.getRounds(comparedHash)).toBe(bcrypt.getRounds(await hashPassword(TEST_PASSWORD)));
  });

  it('refuses a password that only starts with a 72-byte password', async () => {
    const { admin } = await createTestWorkspace(server);
    const account = { email: generateEmail(), displayName: 'Noor', role: 'agent', password: 'س'.repeat(36) };
    await admin.post('/admin/users', account);

    const response = await signIn(server, account.email, `${account.password}x`);

    expect(response.status).toBe(401);
  });

  it('refuses an account that is deleted while bcrypt runs', async () => {
    const { agent } = await createTestWorkspace(server);
    vi.spyOn(bcrypt, 'compare').mockImplementation(async () => {
      await agent.delete('/me');
      return true;
    });

    const response = await signIn(server, agent.email);

    expect(response.status).toBe(401);
  });
});

describe('sign-in limits', () => {
  it('check only 10 of 30 parallel attempts', async () => {
    const { agent } = await createTestWorkspace(server);

    const responses = await failSignIns(agent.email, 30);

    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), ...Array(20).fill(429)]);
  });

  it('refuse the correct password after 10 failures', async () => {
    const { agent } = await createTestWorkspace(server);
    await failSignIns(agent.email, 10);

    const response = await signIn(server, agent.email);

    expect(response.body.error).toMatchObject({ code: 'rate_limited', details: { retryAfterSec: expect.any(Number) } });
  });

  it('apply to an unknown email', async () => {
    const email = generateEmail();
    await failSignIns(email, 10);

    const response = await signIn(server, email);

    expect(response.status).toBe(429);
  });

  it('end after 15 minutes', async () => {
    const { agent } = await createTestWorkspace(server);
    await failSignIns(agent.email, 10);
    server.clock.offsetMs = 15 * 60_000;

    const response = await signIn(server, agent.email);

    expect(response.status).toBe(200);
  });

  it('do not count a successful sign-in', async () => {
    const { agent } = await createTestWorkspace(server);
    await failSignIns(agent.email, 9);
    await signIn(server, agent.email);

    const response = await signIn(server, agent.email);

    expect(response.status).toBe(200);
  });

  it('refuse an address after 100 failures, whatever X-Forwarded-For claims', async () => {
    const workspaces = await Promise.all(Array.from({ length: 10 }, () => createTestWorkspace(server)));
    for (const { agent } of workspaces) {
      await failSignIns(agent.email, 10);
    }
    const client = createApiClient(server.url, { 'X-Forwarded-For': '203.0.113.7' });

    const response = await client.post('/auth/sign-in', { email: workspaces[0].admin.email, password: TEST_PASSWORD });

    expect(response.status).toBe(429);
  });

  it.each([
    ['203.0.113.7', '203.0.113.7'],
    ['::ffff:203.0.113.7', '203.0.113.7'],
    ['2001:db8:1:2::1', '2001:db8:1:2::'],
    ['2001:db8:1:2:ffff::9', '2001:db8:1:2::'],
  ])('count %s as %s', (clientAddress, expectedNetwork) => {
    expect(getClientNetwork(clientAddress)).toBe(expectedNetwork);
  });
});
