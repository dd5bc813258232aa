import { waitFor } from '@testing-library/react-native';
import { createWorkspace, getTimeInMinutes, OTHER_WORKSPACE_ID, WORKSPACE_ID } from '../../../test/factories';
import { setUpFakeApi } from '../../../test/fake-api';
import { startSignedInStore, startWithConversation } from '../../../test/test-store';
import { workspaceSelected } from '../workspaces/workspaces-slice';
import { selectWorkspaceConversations } from './conversation-selectors';
import { fetchConversation } from './conversation-thunks';
import { inboxFiltersChanged, selectInboxFilters } from './inbox-filters-slice';
import { loadNextInboxPage, refreshInbox } from './inbox-thunks';

const fakeApi = setUpFakeApi();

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
    const { app, getCachedConversation } = await startWithConversation(fakeApi);
    fakeApi.conversations = [];

    await app.dispatch(refreshInbox());

    expect(getCachedConversation()).toBeUndefined();
  });

  it('shrinks a cache that events have filled', async () => {
    const app = await startSignedInStore(fakeApi);

    Array.from({ length: 1001 }, () => fakeApi.addConversation());

    await waitFor(() => expect(app.select(selectWorkspaceConversations).length).toBe(300));
  });

  it('adds an uncached conversation to the Unread list when another device marks it', async () => {
    const { app, conversations } = await startWithRows(60);
    app.dispatch(inboxFiltersChanged({ workspaceId: WORKSPACE_ID, filters: { unread: true } }));
    await app.dispatch(refreshInbox());

    fakeApi.updateReadState(conversations[55].id, { forcedUnread: true });

    await waitFor(() => expect(app.getInboxRows()).toMatchObject([{ id: conversations[55].id }]));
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
