import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectConversation } from '../../../store/conversations/conversation-selectors';
import { useAppSelector } from '../../../store/hooks';
import { ActionRow, type ActionRowProps } from '../../../ui/sheets/action-row';
import { Sheet } from '../../../ui/sheets/sheet';
import { useContactName } from '../../contacts/contact-name';
import { AssignSheet } from '../../conversation-actions/assign-sheet';
import type { ConversationSheetContentProps } from '../../conversation-actions/conversation-sheet-props';
import { SnoozeSheet } from '../../conversation-actions/snooze-sheet';
import { STATUS_APPEARANCE } from '../../conversation-actions/status-appearance';
import { useConversationActions } from '../../conversation-actions/use-conversation-actions';
import { useOfflineReason } from '../../requests/use-offline-reason';
import { useTriageActions } from './use-triage-actions';

function MenuSheets({ conversation, onClose }: ConversationSheetContentProps): ReactNode {
  const { t } = useTranslation('conversation');
  const [openSheet, setOpenSheet] = useState<'menu' | 'assign' | 'snooze'>('menu');
  const contactName = useContactName(conversation.contact);
  const offlineReason = useOfflineReason();
  const { setTracked, setStatus, setSnoozedUntil } = useConversationActions();
  const { toggleRead, toggleArchived } = useTriageActions(conversation);
  const { tracked, snoozedUntil, status } = conversation;

  function createHandler(applyChange: () => void): () => void {
    return () => {
      onClose();
      applyChange();
    };
  }

  const resolveItem = {
    icon: STATUS_APPEARANCE.resolved.icon,
    label: t('header.resolve'),
    onPress: createHandler(() => setStatus(conversation, 'resolved')),
  };
  const items: ActionRowProps[] = [
    {
      icon: tracked ? StarOff : Star,
      label: t(tracked ? 'menu.untrack' : 'menu.track'),
      onPress: createHandler(() => setTracked(conversation, !tracked)),
    },
    { icon: UserRound, label: t('menu.assign'), onPress: () => setOpenSheet('assign') },
    snoozedUntil === null
      ? { icon: AlarmClock, label: t('menu.snooze'), onPress: () => setOpenSheet('snooze') }
      : {
          icon: AlarmClockOff,
          label: t('banners.unsnooze'),
          onPress: createHandler(() => setSnoozedUntil(conversation, null)),
        },
    { icon: toggleRead.icon, label: toggleRead.fullLabel, onPress: createHandler(toggleRead.onTrigger) },
    ...(status === 'open' || status === 'pending' ? [resolveItem] : []),
    { icon: toggleArchived.icon, label: toggleArchived.fullLabel, onPress: createHandler(toggleArchived.onTrigger) },
  ];

  return (
    <>
      <Sheet isOpen={openSheet === 'menu'} onClose={onClose} title={contactName}>
        {items.map((item) => (
          <ActionRow key={item.label} {...item} disabledReason={offlineReason} />
        ))}
      </Sheet>
      <AssignSheet isOpen={openSheet === 'assign'} conversation={conversation} onClose={onClose} />
      <SnoozeSheet isOpen={openSheet === 'snooze'} conversation={conversation} onClose={onClose} />
    </>
  );
}

export function RowMenu({ conversationId, onClose }: { conversationId: string; onClose: () => void }): ReactNode {
  const conversation = useAppSelector((state) => selectConversation(state, conversationId));
  return conversation && <MenuSheets conversation={conversation} onClose={onClose} />;
}
