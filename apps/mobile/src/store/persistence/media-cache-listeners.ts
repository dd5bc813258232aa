import { isAnyOf } from '@reduxjs/toolkit';
import { isSessionEnd } from '../auth/auth-slice';
import type { StartListening } from '../store-types';
import { workspaceRemoved } from '../workspaces/workspaces-slice';

/** Cached files are not grouped by workspace, so the removal of one workspace deletes all of them. */
export function addMediaCacheListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(isSessionEnd, workspaceRemoved),
    effect: (_action, { extra }) => extra.device.media.files.clearCache(),
  });
}
