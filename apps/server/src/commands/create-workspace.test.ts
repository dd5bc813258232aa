import { execaNode } from 'execa';
import { describe, expect, it } from 'vitest';
import { createUserClient, generateEmail, NEW_PASSWORD, signIn } from '../../test/account-fixtures';
import { setUpTestServer } from '../../test/test-server';
import { createTestWorkspace, TEST_PASSWORD } from '../../test/test-workspace';

const server = await setUpTestServer();

function runCreateWorkspace({ email = generateEmail(), country = 'ae', password = NEW_PASSWORD }) {
  const options = ['--name', 'Palm Cafe', '--country', country, '--admin-email', email, '--admin-name', 'Noor'];
  return execaNode('src/cli.ts', ['create-workspace', ...options], {
    nodeOptions: ['--import', 'tsx'],
    env: { DATABASE_URL: server.context.configuration.DATABASE_URL, ADMIN_PASSWORD: password },
    reject: false,
  });
}

describe('create-workspace', () => {
  it('creates a workspace with an administrator who can sign in', async () => {
    const email = generateEmail();

    await runCreateWorkspace({ email });

    const { body: session } = await signIn(server, email, NEW_PASSWORD);
    const response = await createUserClient(server, session.accessToken).get('/workspaces');
    expect(response.body.items).toMatchObject([{ name: 'Palm Cafe', country: 'AE', role: 'admin' }]);
  });

  it.each([
    ['adds the workspace to an existing account, given its password', TEST_PASSWORD, 2],
    ['refuses an existing account, given a wrong password', 'wrong-password', 1],
  ])('%s', async (_description, password, expectedCount) => {
    const { agent } = await createTestWorkspace(server);

    await runCreateWorkspace({ email: agent.email, password });

    expect((await agent.get('/workspaces')).body.items).toHaveLength(expectedCount);
  });

  it.each([
    [{ country: 'Saudi' }, /^Invalid options\. --country: .+$/],
    [{ email: 'noor' }, /^Invalid options\. --admin-email: .+$/],
    [{ password: 'short' }, /^The password needs at least 8 characters.+$/],
  ])('refuses %o in one line', async (options, expectedMessage) => {
    expect(await runCreateWorkspace(options)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(expectedMessage),
    });
  });
});
