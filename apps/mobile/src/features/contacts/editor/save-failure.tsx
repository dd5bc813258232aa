import { radius } from '@inbox/design-tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequestError } from '../../../api/api-error';
import { useGetContactQuery } from '../../../store/contacts/contacts-api';
import { Banner } from '../../../ui/feedback/banner';
import { ConfirmSheet } from '../../../ui/sheets/confirm-sheet';
import { createThemedStyles } from '../../../ui/theme/theme';
import { openContact } from '../contact-navigation';
import { ContactRow } from '../list/contact-row';
import { SectionFallback } from '../section-fallback';

export function SaveFailure({ error, onDismiss }: { error: RequestError; onDismiss: () => void }): ReactNode {
  const { t } = useTranslation('errors');
  const { contactId } = error.details;
  if (error.code === 'duplicate_contact' && typeof contactId === 'string') {
    return <DuplicateSheet contactId={contactId} onClose={onDismiss} />;
  }
  return <Banner tone="danger" icon={CircleAlert} message={t(`request.${error.code}`)} />;
}

/** The existing contact opens above the editor, which keeps its values. */
function DuplicateSheet({ contactId, onClose }: { contactId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const styles = useStyles();
  const contactQuery = useGetContactQuery(contactId);

  function openDuplicate(): void {
    onClose();
    openContact(contactId);
  }

  return (
    <ConfirmSheet
      isOpen
      icon={UserRoundCheck}
      title={t('editor.duplicateTitle')}
      message={t('editor.duplicateMessage')}
      confirmLabel={t('editor.openDuplicate')}
      cancelLabel={t('common:keepEditing')}
      onConfirm={openDuplicate}
      onClose={onClose}
    >
      {contactQuery.data ? (
        <ContactRow contact={contactQuery.data} onSelect={openDuplicate} style={styles.contact} />
      ) : (
        <SectionFallback query={contactQuery} />
      )}
    </ConfirmSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  contact: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.card },
}));
