import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../store-types';

/** The Date header has a resolution of one second, and latency adds to the error. */
const CLOCK_TOLERANCE_MS = 2000;

interface ConnectionState {
  isNetworkAvailable: boolean;
  isServerReachable: boolean;
  isSocketConnected: boolean;
  isForeground: boolean;
  hasSyncFailed: boolean;
  syncCount: number;
  /** Server time minus phone time. */
  clockOffsetMs: number;
}

const initialState: ConnectionState = {
  isNetworkAvailable: true,
  isServerReachable: true,
  isSocketConnected: false,
  isForeground: true,
  hasSyncFailed: false,
  syncCount: 0,
  clockOffsetMs: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<Partial<ConnectionState>>) {
      Object.assign(state, payload);
    },
    syncStarted(state) {
      state.hasSyncFailed = false;
      state.syncCount += 1;
    },
    serverResponded(state, { payload: { clockOffsetMs } }: PayloadAction<{ clockOffsetMs: number | null }>) {
      state.isServerReachable = true;
      if (clockOffsetMs !== null && Math.abs(clockOffsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        state.clockOffsetMs = clockOffsetMs;
      }
    },
  },
});

export const { connectionChanged, syncStarted, serverResponded } = connectionSlice.actions;

export function selectIsOffline({ connection }: RootState): boolean {
  return !connection.isNetworkAvailable || !connection.isServerReachable;
}

export function selectIsForeground(state: RootState): boolean {
  return state.connection.isForeground;
}

export function selectClockOffsetMs(state: RootState): number {
  return state.connection.clockOffsetMs;
}
