import { spacing } from '@inbox/design-tokens';
import { truncateText, type MessageSearchResult } from '@inbox/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ListRenderItem } from 'react-native';
import { selectIsOffline } from '../../../store/connection/connection-slice';
import { useAppSelector } from '../../../store/hooks';
import { TextButton } from '../../../ui/controls/text-button';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { ScreenList } from '../../../ui/layout/screen-list';
import { Text } from '../../../ui/text/text';
import { NextPageFooter } from '../../requests/next-page-footer';
import { RequestErrorState } from '../../requests/request-error-state';
import { RowsSkeleton } from '../list/rows-skeleton';
import { ConversationRow } from '../row/conversation-row';
import { MessageResultRow } from './message-result-row';
import { useSearch, type Search } from './use-search';

const MAX_QUOTED_SEARCH_LENGTH = 40;

type ResultItem =
  | { type: 'heading'; key: 'conversations' | 'messages' }
  | { type: 'conversation'; key: string }
  | { type: 'showMore'; key: 'showMore' }
  | { type: 'message'; key: string; result: MessageSearchResult };

function createItems({ conversationIds, hasMoreConversations, messageResults }: Search): ResultItem[] {
  const items: ResultItem[] = [];
  if (conversationIds.length > 0) {
    items.push({ type: 'heading', key: 'conversations' });
    conversationIds.forEach((key) => items.push({ type: 'conversation', key }));
  }
  if (hasMoreConversations) {
    items.push({ type: 'showMore', key: 'showMore' });
  }
  if (messageResults.length > 0) {
    items.push({ type: 'heading', key: 'messages' });
    messageResults.forEach((result) => items.push({ type: 'message', key: result.message.id, result }));
  }
  return items;
}

export function SearchResults({ search }: { search: string }): ReactNode {
  const { t } = useTranslation('inbox');
  const isOffline = useAppSelector(selectIsOffline);
  const results = useSearch(search);
  const { isLoading, error, retry } = results;
  const items = createItems(results);
  const hasFooter = items.length > 0 && !isOffline && (isLoading || error !== null);

  const renderItem: ListRenderItem<ResultItem> = ({ item }) => {
    switch (item.type) {
      case 'heading':
        return (
          <Text role="heading" variant="subhead" weight={600} color="textSecondary" style={styles.heading}>
            {t(`search.${item.key}`)}
          </Text>
        );
      case 'conversation':
        return <ConversationRow conversationId={item.key} search={search} />;
      case 'showMore':
        return <TextButton variant="subhead" label={t('search.showMore')} onPress={results.loadMoreConversations} />;
      case 'message':
        return <MessageResultRow {...item.result} search={search} />;
    }
  };

  function renderPlaceholder(): ReactElement {
    if (isLoading) {
      return <RowsSkeleton />;
    }
    const title = t('search.emptyTitle', { search: truncateText(search, MAX_QUOTED_SEARCH_LENGTH) });
    return (
      <View style={styles.placeholder}>
        {error ? (
          <RequestErrorState error={error} onRetry={retry} />
        ) : (
          <EmptyState icon={SearchX} title={title} message={t('search.emptyMessage')} />
        )}
      </View>
    );
  }

  return (
    <ScreenList
      testID="search-result-list"
      data={items}
      renderItem={renderItem}
      onEndReached={results.loadMoreMessages}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={hasFooter ? <NextPageFooter hasFailed={!isLoading} onRetry={retry} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  // Near the top, because the keyboard covers the center of the screen.
  placeholder: { paddingTop: spacing.xxxl },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
