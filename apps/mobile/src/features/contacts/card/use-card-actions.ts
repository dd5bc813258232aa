import type { Contact } from '@inbox/domain';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useTranslation } from 'react-i18next';
import { useOfflineReason } from '../../requests/use-offline-reason';
import { useSetBlocked } from './use-set-blocked';

export interface CardAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  disabledReason?: string | null;
  onPress: () => void;
}

/** The actions that appear both at the end of the card and in its More sheet. */
export function useCardActions(
  contact: Contact,
  openConfirmation: (sheet: 'block' | 'delete') => void,
): { blockAction: CardAction; deleteAction: CardAction } {
  const { t } = useTranslation('contacts');
  const disabledReason = useOfflineReason();
  const setBlocked = useSetBlocked(contact.id);

  const blockAction = contact.blocked
    ? { label: t('blocking.unblock'), icon: UserRoundCheck, onPress: () => setBlocked(false) }
    : { label: t('blocking.block'), icon: Ban, isDestructive: true, onPress: () => openConfirmation('block') };

  return {
    blockAction: { ...blockAction, disabledReason },
    deleteAction: {
      label: t('deletion.action'),
      icon: Trash,
      isDestructive: true,
      disabledReason,
      onPress: () => openConfirmation('delete'),
    },
  };
}
