import { waitFor } from '@testing-library/react-native';
import { getTimeInMinutes } from '../../../test/factories';
import { setUpFakeApi } from '../../../test/fake-api';
import { startSignedInStore } from '../../../test/test-store';
import { syncWithServer } from '../sync/sync-thunks';
import { threadClosed } from './messages-slice';

const fakeApi = setUpFakeApi();

describe('prefetching', () => {
  async function startWithPrefetchedThread() {
    const { id } = fakeApi.addConversation();
    fakeApi.addMessage(id);
    const app = await startSignedInStore(fakeApi);
    await waitFor(() => expect(app.getMessages(id)).toHaveLength(1));
    return { app, id };
  }

  async function addNewerConversations(app) {
    Array.from({ length: 10 }, () => fakeApi.addConversation({ lastMessageAt: getTimeInMinutes(1) }));
    await app.dispatch(syncWithServer());
  }

  it('makes a thread that was never opened readable offline', async () => {
    const { app, id } = await startWithPrefetchedThread();
    app.setOnline(false);

    const restartedApp = await app.restart();

    expect(restartedApp.getMessages(id)).toHaveLength(1);
  });

  it('loads the messages that were missed during a disconnect', async () => {
    const { app, id } = await startWithPrefetchedThread();
    app.setOnline(false);
    fakeApi.addMessage(id);

    app.setOnline(true);

    await waitFor(() => expect(app.getMessages(id)).toHaveLength(2));
  });

  it('evicts a thread that has left the first ten rows', async () => {
    const { app, id } = await startWithPrefetchedThread();

    await addNewerConversations(app);

    expect(app.getMessages(id)).toEqual([]);
  });

  it('keeps a thread that the user has opened', async () => {
    const { app, id } = await startWithPrefetchedThread();
    await app.openThread(id);
    app.dispatch(threadClosed(id));

    await addNewerConversations(app);

    expect(app.getMessages(id)).toHaveLength(1);
  });
});
