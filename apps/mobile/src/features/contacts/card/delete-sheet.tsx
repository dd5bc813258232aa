import { radius, spacing } from '@inbox/design-tokens';
import type { ContactDeletionPlan } from '@inbox/domain';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { removeCachedContact } from '../../../store/contacts/contact-cache';
import { useDeleteContactMutation, useGetContactDeletionPlanQuery } from '../../../store/contacts/contacts-api';
import { useAppDispatch } from '../../../store/hooks';
import { useToast } from '../../../ui/feedback/toast';
import { Confirmation } from '../../../ui/sheets/confirm-sheet';
import { Sheet } from '../../../ui/sheets/sheet';
import { Text } from '../../../ui/text/text';
import { createThemedStyles } from '../../../ui/theme/theme';
import { ListQueryFallback } from '../../requests/list-query-fallback';
import { useServerAction } from '../../requests/use-server-action';
import { useContactName } from '../contact-name';
import { leaveDeletedContact } from '../contact-navigation';
import type { ContactSheetProps } from './contact-sheet-props';

const COUNT_NAMES = ['conversationCount', 'messageCount', 'mediaCount', 'noteCount'] as const;

export function DeleteSheet({ isOpen, contact, onClose }: ContactSheetProps): ReactNode {
  const { t } = useTranslation('contacts');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} accessibilityLabel={t('deletion.action')}>
      <DeletionConfirmation contact={contact} onClose={onClose} />
    </Sheet>
  );
}

function DeletionConfirmation({ contact, onClose }: Omit<ContactSheetProps, 'isOpen'>): ReactNode {
  const { t } = useTranslation('contacts');
  const dispatch = useAppDispatch();
  const name = useContactName(contact);
  const planQuery = useGetContactDeletionPlanQuery(contact.id);
  const [deleteContact, { isLoading }] = useDeleteContactMutation();
  const runServerAction = useServerAction();
  const showToast = useToast();

  async function confirmDeletion(): Promise<void> {
    await deleteContact(contact.id).unwrap();
    dispatch(removeCachedContact(contact.id));
    onClose();
    leaveDeletedContact();
    showToast({ icon: Trash, message: t('deletion.done') });
  }

  return (
    <Confirmation
      isDestructive
      icon={Trash}
      title={t('deletion.title', { name })}
      message={t('deletion.message')}
      confirmLabel={t('deletion.action')}
      isLoading={isLoading}
      isConfirmDisabled={planQuery.data === undefined}
      onConfirm={() => runServerAction(confirmDeletion)}
      onClose={onClose}
    >
      {planQuery.data ? <DeletionCounts plan={planQuery.data} /> : <ListQueryFallback query={planQuery} />}
    </Confirmation>
  );
}

function DeletionCounts({ plan }: { plan: ContactDeletionPlan }): ReactNode {
  const { t } = useTranslation('contacts');
  const styles = useStyles();
  return (
    <View style={styles.counts}>
      {COUNT_NAMES.map((countName) => (
        <View key={countName} accessible testID={countName} style={styles.countRow}>
          <Text color="textSecondary">{t(`deletion.${countName}`)}</Text>
          <Text weight={600}>{plan[countName]}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  counts: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.field, backgroundColor: colors.surfaceMuted },
  countRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
}));
