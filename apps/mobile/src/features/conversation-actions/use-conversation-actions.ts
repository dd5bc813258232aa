import {
  canChangeAssignee,
  type Conversation,
  type ConversationStatus,
  type UpdateConversationRequest,
} from '@inbox/domain';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Star from 'lucide-react-native/icons/star';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { updateConversation } from '../../store/conversations/conversation-thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectViewer } from '../../store/workspaces/workspaces-slice';
import { useToast, type Toast } from '../../ui/feedback/toast';
import type { ActiveMember } from '../members/active-members';
import { useServerAction } from '../requests/use-server-action';
import { STATUS_APPEARANCE } from './status-appearance';

interface ConversationActions {
  setStatus: (conversation: Conversation, status: ConversationStatus) => void;
  setTracked: (conversation: Conversation, tracked: boolean) => void;
  setAssignee: (conversation: Conversation, assignee: ActiveMember | null, handoverNote?: string) => void;
  setSnoozedUntil: (conversation: Conversation, snoozedUntil: Date | null) => void;
}

interface ConversationChange extends Omit<Toast, 'action'> {
  request: UpdateConversationRequest;
  /** Null when the user is not allowed to revert the change. */
  undoRequest: UpdateConversationRequest | null;
}

/** Each action applies at once and offers Undo. If the server refuses it, it rolls back and shows the reason. */
export function useConversationActions(): ConversationActions {
  const { t } = useTranslation(['conversationActions', 'common']);
  const dispatch = useAppDispatch();
  const viewer = useAppSelector(selectViewer);
  const showToast = useToast();
  const runServerAction = useServerAction();

  function applyChange(conversationId: string, { request, undoRequest, ...toast }: ConversationChange): void {
    const undoAction = undoRequest && {
      label: t('common:undo'),
      onPress: () => runServerAction(() => dispatch(updateConversation(conversationId, undoRequest))),
    };
    runServerAction(() => {
      showToast({ ...toast, action: undoAction ?? undefined });
      return dispatch(updateConversation(conversationId, request));
    });
  }

  return {
    setStatus(conversation, status) {
      applyChange(conversation.id, {
        request: { status },
        undoRequest: { status: conversation.status },
        message: t(`status.changed.${status}`),
        icon: STATUS_APPEARANCE[status].icon,
      });
    },

    setTracked(conversation, tracked) {
      applyChange(conversation.id, {
        request: { tracked },
        undoRequest: { tracked: conversation.tracked },
        message: t(tracked ? 'tracked' : 'untracked'),
        icon: Star,
      });
    },

    setAssignee(conversation, assignee, handoverNote) {
      const assigneeId = assignee?.userId ?? null;
      const canUndo = viewer && canChangeAssignee(viewer, { assigneeId });
      applyChange(conversation.id, {
        request: { assigneeId, handoverNote },
        undoRequest: canUndo ? { assigneeId: conversation.assigneeId } : null,
        message: assignee ? t('assign.assigned', { name: assignee.displayName }) : t('assign.unassigned'),
        icon: UserRound,
      });
    },

    setSnoozedUntil(conversation, snoozedUntil) {
      applyChange(conversation.id, {
        request: { snoozedUntil: snoozedUntil?.toISOString() ?? null },
        undoRequest: { snoozedUntil: conversation.snoozedUntil },
        message: t(snoozedUntil ? 'snooze.snoozed' : 'snooze.unsnoozed'),
        icon: AlarmClock,
      });
    },
  };
}
