import { canEditMessage } from '@inbox/domain';
import { millisecondsInSecond } from 'date-fns/constants';
import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { selectCurrentUserId } from '../../../store/auth/auth-slice';
import { useServerTime } from '../../../store/connection/use-server-time';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { cancelOutboxEntry } from '../../../store/outbox/outbox-thunks';
import { useCopyText } from '../../../ui/use-copy-text';
import { canQuoteMessage } from '../thread/message-permissions';
import { useThreadContext } from '../thread/thread-context';
import { isQueuedMessage, type ThreadMessage } from '../thread/thread-message';

export interface MessageAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

/** Lists only the actions that are possible for `message` now. */
export function useMessageActions(message: ThreadMessage): MessageAction[] {
  const { t } = useTranslation(['conversation', 'common']);
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectCurrentUserId);
  const now = useServerTime(millisecondsInSecond);
  const copyText = useCopyText();
  const thread = useThreadContext();
  const { body, status } = message;
  const { channelType, sendRestriction } = thread;
  const canSend = userId !== undefined && sendRestriction === null;
  const actions: MessageAction[] = [];

  if (canQuoteMessage(message, thread)) {
    actions.push({ label: t('message.reply'), icon: Reply, onPress: () => thread.startReply(message) });
  }
  if (canSend && !isQueuedMessage(message) && canEditMessage(message, { userId, channelType, now })) {
    actions.push({ label: t('common:edit'), icon: Pencil, onPress: () => thread.startEdit(message) });
  }
  if (body) {
    actions.push({ label: t('common:copy'), icon: Copy, onPress: () => copyText(body) });
  }
  if (isQueuedMessage(message) && message.outboxEntry.status !== 'sending') {
    actions.push({
      label: status === 'failed' ? t('common:delete') : t('message.cancelSending'),
      icon: Trash,
      isDestructive: true,
      onPress: () => dispatch(cancelOutboxEntry(message.outboxEntry.clientId)),
    });
  }
  return actions;
}
