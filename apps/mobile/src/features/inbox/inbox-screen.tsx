import { spacing } from '@inbox/design-tokens';
import { normalizeSearchText } from '@inbox/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServerTime } from '../../store/connection/use-server-time';
import { selectInboxListId } from '../../store/conversations/conversation-selectors';
import { useAppSelector } from '../../store/hooks';
import { SearchField } from '../../ui/forms/search-field';
import { LargeHeader } from '../../ui/layout/headers';
import { Screen } from '../../ui/layout/screen';
import { OfflineBanner } from '../requests/offline-banner';
import { WorkspaceButton } from '../workspaces/workspace-button';
import { FilterBar } from './filters/filter-bar';
import { ConversationList } from './list/conversation-list';
import { RowContext } from './row/row-context';
import { RowMenu } from './row/row-menu';
import { SearchResults } from './search/search-results';
import { UnsentMessagesBanner } from './unsent-messages-banner';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation(['inbox', 'common']);
  const listId = useAppSelector(selectInboxListId);
  const now = useServerTime(millisecondsInMinute);
  const [searchText, setSearchText] = useState('');
  const [menuConversationId, setMenuConversationId] = useState<string | null>(null);
  const rowContext = useMemo(() => ({ now, openMenu: setMenuConversationId }), [now]);
  const isSearching = normalizeSearchText(searchText) !== '';

  return (
    <Screen>
      <LargeHeader title={t('common:tabs.inbox')} trailing={<WorkspaceButton />} />
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('search.placeholder')}
        style={[styles.search, isSearching && styles.searchAboveResults]}
      />
      {!isSearching && <FilterBar />}
      <OfflineBanner />
      <UnsentMessagesBanner />
      <RowContext value={rowContext}>
        {isSearching ? <SearchResults search={searchText.trim()} /> : <ConversationList key={listId} />}
      </RowContext>
      {menuConversationId !== null && (
        <RowMenu conversationId={menuConversationId} onClose={() => setMenuConversationId(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  searchAboveResults: { marginBottom: spacing.sm },
});
