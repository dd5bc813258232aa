import { socketCloseCodes, type ServerFrame, type WorkspaceResource } from '@inbox/domain';
import { refreshAccessToken } from '../auth/auth-thunks';
import { connectionChanged } from '../connection/connection-slice';
import { invalidateContact, removeCachedContact } from '../contacts/contact-cache';
import { fetchConversation } from '../conversations/conversation-thunks';
import {
  conversationEventReceived,
  conversationRemoved,
  readStateReceived,
} from '../conversations/conversations-slice';
import { receiveMessage } from '../messages/thread-thunks';
import { presenceUpdated } from '../presence/presence-slice';
import { serverApi } from '../server-api';
import type { AppThunk } from '../store-types';
import { refreshWorkspaces } from '../workspaces/workspace-thunks';
import { workspaceRemoved } from '../workspaces/workspaces-slice';
import { runInBackground } from './run-in-background';
import { syncConversations, syncWithServer } from './sync-thunks';

function refetchResource(resource: WorkspaceResource): AppThunk {
  return (dispatch) => {
    dispatch(serverApi.util.invalidateTags([resource]));
    if (resource === 'conversations') {
      void dispatch(syncConversations());
    }
    // A workspace response includes the member's role and unread count.
    if (resource === 'workspace' || resource === 'members' || resource === 'conversations') {
      void dispatch(runInBackground(refreshWorkspaces()));
    }
  };
}

function handleFrame(frame: ServerFrame): AppThunk {
  return (dispatch) => {
    switch (frame.type) {
      case 'subscribed':
        dispatch(connectionChanged({ isSocketConnected: true, isServerReachable: true }));
        void dispatch(syncWithServer());
        break;
      case 'pong':
        dispatch(connectionChanged({ isServerReachable: true }));
        break;
      case 'message.new':
      case 'message.updated':
        void dispatch(receiveMessage(frame.payload));
        break;
      case 'conversation.updated':
        dispatch(conversationEventReceived(frame.payload));
        break;
      case 'conversation.removed':
        dispatch(conversationRemoved(frame.payload));
        break;
      case 'readState.updated':
        dispatch(readStateReceived(frame.payload));
        // Marking as unread on another device can add a conversation that is not cached to the Unread list.
        if (frame.payload.forcedUnread) {
          void dispatch(runInBackground(fetchConversation(frame.payload.conversationId)));
        }
        break;
      case 'contact.updated':
        dispatch(invalidateContact(frame.payload));
        break;
      case 'contact.removed':
        dispatch(removeCachedContact(frame.payload.id));
        break;
      case 'resource.changed':
        dispatch(refetchResource(frame.payload.resource));
        break;
      case 'membership.removed':
        dispatch(workspaceRemoved(frame.payload.workspaceId));
        break;
      case 'presence.updated':
        dispatch(presenceUpdated(frame.payload));
        break;
    }
  };
}

function handleDisconnect(closeCode: number | null): AppThunk {
  return (dispatch) => {
    dispatch(connectionChanged({ isSocketConnected: false }));
    if (closeCode === socketCloseCodes.invalidAccessToken) {
      void dispatch(runInBackground(refreshAccessToken()));
    }
    if (closeCode === socketCloseCodes.workspaceNotFound) {
      void dispatch(runInBackground(refreshWorkspaces()));
    }
  };
}

export function connectRealtime(workspaceId: string): AppThunk {
  return (dispatch, _getState, { realtime, sessions }) =>
    realtime.connect({
      session: sessions.getSession(),
      workspaceId,
      onFrame: (frame) => dispatch(handleFrame(frame)),
      onDisconnect: (closeCode) => dispatch(handleDisconnect(closeCode)),
    });
}
