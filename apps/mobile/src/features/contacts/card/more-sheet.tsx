import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../../ui/sheets/action-row';
import { Sheet } from '../../../ui/sheets/sheet';
import { useCopyText } from '../../../ui/use-copy-text';
import { useContactName } from '../contact-name';
import type { ContactSheetProps } from './contact-sheet-props';
import type { CardAction } from './use-card-actions';

interface MoreSheetProps extends ContactSheetProps {
  /** Listed after the copy actions. */
  actions: CardAction[];
}

export function MoreSheet({ isOpen, contact, actions, onClose }: MoreSheetProps): ReactNode {
  const { t } = useTranslation('contacts');
  const name = useContactName(contact);
  const copyText = useCopyText();
  const { phone, email } = contact;

  const copyActions: CardAction[] = [];
  if (phone !== null) {
    copyActions.push({ icon: Copy, label: t('card.copyPhone'), onPress: () => copyText(phone) });
  }
  if (email !== null) {
    copyActions.push({ icon: Copy, label: t('card.copyEmail'), onPress: () => copyText(email) });
  }

  function runAction(action: CardAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={name}>
      {[...copyActions, ...actions].map((action) => (
        <ActionRow key={action.label} {...action} onPress={() => runAction(action)} />
      ))}
    </Sheet>
  );
}
