import { spacing } from '@inbox/design-tokens';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getAttachment, type OutboxEntry } from '../../store/outbox/outbox-entry';
import { selectConversationOutbox } from '../../store/outbox/outbox-slice';
import { cancelOutboxEntry } from '../../store/outbox/outbox-thunks';
import { IconButton } from '../../ui/controls/icon-button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListGroup } from '../../ui/layout/list-group';
import { Text } from '../../ui/text/text';
import { useCopyText } from '../../ui/use-copy-text';
import { createQueuedMessage } from './thread/thread-message';

/** Shown after the user loses access. It lists their unsent messages, so that the text can still be copied. */
export function ConversationUnavailable({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation('conversation');
  const insets = useSafeAreaInsets();
  const outboxEntries = useAppSelector((state) => selectConversationOutbox(state, conversationId));
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
      <EmptyState
        icon={MessageCircleOff}
        title={t('unavailable.title')}
        message={t('unavailable.message')}
        action={{ label: t('unavailable.action'), onPress: () => router.dismissTo('/') }}
      />
      {outboxEntries.length > 0 && (
        <View style={styles.unsentMessages}>
          <ListGroup title={t('unavailable.unsentMessages')}>
            {outboxEntries.map((entry) => (
              <UnsentMessageRow key={entry.clientId} entry={entry} />
            ))}
          </ListGroup>
        </View>
      )}
    </ScrollView>
  );
}

function UnsentMessageRow({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const copyText = useCopyText();
  const { body } = createQueuedMessage(entry);
  return (
    <View style={styles.row}>
      <Text style={styles.text}>{body ?? getAttachment(entry.message)?.fileName}</Text>
      {body ? <IconButton icon={Copy} iconSize={20} label={t('copy')} onPress={() => copyText(body)} /> : null}
      <IconButton
        icon={Trash}
        iconSize={20}
        color="danger"
        label={t('delete')}
        onPress={() => dispatch(cancelOutboxEntry(entry.clientId))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  unsentMessages: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: spacing.lg, paddingEnd: spacing.xs },
  text: { flex: 1, paddingVertical: spacing.md },
});
