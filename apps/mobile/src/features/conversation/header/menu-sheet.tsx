import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, type ActionRowProps } from '../../../ui/sheets/action-row';
import { Sheet, type SheetVisibilityProps } from '../../../ui/sheets/sheet';
import { useConversationActions } from '../../conversation-actions/use-conversation-actions';
import { useOfflineReason } from '../../requests/use-offline-reason';
import { useThreadContext } from '../thread/thread-context';
import type { HeaderProps } from './header-props';

export function MenuSheet({
  conversation,
  isOpen,
  onClose,
  onOpenSheet,
}: HeaderProps & SheetVisibilityProps): ReactNode {
  const { t } = useTranslation(['conversation', 'errors']);
  const offlineReason = useOfflineReason();
  const { sendRestriction } = useThreadContext();
  const { setStatus, setTracked } = useConversationActions();
  const isArchived = conversation.status === 'archived';

  function toggleTracked(): void {
    onClose();
    setTracked(conversation, !conversation.tracked);
  }

  function toggleArchived(): void {
    onClose();
    setStatus(conversation, isArchived ? 'open' : 'archived');
  }

  const rows: ActionRowProps[] = [
    { icon: UserRound, label: t('menu.assign'), onPress: () => onOpenSheet('assign') },
    { icon: AlarmClock, label: t('menu.snooze'), onPress: () => onOpenSheet('snooze') },
    {
      icon: Workflow,
      label: t('menu.startFlow'),
      disabledReason: sendRestriction && t(`errors:request.${sendRestriction}`),
      onPress: () => onOpenSheet('flow'),
    },
    { icon: UserRoundPlus, label: t('menu.addParticipant'), onPress: () => onOpenSheet('participants') },
    conversation.tracked
      ? { icon: StarOff, label: t('menu.untrack'), onPress: toggleTracked }
      : { icon: Star, label: t('menu.track'), onPress: toggleTracked },
    isArchived
      ? { icon: ArchiveRestore, label: t('menu.retrieve'), onPress: toggleArchived }
      : { icon: Archive, label: t('menu.archive'), onPress: toggleArchived },
  ];

  return (
    <Sheet isOpen={isOpen} onClose={onClose} accessibilityLabel={t('menu.title')}>
      {rows.map((row) => (
        <ActionRow key={row.label} {...row} disabledReason={offlineReason ?? row.disabledReason} />
      ))}
    </Sheet>
  );
}
