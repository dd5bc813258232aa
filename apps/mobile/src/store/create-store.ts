import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { SocketFactory } from '../api/realtime-client';
import type { Device } from '../device/device';
import { selectAuthStatus, sessionExpired } from './auth/auth-slice';
import { createServices } from './create-services';
import { addMessageListeners } from './messages/message-listeners';
import { addOutboxListeners } from './outbox/outbox-listeners';
import { addMediaCacheListeners } from './persistence/media-cache-listeners';
import { preferencesChanged } from './preferences/preferences-slice';
import { addPresenceListeners } from './presence/presence-listeners';
import { rootReducer } from './root-reducer';
import { serverApi } from './server-api';
import type { AppDispatch, AppStore, RootState, StoreServices } from './store-types';
import { startSync } from './sync/start-sync';
import { addSyncListeners } from './sync/sync-listeners';
import { addUnreadCountListeners } from './workspaces/unread-count-listeners';

interface StoreOptions {
  device: Device;
  defaultServerUrl: string;
  createSocket?: SocketFactory;
}

/** Resolves to a store that is restored from disk and synchronizing with the server. It does not await the network. */
export async function createStore({
  device,
  defaultServerUrl,
  createSocket = (url) => new WebSocket(url),
}: StoreOptions): Promise<{ store: AppStore; stopStore: () => void }> {
  const services = createServices(device, createSocket, () => store);
  const { persistence, sessions } = services;

  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreServices>({ extra: services });
  const initialState = rootReducer(undefined, preferencesChanged({ serverUrl: defaultServerUrl }));
  const store: AppStore = configureStore({
    reducer: rootReducer,
    preloadedState: persistence.restoreState(initialState),
    middleware: (getDefaultMiddleware) =>
      // Both development checks traverse the whole cache on every action.
      getDefaultMiddleware({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(serverApi.middleware),
    // The default waits for an animation frame, which delays query results and outlives `stopStore`.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });

  addMediaCacheListeners(listeners.startListening);
  if (selectAuthStatus(store.getState()) === 'signed_in' && !(await sessions.restoreSession())) {
    store.dispatch(sessionExpired());
  }

  addSyncListeners(listeners.startListening);
  addUnreadCountListeners(listeners.startListening);
  addMessageListeners(listeners.startListening);
  addOutboxListeners(listeners.startListening);
  addPresenceListeners(listeners.startListening);
  const stopSaving = store.subscribe(() => persistence.scheduleSave());
  const stopSync = startSync(store, services);

  function stopStore(): void {
    listeners.clearListeners();
    stopSync();
    stopSaving();
    persistence.saveChanges();
    // Cancels the timers with which RTK Query expires unused entries.
    store.dispatch(serverApi.util.resetApiState());
  }
  return { store, stopStore };
}
