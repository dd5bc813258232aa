import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../ui/sheets/confirm-sheet';
import { useContactName } from '../contact-name';
import type { ContactSheetProps } from './contact-sheet-props';
import { useSetBlocked } from './use-set-blocked';

export function BlockSheet({ isOpen, contact, onClose }: ContactSheetProps): ReactNode {
  const { t } = useTranslation('contacts');
  const name = useContactName(contact);
  const setBlocked = useSetBlocked(contact.id);

  function handleConfirm(): void {
    onClose();
    setBlocked(true);
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      isDestructive
      icon={Ban}
      title={t('blocking.title', { name })}
      message={t('blocking.message')}
      confirmLabel={t('blocking.block')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
