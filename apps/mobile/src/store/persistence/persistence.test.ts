import { getTimeInMinutes } from '../../../test/factories';
import { setUpFakeApi } from '../../../test/fake-api';
import { setAppState, startSignedInStore, startStore, stopStores } from '../../../test/test-store';
import { loadNextInboxPage } from '../conversations/inbox-thunks';
import { draftChanged, selectDraft } from '../drafts/drafts-slice';
import { loadOlderMessages } from '../messages/thread-thunks';
import { threadClosed } from '../messages/messages-slice';
import { selectOutboxEntries } from '../outbox/outbox-slice';
import { enqueueMessage } from '../outbox/outbox-thunks';
import { serverApi } from '../server-api';
import { syncWithServer } from '../sync/sync-thunks';

const fakeApi = setUpFakeApi();

function addConversations(conversationCount) {
  return Array.from({ length: conversationCount }, (_value, index) =>
    fakeApi.addConversation({ lastMessageAt: getTimeInMinutes(-index - 1) }),
  );
}

function restartOffline(app) {
  app.setOnline(false);
  return app.restart();
}

function getKeys({ device }, keyPart) {
  return device.keyValueStorage.getAllKeys().filter((key) => key.includes(keyPart));
}

describe('after a restart without a network', () => {
  it('shows the 50 loaded rows despite a failed refresh', async () => {
    const conversations = addConversations(50);
    const app = await startSignedInStore(fakeApi);
    await app.dispatch(loadNextInboxPage());
    app.setOnline(false);
    await app.dispatch(syncWithServer());

    const restartedApp = await app.restart();

    expect(restartedApp.getInboxRows()).toEqual(conversations);
  });

  it('shows the newest page of an opened thread', async () => {
    const { id } = fakeApi.addConversation();
    const messages = Array.from({ length: 80 }, () => fakeApi.addMessage(id));
    const app = await startSignedInStore(fakeApi);
    await app.openThread(id);
    await app.dispatch(loadOlderMessages(id));

    const restartedApp = await restartOffline(app);

    expect(restartedApp.getMessages(id)).toEqual(messages.slice(-50));
  });

  it('returns the last response of a query', async () => {
    const app = await startSignedInStore(fakeApi);
    const restartedApp = await restartOffline(app);

    const query = await restartedApp.dispatch(
      serverApi.endpoints.getMembers.initiate(undefined, { forceRefetch: true }),
    );

    expect(query).toMatchObject({ isSuccess: true, data: fakeApi.members });
  });

  it.each([
    ['reply', 'To the customer'],
    ['note', 'To the team'],
  ])('has the %s draft', async (mode, expectedText) => {
    const app = await startSignedInStore(fakeApi);
    app.dispatch(draftChanged({ conversationId: 'conversation', mode: 'reply', text: 'To the customer' }));
    app.dispatch(draftChanged({ conversationId: 'conversation', mode: 'note', text: 'To the team' }));

    const restartedApp = await restartOffline(app);

    expect(restartedApp.select(selectDraft, 'conversation', mode)).toBe(expectedText);
  });
});

describe('writes', () => {
  it('rewrites only the record of the conversation that an event changed', async () => {
    const conversations = addConversations(40);
    const app = await startSignedInStore(fakeApi);
    setAppState('inactive');
    const setItem = jest.spyOn(app.device.keyValueStorage, 'setItem');

    fakeApi.addMessage(conversations[20].id);
    setAppState('inactive');

    const writtenKeys = setItem.mock.calls.map(([key]) => key).filter((key) => key.startsWith('cache/'));
    expect(writtenKeys).toEqual([expect.stringContaining(conversations[20].id)]);
  });

  it('stores at most 300 conversations', async () => {
    const app = await startSignedInStore(fakeApi);
    addConversations(320);

    stopStores();

    expect(getKeys(app, '/conversation/')).toHaveLength(300);
  });

  it('stores at most 30 threads', async () => {
    const app = await startSignedInStore(fakeApi);
    for (const { id } of addConversations(35)) {
      await app.openThread(id);
      app.dispatch(threadClosed(id));
    }

    stopStores();

    expect(getKeys(app, '/thread/')).toHaveLength(30);
  });
});

describe('an unusable cache', () => {
  it('is deleted when it has another version', async () => {
    const app = await startSignedInStore(fakeApi);
    app.device.keyValueStorage.setItem('cache/0/conversation/old', '{}');

    await app.restart();

    expect(getKeys(app, 'cache/0/')).toEqual([]);
  });

  it('does not affect the outbox', async () => {
    const { id } = fakeApi.addConversation();
    const app = await startSignedInStore(fakeApi);
    app.setOnline(false);
    await app.dispatch(enqueueMessage(id, { kind: 'text', body: 'On its way' }));
    stopStores();
    getKeys(app, 'cache/').forEach((key) => app.device.keyValueStorage.setItem(key, '{"truncated'));

    const restartedApp = await startStore(fakeApi, app.device);

    expect(restartedApp.select(selectOutboxEntries)).toMatchObject([{ message: { body: 'On its way' } }]);
  });
});
