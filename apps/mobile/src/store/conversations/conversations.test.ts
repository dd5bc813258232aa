import { http, HttpResponse } from 'msw';
import { createDeferred } from '../../../test/deferred';
import { createWorkspace, getTimeInMinutes, OTHER_WORKSPACE_ID, WORKSPACE_ID } from '../../../test/factories';
import { createErrorResponse, SERVER_URL, setUpFakeApi } from '../../../test/fake-api';
import { startSignedInStore, waitUntil } from '../../../test/test-store';
import { toRequestError } from '../../api/api-error';
import { refreshWorkspaces } from '../workspaces/workspace-thunks';
import { selectCurrentWorkspace, workspaceSelected } from '../workspaces/workspaces-slice';
import {
  selectConversation,
  selectIsConversationRemoved,
  selectWorkspaceConversations,
} from './conversation-selectors';
import { fetchConversation, markConversationRead, updateConversation } from './conversation-thunks';
import { inboxFiltersChanged, selectInboxFilters } from './inbox-filters-slice';
import { loadNextInboxPage, refreshInbox } from './inbox-thunks';

const fakeApi = setUpFakeApi();

async function startWithConversation(overrides?) {
  const conversation = fakeApi.addConversation(overrides);
  const app = await startSignedInStore(fakeApi);
  return { app, conversation, id: conversation.id, getCached: () => app.select(selectConversation, conversation.id) };
}

describe('versions', () => {
  it('ignores an older version of a conversation', async () => {
    const { conversation, id, getCached } = await startWithConversation();
    fakeApi.updateConversation(id, { status: 'resolved' });

    fakeApi.publish({ type: 'conversation.updated', payload: conversation });

    expect(getCached().status).toBe('resolved');
  });

  it('counts unread messages from the newest read state when a newer conversation carries an older one', async () => {
    const { conversation, id, getCached } = await startWithConversation({ unreadCount: 2 });
    fakeApi.updateReadState(id, { lastReadSequence: 0 });

    fakeApi.publish({
      type: 'conversation.updated',
      payload: { ...conversation, version: 2, inboundCount: 3, unreadCount: 3 },
    });

    expect(getCached().unreadCount).toBe(1);
  });

  it('does not let a stale response restore a removed conversation', async () => {
    const { app, conversation, id } = await startWithConversation();
    fakeApi.use(http.get(`${SERVER_URL}/conversations/:id`, () => HttpResponse.json(conversation)));
    const request = app.dispatch(fetchConversation(id));

    fakeApi.removeConversation(id);
    await request;

    expect(app.select(selectIsConversationRemoved, id)).toBe(true);
  });
});

describe('optimistic changes', () => {
  it('apply before the server responds', async () => {
    const { app, id, getCached } = await startWithConversation();

    const request = app.dispatch(updateConversation(id, { tracked: true }));

    expect(getCached().tracked).toBe(true);
    await request;
  });

  it('roll back to the newest server state when refused', async () => {
    const { app, id, getCached } = await startWithConversation();
    fakeApi.use(http.patch(`${SERVER_URL}/conversations/:id`, () => createErrorResponse(409, 'assignment_conflict')));
    const request = app.dispatch(updateConversation(id, { tracked: true })).catch(toRequestError);

    fakeApi.updateConversation(id, { status: 'pending' });
    await request;

    expect(getCached()).toMatchObject({ tracked: false, status: 'pending' });
  });

  it('reach the server in order when the first request is slow', async () => {
    const { app, id } = await startWithConversation();
    const firstRequest = createDeferred();
    fakeApi.use(http.patch(`${SERVER_URL}/conversations/:id`, () => firstRequest.promise, { once: true }));

    const requests = ['archived', 'open'].map((status) => app.dispatch(updateConversation(id, { status })));
    await app.dispatch(fetchConversation(id));
    firstRequest.resolve();
    await Promise.all(requests);

    expect(fakeApi.getConversation(id).status).toBe('open');
  });
});

describe('unread counts', () => {
  it('leaves a message unread that the app had not received', async () => {
    const { app, id } = await startWithConversation();
    const receivedMessage = fakeApi.addMessage(id);
    fakeApi.getSocket().isStalled = true;
    fakeApi.addMessage(id);

    await app.dispatch(markConversationRead(id, receivedMessage.sequence));

    expect(fakeApi.getConversation(id).unreadCount).toBe(1);
  });

  it.each([
    ['a message in a read conversation', 0, (id) => fakeApi.addMessage(id), 1],
    ['a message in an unread conversation', 1, (id) => fakeApi.addMessage(id), 1],
    ['reading on another device', 1, (id) => fakeApi.updateReadState(id, { lastReadSequence: 0 }), 0],
    ['archiving', 1, (id) => fakeApi.updateConversation(id, { status: 'archived' }), 0],
    ['removal', 1, (id) => fakeApi.removeConversation(id), 0],
  ])('updates the workspace count at once after %s', async (_description, unreadCount, applyChange, expectedCount) => {
    const { app, id } = await startWithConversation({ unreadCount });

    applyChange(id);

    expect(app.select(selectCurrentWorkspace).unreadCount).toBe(expectedCount);
  });

  it('ignores a count from an older request that responds last', async () => {
    const { app } = await startWithConversation({ unreadCount: 1 });
    const staleResponse = createDeferred();
    fakeApi.use(http.get(`${SERVER_URL}/workspaces`, () => staleResponse.promise, { once: true }));
    const olderRequest = app.dispatch(refreshWorkspaces());
    await app.dispatch(refreshWorkspaces());

    staleResponse.resolve(HttpResponse.json({ items: [createWorkspace({ unreadCount: 7 })], nextCursor: null }));
    await olderRequest;

    expect(app.select(selectCurrentWorkspace).unreadCount).toBe(1);
  });

  it('counts a conversation that was not cached', async () => {
    const app = await startSignedInStore(fakeApi);

    fakeApi.addConversation({ unreadCount: 1 });

    await waitUntil(() => expect(app.select(selectCurrentWorkspace).unreadCount).toBe(1));
  });
});

describe('lists', () => {
  async function startWithRows(rowCount) {
    const conversations = Array.from({ length: rowCount }, (_value, index) =>
      fakeApi.addConversation({ lastMessageAt: getTimeInMinutes(-index - 1) }),
    );
    return { conversations, app: await startSignedInStore(fakeApi) };
  }

  it('appends the next page', async () => {
    const { app, conversations } = await startWithRows(90);

    await app.dispatch(loadNextInboxPage());

    expect(app.getInboxRows()).toEqual(conversations.slice(0, 80));
  });

  it('keeps every loaded page through a refresh', async () => {
    const { app, conversations } = await startWithRows(130);
    await app.dispatch(loadNextInboxPage());
    await app.dispatch(loadNextInboxPage());

    await app.dispatch(refreshInbox());

    expect(app.getInboxRows()).toEqual(conversations.slice(0, 120));
  });

  it('hides a cached conversation that belongs to a page that is not loaded', async () => {
    const { app, conversations } = await startWithRows(60);

    await app.dispatch(fetchConversation(conversations[55].id));

    expect(app.getInboxRows()).toHaveLength(40);
  });

  it('evicts a conversation that was deleted without an event', async () => {
    const { app, getCached } = await startWithConversation();
    fakeApi.conversations = [];

    await app.dispatch(refreshInbox());

    expect(getCached()).toBeUndefined();
  });

  it('shrinks a cache that events have filled', async () => {
    const app = await startSignedInStore(fakeApi);

    Array.from({ length: 1001 }, () => fakeApi.addConversation());

    await waitUntil(() => expect(app.select(selectWorkspaceConversations).length).toBe(300));
  });

  it('adds an uncached conversation to the Unread list when another device marks it', async () => {
    const { app, conversations } = await startWithRows(60);
    app.dispatch(inboxFiltersChanged({ workspaceId: WORKSPACE_ID, filters: { unread: true } }));
    await app.dispatch(refreshInbox());

    fakeApi.updateReadState(conversations[55].id, { forcedUnread: true });

    await waitUntil(() => expect(app.getInboxRows()).toMatchObject([{ id: conversations[55].id }]));
  });

  it.each([
    [WORKSPACE_ID, { tracked: true }],
    [OTHER_WORKSPACE_ID, {}],
  ])('restores the filters of workspaceId=%s after a restart', async (workspaceId, expectedFilters) => {
    fakeApi.workspaces.push(createWorkspace({ id: OTHER_WORKSPACE_ID }));
    const app = await startSignedInStore(fakeApi);
    app.dispatch(inboxFiltersChanged({ workspaceId: WORKSPACE_ID, filters: { tracked: true } }));
    const restartedApp = await app.restart();

    restartedApp.dispatch(workspaceSelected(workspaceId));

    expect(restartedApp.select(selectInboxFilters)).toEqual(expectedFilters);
  });
});
