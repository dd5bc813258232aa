import { subDays } from 'date-fns/subDays';
import { describe, expect, it } from 'vitest';
import { createTestChannel } from '../../../test/channel-fixtures';
import { insertTestConversations } from '../../../test/conversation-fixtures';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace } from '../../../test/test-workspace';
import { FREQUENT_MATCH_COUNT } from './search-conversations';

const server = await setUpTestServer();

/** The frequent matches are the administrator's. One older match and one newer mismatch are unassigned. */
async function createWorkspaceWithFrequentName() {
  const { workspaceId, admin, agent } = await createTestWorkspace(server, { agentVisibility: 'own_and_unassigned' });
  const channel = await createTestChannel(server, workspaceId);
  const insertConversations = (count, ageDays, columns) =>
    insertTestConversations(server, channel, count, { lastMessageAt: subDays(new Date(), ageDays), ...columns });

  const [unassignedId] = await insertConversations(1, 3, { name: 'Omar Saleh' });
  const assignedIds = await insertConversations(FREQUENT_MATCH_COUNT, 2, {
    name: 'Omar Khan',
    assigneeId: admin.userId,
  });
  await insertConversations(1, 1, { name: 'Layla Hassan' });
  return { admin, agent, unassignedId, newestMatchIds: assignedIds.toSorted().toReversed() };
}

const listIds = (response) => response.body.items.map(({ id }) => id);

describe('a search for frequent text', () => {
  it('lists the newest matches', async () => {
    const { admin, newestMatchIds } = await createWorkspaceWithFrequentName();

    expect(listIds(await admin.get('/conversations?search=omar&limit=3'))).toEqual(newestMatchIds.slice(0, 3));
  });

  it('continues after the cursor', async () => {
    const { admin, newestMatchIds } = await createWorkspaceWithFrequentName();
    const { nextCursor } = (await admin.get('/conversations?search=omar&limit=3')).body;

    const response = await admin.get(`/conversations?search=omar&limit=3&cursor=${nextCursor}`);

    expect(listIds(response)).toEqual(newestMatchIds.slice(3, 6));
  });

  it('lists only the matches that the agent can see', async () => {
    const { agent, unassignedId } = await createWorkspaceWithFrequentName();

    expect(listIds(await agent.get('/conversations?search=omar'))).toEqual([unassignedId]);
  });
});
