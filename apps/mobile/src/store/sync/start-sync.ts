import { AppState } from 'react-native';
import { connectionChanged } from '../connection/connection-slice';
import type { AppStore, RootState, StoreServices } from '../store-types';
import { selectCanSync, storeStarted } from './sync-listeners';
import { syncWithServer } from './sync-thunks';

const POLLING_INTERVAL_MS = 30_000;

function selectShouldPoll(state: RootState): boolean {
  const { isSocketConnected, hasSyncFailed } = state.connection;
  return selectCanSync(state) && (!isSocketConnected || hasSyncFailed);
}

/** Keeps the store current with the server. Returns the function that stops it. */
export function startSync(store: AppStore, { device, persistence, realtime }: StoreServices): () => void {
  const unsubscribeFromNetwork = device.network.subscribe((isNetworkAvailable) => {
    store.dispatch(connectionChanged({ isNetworkAvailable }));
  });

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    store.dispatch(connectionChanged({ isForeground: appState !== 'background' }));
    // The system can terminate an app that is not active without further notice.
    if (appState !== 'active') {
      persistence.saveChanges();
    }
  });

  const pollingTimer = setInterval(() => {
    if (selectShouldPoll(store.getState())) {
      void store.dispatch(syncWithServer());
    }
  }, POLLING_INTERVAL_MS);

  store.dispatch(storeStarted());

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(pollingTimer);
    realtime.disconnect();
  };
}
