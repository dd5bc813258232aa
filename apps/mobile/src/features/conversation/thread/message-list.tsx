import { size, spacing } from '@inbox/design-tokens';
import type { Conversation } from '@inbox/domain';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardGestureArea } from 'react-native-keyboard-controller';
import { useAppSelector } from '../../../store/hooks';
import { loadNewerMessages, loadOlderMessages } from '../../../store/messages/message-thunks';
import { selectThread } from '../../../store/messages/messages-slice';
import { ErrorBanner } from '../../../ui/feedback/banner';
import { Spinner } from '../../../ui/feedback/spinner';
import { JumpToLatestButton } from '../rows/jump-to-latest-button';
import { MessageRow } from '../rows/message-row';
import type { ThreadRow } from './thread-rows';
import { useHistoryPage, type HistoryPage } from './use-history-page';
import { AUTO_SCROLL_DISTANCE, useLatestMessageScroll } from './use-latest-message-scroll';
import { useMessageHighlight, type HighlightRequest } from './use-message-highlight';

const CONTENT_POSITION_OPTIONS = { autoscrollToTopThreshold: AUTO_SCROLL_DISTANCE };

export interface MessageListProps {
  conversation: Conversation;
  rows: ThreadRow[];
  highlightRequest: HighlightRequest | null;
}

/** Inverted, so that an older page or a change of height leaves the latest message in position. */
export function MessageList({ conversation, rows, highlightRequest }: MessageListProps): ReactNode {
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const { hasOlder, hasNewer } = useAppSelector((state) => selectThread(state, conversation.id));
  const olderPage = useHistoryPage(hasOlder, loadOlderMessages(conversation.id));
  const newerPage = useHistoryPage(hasNewer, loadNewerMessages(conversation.id));
  const { isAtLatest, handleScroll, jumpToLatest } = useLatestMessageScroll(listRef, conversation.id, rows[0]?.key);
  const highlightedKey = useMessageHighlight(listRef, rows, isLaidOut ? highlightRequest : null);

  const renderRow = useCallback<ListRenderItem<ThreadRow>>(
    ({ item: { key, ...row } }) => <MessageRow {...row} isHighlighted={key === highlightedKey} />,
    [highlightedKey],
  );

  return (
    <KeyboardGestureArea interpolator="ios" style={styles.container}>
      <FlashList
        ref={listRef}
        testID="message-list"
        inverted
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={isAtLatest ? CONTENT_POSITION_OPTIONS : undefined}
        ListHeaderComponent={<HistoryPageStatus page={newerPage} />}
        ListFooterComponent={<HistoryPageStatus page={olderPage} />}
        onLoad={() => setIsLaidOut(true)}
        onScroll={handleScroll}
        onStartReached={newerPage.load}
        onEndReached={olderPage.load}
        onEndReachedThreshold={1}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
      {!isAtLatest && <JumpToLatestButton inboundCount={conversation.inboundCount} onPress={jumpToLatest} />}
    </KeyboardGestureArea>
  );
}

function getRowKey(row: ThreadRow): string {
  return row.key;
}

function getRowType(row: ThreadRow): string {
  return row.message.kind;
}

function HistoryPageStatus({ page }: { page: HistoryPage }): ReactNode {
  const { t } = useTranslation(['conversation', 'common']);
  return (
    <View style={styles.pageStatus}>
      {page.status === 'loading' && <Spinner style={styles.spinner} />}
      {page.status === 'failed' && (
        <ErrorBanner message={t('thread.pageFailed')} action={{ label: t('common:retry'), onPress: page.load }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  pageStatus: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  spinner: { height: size.touchTarget },
});
