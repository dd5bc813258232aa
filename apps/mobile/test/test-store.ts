import { AppState, type AppStateStatus } from 'react-native';
import { signIn } from '../src/store/auth/auth-thunks';
import { selectConversation, selectInboxConversationIds } from '../src/store/conversations/conversation-selectors';
import { createStore } from '../src/store/create-store';
import { refreshThread } from '../src/store/messages/thread-thunks';
import { selectThread, threadOpened } from '../src/store/messages/messages-slice';
import { syncWithServer } from '../src/store/sync/sync-thunks';
import type { ConversationOverrides } from './factories';
import { PASSWORD, SERVER_URL, type FakeApi } from './fake-api';
import { createFakeDevice } from './fake-device';

const stopFunctions = new Set<() => void>();

export function stopStores() {
  stopFunctions.forEach((stopStore) => stopStore());
  stopFunctions.clear();
}

afterEach(stopStores);

export function setAppState(appState: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(appState));
}

/** Starts the real store without any screen. Passing the `device` of a stopped store simulates a restart. */
export async function startStore(fakeApi: FakeApi, device = createFakeDevice()) {
  const { store, stopStore } = await createStore({
    device,
    defaultServerUrl: SERVER_URL,
    createSocket: fakeApi.createSocket,
  });
  stopFunctions.add(stopStore);
  const select = (selector, ...parameters) => selector(store.getState(), ...parameters);

  return {
    device,
    dispatch: store.dispatch,
    select,
    getInboxRows: () => select(selectInboxConversationIds).map((id) => select(selectConversation, id)),
    getMessages: (conversationId: string) => select(selectThread, conversationId).messages,
    async signIn() {
      await store.dispatch(signIn({ email: fakeApi.user.email, password: PASSWORD }));
      await store.dispatch(syncWithServer());
    },
    async openThread(conversationId: string) {
      store.dispatch(threadOpened(conversationId));
      await store.dispatch(refreshThread(conversationId));
    },
    setOnline(isOnline: boolean) {
      fakeApi.isReachable = isOnline;
      device.network.setOnline(isOnline);
    },
    restart() {
      stopStores();
      return startStore(fakeApi, device);
    },
  };
}

export async function startSignedInStore(fakeApi: FakeApi) {
  const app = await startStore(fakeApi);
  await app.signIn();
  return app;
}

export async function startWithConversation(fakeApi: FakeApi, overrides?: ConversationOverrides) {
  const conversation = fakeApi.addConversation(overrides);
  const app = await startSignedInStore(fakeApi);
  const getCachedConversation = () => app.select(selectConversation, conversation.id);
  return { app, conversation, id: conversation.id, getCachedConversation };
}
