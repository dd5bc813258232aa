import { spacing } from '@inbox/design-tokens';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectInboxFilters } from '../../../store/conversations/inbox-filters-slice';
import { markAllConversationsRead } from '../../../store/conversations/inbox-thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { TextButton } from '../../../ui/controls/text-button';
import { useToast } from '../../../ui/feedback/toast';
import { ConfirmSheet } from '../../../ui/sheets/confirm-sheet';
import { Text } from '../../../ui/text/text';
import { useOfflineReason } from '../../requests/use-offline-reason';
import { useServerAction } from '../../requests/use-server-action';

/** Asks first, because it cannot be undone and also covers conversations that other filters hide. */
function MarkAllReadButton(): ReactNode {
  const { t } = useTranslation('inbox');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const runServerAction = useServerAction();
  const offlineReason = useOfflineReason();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    runServerAction(async () => {
      await dispatch(markAllConversationsRead());
      showToast({ message: t('markAllRead.done'), icon: MailOpen });
    });
  }

  return (
    <>
      <TextButton
        variant="subhead"
        label={t('actions.markAllRead')}
        disabledReason={offlineReason}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={MailOpen}
        title={t('markAllRead.title')}
        message={t('markAllRead.message')}
        confirmLabel={t('actions.markRead')}
        onConfirm={handleConfirm}
      />
    </>
  );
}

export function ListHeader(): ReactNode {
  const { t } = useTranslation('inbox');
  const { unread, needsReply } = useAppSelector(selectInboxFilters);
  if (!unread && !needsReply) {
    return null;
  }
  return (
    <View style={styles.header}>
      <Text variant="subhead" color="textSecondary">
        {t(needsReply ? 'filters.longestWaitFirst' : 'filters.newestFirst')}
      </Text>
      {unread && <MarkAllReadButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: spacing.xxxl,
    paddingHorizontal: spacing.lg,
  },
});
