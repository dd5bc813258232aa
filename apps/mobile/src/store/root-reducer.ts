import { combineSlices } from '@reduxjs/toolkit';
import { authSlice } from './auth/auth-slice';
import { connectionSlice } from './connection/connection-slice';
import { conversationsSlice } from './conversations/conversations-slice';
import { inboxFiltersSlice } from './conversations/inbox-filters-slice';
import { draftsSlice } from './drafts/drafts-slice';
import { messagesSlice } from './messages/messages-slice';
import { outboxSlice } from './outbox/outbox-slice';
import { preferencesSlice } from './preferences/preferences-slice';
import { presenceSlice } from './presence/presence-slice';
import { responseCacheSlice } from './response-cache/response-cache-slice';
import { serverApi } from './server-api';
import { workspacesSlice } from './workspaces/workspaces-slice';

export const rootReducer = combineSlices(
  authSlice,
  connectionSlice,
  conversationsSlice,
  draftsSlice,
  inboxFiltersSlice,
  messagesSlice,
  outboxSlice,
  preferencesSlice,
  presenceSlice,
  responseCacheSlice,
  serverApi,
  workspacesSlice,
);
