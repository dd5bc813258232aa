import { describe, expect, it } from 'vitest';
import { createErrorResponse, setUpMessagingServer } from '../../../../test/messaging-server';
import { createTestMember } from '../../../../test/test-workspace';

const { server, createInbox, createThread, recordPushes } = await setUpMessagingServer();

describe('assignment', () => {
  it.each([
    ['agent', 'nobody', 'agent', 200],
    ['agent', 'nobody', 'colleague', 200],
    ['agent', 'agent', 'colleague', 200],
    ['agent', 'agent', 'nobody', 200],
    ['agent', 'colleague', 'agent', 409],
    ['agent', 'colleague', 'nobody', 409],
    ['admin', 'colleague', 'agent', 200],
  ])('by the %s from %s to %s gives status %i', async (actor, previousAssignee, nextAssignee, expectedStatus) => {
    const thread = await createThread();
    await thread.admin.patch(thread.path, { assigneeId: thread[previousAssignee]?.userId ?? null });

    const response = await thread[actor].patch(thread.path, { assigneeId: thread[nextAssignee]?.userId ?? null });

    expect(response.status).toBe(expectedStatus);
  });

  it('refuses a member of another workspace', async () => {
    const { agent, path } = await createThread();
    const otherInbox = await createInbox();

    const response = await agent.patch(path, { assigneeId: otherInbox.agent.userId });

    expect(response).toMatchObject(createErrorResponse(400, 'assignee_not_member'));
  });

  it('notifies the new assignee', async () => {
    const { agent, colleague, path } = await createThread();
    const getPushTypes = await recordPushes(colleague);

    await agent.patch(path, { assigneeId: colleague.userId });

    expect(await getPushTypes()).toEqual(['assigned']);
  });

  it('stores a handover note', async () => {
    const { agent, colleague, path, getMessages } = await createThread();

    await agent.patch(path, { assigneeId: colleague.userId, handoverNote: 'Asked for a refund' });

    expect((await getMessages()).at(-1)).toMatchObject({ kind: 'note', body: 'Asked for a refund' });
  });

  it('succeeds for a restricted agent who thereby loses access', async () => {
    const { agent, colleague, path } = await createThread({ agentVisibility: 'own_and_unassigned' });

    const response = await agent.patch(path, { assigneeId: colleague.userId });

    expect(response.body.assigneeId).toBe(colleague.userId);
  });
});

describe('12 parallel claims', () => {
  async function claimInParallel({ workspaceId, path }) {
    const agents = await Promise.all(Array.from({ length: 12 }, () => createTestMember(server, workspaceId)));
    return Promise.all(agents.map((agent) => agent.patch(path, { assigneeId: agent.userId })));
  }

  it('tell all but one agent that the conversation was taken', async () => {
    const responses = await claimInParallel(await createThread());

    const errorCodes = responses.flatMap(({ body }) => body.error?.code ?? []);
    expect(errorCodes).toEqual(Array(11).fill('assignment_conflict'));
  });

  it('store one system message', async () => {
    const thread = await createThread();

    await claimInParallel(thread);

    expect(await thread.getSystemEvents()).toMatchObject([{ type: 'assignee_changed' }]);
  });
});
