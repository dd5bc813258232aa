import { waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { createDeferred } from '../../../test/deferred';
import { SERVER_URL, setUpFakeApi } from '../../../test/fake-api';
import { startSignedInStore } from '../../../test/test-store';
import { syncWithServer } from '../sync/sync-thunks';
import { selectThread, threadClosed } from './messages-slice';
import {
  loadLatestMessages,
  loadMessagesAround,
  loadNewerMessages,
  loadOlderMessages,
  refreshThread,
} from './thread-thunks';

const fakeApi = setUpFakeApi();

function createRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_value, index) => first + index);
}

async function openThreadWithMessages(messageCount) {
  const { id } = fakeApi.addConversation();
  const addMessages = (count) => createRange(1, count).map(() => fakeApi.addMessage(id));
  const messages = addMessages(messageCount);
  const app = await startSignedInStore(fakeApi);
  await app.openThread(id);
  return { app, id, messages, addMessages, getSequences: () => app.getMessages(id).map(({ sequence }) => sequence) };
}

describe('paging', () => {
  it('opens at the newest page', async () => {
    const { getSequences } = await openThreadWithMessages(120);

    expect(getSequences()).toEqual(createRange(71, 120));
  });

  it('prepends an older page', async () => {
    const { app, id, getSequences } = await openThreadWithMessages(120);

    await app.dispatch(loadOlderMessages(id));

    expect(getSequences()).toEqual(createRange(21, 120));
  });

  it('reports an empty history as complete', async () => {
    const { app, id } = await openThreadWithMessages(0);

    expect(app.select(selectThread, id)).toEqual({ messages: [], isLoaded: true, hasOlder: false, hasNewer: false });
  });

  it('opens at a sequence without loading the messages after its page', async () => {
    const { app, id, getSequences } = await openThreadWithMessages(1000);

    await app.dispatch(loadMessagesAround(id, 100));

    expect(getSequences()).toEqual(createRange(75, 124));
  });

  it('joins the newest page when paging forward reaches it', async () => {
    const { app, id, getSequences } = await openThreadWithMessages(200);
    await app.dispatch(loadMessagesAround(id, 100));

    await app.dispatch(loadNewerMessages(id));

    expect(getSequences()).toEqual(createRange(75, 200));
  });

  it('returns to the newest page while offline', async () => {
    const { app, id, getSequences } = await openThreadWithMessages(1000);
    await app.dispatch(loadMessagesAround(id, 100));
    app.setOnline(false);

    await app.dispatch(loadLatestMessages(id));

    expect(getSequences()).toEqual(createRange(951, 1000));
  });

  it('keeps only the newest page of a closed thread', async () => {
    const { app, id, getSequences } = await openThreadWithMessages(120);
    await app.dispatch(loadOlderMessages(id));

    app.dispatch(threadClosed(id));

    expect(getSequences()).toEqual(createRange(71, 120));
  });
});

describe('events', () => {
  it('appends a new message', async () => {
    const { addMessages, getSequences } = await openThreadWithMessages(2);

    addMessages(1);

    expect(getSequences()).toEqual([1, 2, 3]);
  });

  it('ignores an older version of a message', async () => {
    const { app, id, messages } = await openThreadWithMessages(1);
    fakeApi.updateMessage(messages[0].id, { body: 'Edited' });

    fakeApi.publish({ type: 'message.new', payload: messages[0] });

    expect(app.getMessages(id)).toMatchObject([{ body: 'Edited' }]);
  });

  it('fills the gap before a message whose predecessors were missed', async () => {
    const { addMessages, getSequences } = await openThreadWithMessages(2);
    fakeApi.getSocket().isStalled = true;
    addMessages(3);
    fakeApi.getSocket().isStalled = false;

    addMessages(1);

    await waitFor(() => expect(getSequences()).toEqual(createRange(1, 6)));
  });

  it('discards the messages of a removed conversation', async () => {
    const { id, getSequences } = await openThreadWithMessages(2);

    fakeApi.removeConversation(id);

    expect(getSequences()).toEqual([]);
  });

  it('reloads an open thread when access to it returns', async () => {
    const { id, getSequences } = await openThreadWithMessages(2);
    const conversation = fakeApi.getConversation(id);
    fakeApi.removeConversation(id);

    fakeApi.addConversation(conversation);

    await waitFor(() => expect(getSequences()).toEqual([1, 2]));
  });
});

describe('refresh', () => {
  it.each([220, 1000])('keeps the page that was opened meanwhile among %i messages', async (messageCount) => {
    const { app, id, messages, getSequences } = await openThreadWithMessages(messageCount);
    const latestResponse = createDeferred();
    fakeApi.use(http.get(`${SERVER_URL}/conversations/:id/messages`, () => latestResponse.promise, { once: true }));
    const refresh = app.dispatch(refreshThread(id));
    await app.dispatch(loadMessagesAround(id, 80));

    latestResponse.resolve(HttpResponse.json({ items: messages.slice(-50).toReversed(), nextCursor: null }));
    await refresh;

    expect(getSequences()).toEqual(createRange(55, 104));
  });

  it('applies a missed change to a message of an older page', async () => {
    const { app, id, messages } = await openThreadWithMessages(80);
    await app.dispatch(loadOlderMessages(id));
    fakeApi.getSocket().isStalled = true;
    fakeApi.updateMessage(messages[0].id, { body: 'Edited' });

    await app.dispatch(refreshThread(id));

    expect(app.getMessages(id)[0].body).toBe('Edited');
  });

  it('applies a missed change to a page that was in flight during a sync', async () => {
    const { app, id, messages } = await openThreadWithMessages(51);
    const staleResponse = createDeferred();
    fakeApi.use(http.get(`${SERVER_URL}/conversations/:id/messages`, () => staleResponse.promise, { once: true }));
    const olderPage = app.dispatch(loadOlderMessages(id));
    fakeApi.getSocket().isStalled = true;
    fakeApi.updateMessage(messages[0].id, { body: 'Edited' });
    await app.dispatch(syncWithServer());

    staleResponse.resolve(HttpResponse.json({ items: [messages[0]], nextCursor: null }));
    await olderPage;

    expect(app.getMessages(id)[0].body).toBe('Edited');
  });

  it('restarts at the newest page after very many missed messages', async () => {
    const { app, id, addMessages, getSequences } = await openThreadWithMessages(10);
    fakeApi.getSocket().isStalled = true;
    addMessages(990);

    await app.dispatch(refreshThread(id));

    expect(getSequences()).toEqual(createRange(951, 1000));
  });

  it('stays at an older position that the user opened', async () => {
    const { app, id, getSequences } = await openThreadWithMessages(1000);
    await app.dispatch(loadMessagesAround(id, 100));

    await app.dispatch(refreshThread(id));

    expect(getSequences()).toEqual(createRange(75, 124));
  });
});
