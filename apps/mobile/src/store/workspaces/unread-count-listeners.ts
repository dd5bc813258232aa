import type { Conversation } from '@inbox/domain';
import { isAnyOf } from '@reduxjs/toolkit';
import { selectConversation } from '../conversations/conversation-selectors';
import {
  conversationEventReceived,
  conversationRemoved,
  optimisticChangeSettled,
  optimisticChangeStarted,
  readStateReceived,
} from '../conversations/conversations-slice';
import type { StartListening } from '../store-types';
import { runInBackground } from '../sync/run-in-background';
import { refreshWorkspaces } from './workspace-thunks';
import { unreadCountAdjusted } from './workspaces-slice';

const RECOUNT_DELAY_MS = 1000;

const isConversationChange = isAnyOf(
  conversationEventReceived,
  conversationRemoved,
  readStateReceived,
  optimisticChangeStarted,
  optimisticChangeSettled,
);

function isCountedAsUnread(conversation: Conversation | undefined): boolean {
  return conversation !== undefined && conversation.unreadCount > 0 && conversation.status !== 'archived';
}

/**
 * A change to a cached conversation adjusts the workspace's unread count in the same render as its row. The cache
 * holds only some conversations, so the server then recounts, at most once per `RECOUNT_DELAY_MS`.
 */
export function addUnreadCountListeners(startListening: StartListening): void {
  startListening({
    matcher: isConversationChange,
    effect: ({ payload }, listener) => {
      const conversationId = 'conversationId' in payload ? payload.conversationId : payload.id;
      const previous = selectConversation(listener.getOriginalState(), conversationId);
      const current = selectConversation(listener.getState(), conversationId);
      const difference = Number(isCountedAsUnread(current)) - Number(isCountedAsUnread(previous));
      if (previous && difference !== 0) {
        listener.dispatch(unreadCountAdjusted({ workspaceId: previous.workspaceId, difference }));
      }
    },
  });

  let isRecountScheduled = false;
  startListening({
    matcher: isConversationChange,
    effect: async (_action, listener) => {
      if (isRecountScheduled) {
        return;
      }
      isRecountScheduled = true;
      await listener.delay(RECOUNT_DELAY_MS);
      isRecountScheduled = false;
      await listener.dispatch(runInBackground(refreshWorkspaces()));
    },
  });
}
