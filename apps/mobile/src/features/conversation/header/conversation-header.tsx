import { spacing } from '@inbox/design-tokens';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/controls/icon-button';
import { Divider } from '../../../ui/display/divider';
import { BackButton } from '../../../ui/layout/headers';
import { useConversationActions } from '../../conversation-actions/use-conversation-actions';
import { useOfflineReason } from '../../requests/use-offline-reason';
import { ContactButton } from './contact-button';
import { HeaderChips } from './header-chips';
import type { HeaderProps } from './header-props';

export function ConversationHeader({ conversation, onOpenSheet }: HeaderProps): ReactNode {
  const { t } = useTranslation('conversation');
  const offlineReason = useOfflineReason();
  const { setStatus } = useConversationActions();
  const isResolved = conversation.status === 'resolved';

  return (
    <View>
      <View style={styles.titleRow}>
        <BackButton />
        <ContactButton conversation={conversation} />
        <IconButton
          icon={CircleCheck}
          color={isResolved ? 'success' : 'text'}
          label={t(isResolved ? 'header.reopen' : 'header.resolve')}
          disabledReason={offlineReason}
          onPress={() => setStatus(conversation, isResolved ? 'open' : 'resolved')}
        />
        <IconButton icon={Ellipsis} label={t('menu.title')} onPress={() => onOpenSheet('menu')} />
      </View>
      <View style={styles.chips}>
        <HeaderChips conversation={conversation} onOpenSheet={onOpenSheet} />
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', minHeight: 48, paddingEnd: spacing.xs },
  chips: { paddingBottom: spacing.xs },
});
