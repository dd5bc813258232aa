import { ApiClient } from '../api/api-client';
import { RealtimeClient, type SocketFactory } from '../api/realtime-client';
import { SerialQueue } from '../api/serial-queue';
import { SessionManager } from '../api/session-manager';
import { TokenStorage } from '../api/token-storage';
import type { Device } from '../device/device';
import { sessionExpired } from './auth/auth-slice';
import { connectionChanged, serverResponded } from './connection/connection-slice';
import { Persistence } from './persistence/persistence';
import { selectPreferences } from './preferences/preferences-slice';
import type { AppStore, StoreServices } from './store-types';

/** The store is built from these services, so they call `getStore` only after it exists. */
export function createServices(device: Device, createSocket: SocketFactory, getStore: () => AppStore): StoreServices {
  const sessions = new SessionManager(new TokenStorage(device.secureStorage), () =>
    getStore().dispatch(sessionExpired()),
  );
  const api = new ApiClient(() => selectPreferences(getStore().getState()).serverUrl, sessions, {
    onResponse: (clockOffsetMs) => getStore().dispatch(serverResponded({ clockOffsetMs })),
    onConnectionError: () => getStore().dispatch(connectionChanged({ isServerReachable: false })),
  });

  return {
    api,
    sessions,
    device,
    realtime: new RealtimeClient(createSocket),
    persistence: new Persistence(device.keyValueStorage, () => getStore().getState()),
    conversationChangeQueue: new SerialQueue(),
    workspaceRequestNumbers: { lastStarted: 0, lastApplied: 0 },
    uploadControllersByClientId: new Map(),
  };
}
