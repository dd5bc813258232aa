import type { Conversation } from '@inbox/domain';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';
import { markConversationRead, markConversationUnread } from '../../../store/conversations/conversation-thunks';
import { useAppDispatch } from '../../../store/hooks';
import type { SwipeAction } from '../../../ui/controls/swipeable-row';
import { useToast } from '../../../ui/feedback/toast';
import { useConversationActions } from '../../conversation-actions/use-conversation-actions';
import { useServerAction } from '../../requests/use-server-action';

interface TriageAction extends SwipeAction {
  /** For the menu and screen readers. `label` is the short form that fits a swipe panel. */
  fullLabel: string;
}

/** The two actions that a swipe, the long-press menu and a screen reader all offer. */
export function useTriageActions(conversation: Conversation): Record<'toggleRead' | 'toggleArchived', TriageAction> {
  const { t } = useTranslation(['inbox', 'common', 'conversation']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const runServerAction = useServerAction();
  const { setStatus } = useConversationActions();
  const { id, lastSequence, unreadCount, status } = conversation;
  const isUnread = unreadCount > 0;
  const isArchived = status === 'archived';
  const readIcon = isUnread ? MailOpen : Mail;

  function setUnread(shouldBeUnread: boolean): Promise<void> {
    return dispatch(shouldBeUnread ? markConversationUnread(id) : markConversationRead(id, lastSequence));
  }

  function toggleReadWithUndo(): Promise<void> {
    showToast({
      message: t(isUnread ? 'actions.markedRead' : 'actions.markedUnread'),
      icon: readIcon,
      action: { label: t('common:undo'), onPress: () => runServerAction(() => setUnread(isUnread)) },
    });
    return setUnread(!isUnread);
  }

  return {
    toggleRead: {
      label: t(isUnread ? 'actions.read' : 'actions.unread'),
      fullLabel: t(isUnread ? 'actions.markRead' : 'actions.markUnread'),
      icon: readIcon,
      onTrigger: () => runServerAction(toggleReadWithUndo),
    },
    toggleArchived: {
      label: t(isArchived ? 'actions.retrieve' : 'actions.archive'),
      fullLabel: t(isArchived ? 'conversation:menu.retrieve' : 'conversation:menu.archive'),
      icon: isArchived ? ArchiveRestore : Archive,
      onTrigger: () => setStatus(conversation, isArchived ? 'open' : 'archived'),
    },
  };
}
