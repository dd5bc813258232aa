import { size, spacing } from '@inbox/design-tokens';
import type { Conversation } from '@inbox/domain';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardGestureArea } from 'react-native-keyboard-controller';
import { useAppSelector } from '../../../store/hooks';
import { selectThread } from '../../../store/messages/messages-slice';
import { loadNewerMessages, loadOlderMessages } from '../../../store/messages/thread-thunks';
import { ErrorBanner } from '../../../ui/feedback/banner';
import { Spinner } from '../../../ui/feedback/spinner';
import { JumpToLatestButton } from '../rows/jump-to-latest-button';
import { MessageRow } from '../rows/message-row';
import type { ThreadRow } from './thread-rows';
import { useHistoryPage, type HistoryPage } from './use-history-page';
import { AUTO_SCROLL_DISTANCE, useLatestMessageScroll } from './use-latest-message-scroll';
import { useScrollToMessage, type ScrollRequest } from './use-scroll-to-message';

const INITIAL_ROW_COUNT = 14;
const MOUNTED_SCREEN_COUNT = 7;

export interface MessageListProps {
  conversation: Conversation;
  rows: ThreadRow[];
  scrollRequest: ScrollRequest | null;
}

/** Inverted, so that an older page or a change of height leaves the latest message in position. */
export function MessageList({ conversation, rows, scrollRequest }: MessageListProps): ReactNode {
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const { hasOlder, hasNewer } = useAppSelector((state) => selectThread(state, conversation.id));
  const olderPage = useHistoryPage(hasOlder, loadOlderMessages(conversation.id));
  const newerPage = useHistoryPage(hasNewer, loadNewerMessages(conversation.id));
  const { isAtLatest, handleScroll, jumpToLatest } = useLatestMessageScroll(listRef, conversation.id, rows[0]?.key);
  const scrollTarget = useScrollToMessage(listRef, rows, scrollRequest);

  function handleJumpToLatest(): void {
    scrollTarget.cancelRequest();
    jumpToLatest();
  }

  return (
    <KeyboardGestureArea interpolator="ios" style={styles.container}>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={rows}
        renderItem={({ item: { key, ...row } }) => (
          <MessageRow {...row} marker={key === scrollTarget.rowKey && scrollTarget.marker} />
        )}
        initialNumToRender={INITIAL_ROW_COUNT}
        removeClippedSubviews={false}
        windowSize={MOUNTED_SCREEN_COUNT}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: isAtLatest ? AUTO_SCROLL_DISTANCE : undefined,
        }}
        ListHeaderComponent={<HistoryPageStatus page={newerPage} />}
        ListFooterComponent={<HistoryPageStatus page={olderPage} />}
        ListFooterComponentStyle={hasOlder && styles.olderPageArea}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
        }
        onScroll={handleScroll}
        // A newer page would shift the row to which the list is scrolling.
        onStartReached={scrollTarget.rowKey === undefined ? newerPage.loadPage : undefined}
        onStartReachedThreshold={0.5}
        onEndReached={olderPage.loadPage}
        onEndReachedThreshold={1}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        // In an inverted list, a tap on the iOS status bar would scroll to the bottom.
        scrollsToTop={false}
      />
      {!isAtLatest && <JumpToLatestButton inboundCount={conversation.inboundCount} onPress={handleJumpToLatest} />}
    </KeyboardGestureArea>
  );
}

function HistoryPageStatus({ page }: { page: HistoryPage }): ReactNode {
  const { t } = useTranslation(['conversation', 'common']);
  return (
    <View style={styles.pageStatus}>
      {page.status === 'loading' && <Spinner style={styles.spinner} />}
      {page.status === 'failed' && (
        <ErrorBanner message={t('thread.pageFailed')} action={{ label: t('common:retry'), onPress: page.loadPage }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  pageStatus: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  // Without the reserved height, the spinner would appear above the viewport of a list that is scrolled to its end.
  olderPageArea: { minHeight: size.touchTarget + 2 * spacing.xs },
  spinner: { height: size.touchTarget },
});
