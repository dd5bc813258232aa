import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createErrorResponse, setUpMessagingServer } from '../../../test/messaging-server';

const { createInbox, createThread } = await setUpMessagingServer();

async function createColleagueThread(agentVisibility) {
  const thread = await createThread({ agentVisibility });
  const message = await thread.deliverMessage({}, thread.colleague);
  return { ...thread, messageId: message.id };
}

describe.each(['a restricted agent', 'a member of another workspace'])('%s', (viewerType) => {
  let thread;
  let viewer;

  beforeEach(async () => {
    thread = await createColleagueThread('own_and_unassigned');
    viewer = viewerType === 'a restricted agent' ? thread.agent : (await createInbox()).admin;
  });

  it.each([
    ['read the conversation', () => viewer.get(thread.path)],
    ['read its history', () => viewer.get(`${thread.path}/messages`)],
    ['change it', () => viewer.patch(thread.path, { tracked: true })],
    ['mark it as read', () => viewer.put(`${thread.path}/read-state`, { lastReadSequence: 1 })],
    ['send to it', () => thread.postMessage({}, viewer)],
    ['edit its message', () => viewer.patch(`/messages/${thread.messageId}`, { body: 'Changed' })],
    ['resend its message', () => viewer.post(`/messages/${thread.messageId}/resend`)],
    ['start a flow in it', () => viewer.post(`${thread.path}/flow-run`, { flowId: randomUUID() })],
    ['stop its flow', () => viewer.delete(`${thread.path}/flow-run`)],
    [
      'open it by contact',
      () => viewer.post('/conversations', { contactId: thread.contactId, channelId: thread.channel.id }),
    ],
  ])('cannot %s', async (_action, sendRequest) => {
    expect(await sendRequest()).toMatchObject(createErrorResponse(404, 'not_found'));
  });

  it.each(['/conversations', '/conversations?search=layla', '/messages?search=hello'])(
    'gets no row from %s',
    async (path) => {
      const response = await viewer.get(path);

      expect(response.body.items).toEqual([]);
    },
  );

  it('gets no row by filtering on its assignee', async () => {
    const response = await viewer.get(`/conversations?assignee=${thread.colleague.userId}`);

    expect(response.body.items).toEqual([]);
  });

  it('has no unread count for the conversation', async () => {
    const response = await viewer.get('/workspaces');

    expect(response.body.items).toMatchObject([{ unreadCount: 0 }]);
  });
});

describe('a conversation of a colleague', () => {
  it.each([
    ['agent', 'all'],
    ['admin', 'own_and_unassigned'],
  ])('is visible to an %s with agentVisibility=%s', async (role, agentVisibility) => {
    const thread = await createColleagueThread(agentVisibility);

    const response = await thread[role].get('/conversations');

    expect(response.body.items).toMatchObject([{ id: thread.conversationId }]);
  });
});
