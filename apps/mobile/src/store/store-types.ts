import type { Store, ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';
import type { ApiClient } from '../api/api-client';
import type { RealtimeClient } from '../api/realtime-client';
import type { SerialQueue } from '../api/serial-queue';
import type { SessionManager } from '../api/session-manager';
import type { Device } from '../device/device';
import type { Persistence } from './persistence/persistence';
import type { rootReducer } from './root-reducer';

/** The extra argument of every thunk and listener. */
export interface StoreServices {
  api: ApiClient;
  sessions: SessionManager;
  realtime: RealtimeClient;
  device: Device;
  persistence: Persistence;
  conversationChangeQueue: SerialQueue;
  /** Workspaces have no version, so their responses are ordered by the number of the request. */
  workspaceRequestNumbers: { lastStarted: number; lastApplied: number };
  uploadControllersByClientId: Map<string, AbortController>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreServices, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreServices>;
