import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace } from '../../../test/test-workspace';
import { createWorkspace } from '../workspaces/create-workspace';
import { authenticateMember } from './authentication';

const server = await setUpTestServer();

/** Calls in one event loop iteration share a query. */
function authenticateConcurrently(credentials) {
  return Promise.allSettled(
    credentials.map(({ accessToken, workspaceId }) => authenticateMember(server.context, accessToken, workspaceId)),
  );
}

describe('concurrent token checks', () => {
  it('give each token its own member', async () => {
    const { admin, agent } = await createTestWorkspace(server);

    expect(await authenticateConcurrently([admin, agent])).toMatchObject([
      { value: { userId: admin.userId, role: 'admin' } },
      { value: { userId: agent.userId, role: 'agent' } },
    ]);
  });

  it('give one token its role in each workspace', async () => {
    const { agent } = await createTestWorkspace(server);
    const workspaceId = await createWorkspace(server.database, { name: 'Palm Cafe', country: 'AE' }, agent.userId);

    const results = await authenticateConcurrently([agent, { ...agent, workspaceId }]);

    expect(results).toMatchObject([{ value: { role: 'agent' } }, { value: { role: 'admin' } }]);
  });

  it('refuse an unknown token beside a valid one', async () => {
    const { admin } = await createTestWorkspace(server);

    const results = await authenticateConcurrently([admin, { ...admin, accessToken: 'unknown' }]);

    expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'invalid_access_token' } }]);
  });

  it('refuse a token for the workspace of another token', async () => {
    const { admin, workspaceId } = await createTestWorkspace(server);
    const { admin: otherAdmin } = await createTestWorkspace(server);

    const results = await authenticateConcurrently([admin, { ...otherAdmin, workspaceId }]);

    expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'workspace_not_found' } }]);
  });
});
