import { waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { createDeferred } from '../../../test/deferred';
import { createWorkspace } from '../../../test/factories';
import { SERVER_URL, setUpFakeApi } from '../../../test/fake-api';
import { startSignedInStore, startWithConversation } from '../../../test/test-store';
import { markConversationRead } from '../conversations/conversation-thunks';
import { refreshWorkspaces } from './workspace-thunks';
import { selectCurrentWorkspace } from './workspaces-slice';

const fakeApi = setUpFakeApi();

describe('unread counts', () => {
  it('leaves a message unread that the app had not received', async () => {
    const { app, id } = await startWithConversation(fakeApi);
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
    const { app, id } = await startWithConversation(fakeApi, { unreadCount });

    applyChange(id);

    expect(app.select(selectCurrentWorkspace).unreadCount).toBe(expectedCount);
  });

  it('ignores a count from an older request that responds last', async () => {
    const { app } = await startWithConversation(fakeApi, { unreadCount: 1 });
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

    await waitFor(() => expect(app.select(selectCurrentWorkspace).unreadCount).toBe(1));
  });
});
