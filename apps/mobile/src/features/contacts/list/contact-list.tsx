import { spacing } from '@inbox/design-tokens';
import type { Tag } from '@inbox/domain';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useGetTagsQuery, type ContactFilters } from '../../../store/contacts/contacts-api';
import { Divider } from '../../../ui/display/divider';
import { PullToRefresh } from '../../../ui/feedback/pull-to-refresh';
import { ScreenList } from '../../../ui/layout/screen-list';
import { Text } from '../../../ui/text/text';
import { NextPageFooter } from '../../requests/next-page-footer';
import { RequestErrorState } from '../../requests/request-error-state';
import { openContact } from '../contact-navigation';
import { CONTACT_AVATAR_SIZE, ContactRow } from './contact-row';
import { createListItems, type ContactListItem } from './contact-sections';
import { EmptyList, ListSkeleton } from './list-placeholders';
import { useContactList } from './use-contact-list';

const DIVIDER_INSET = spacing.lg + CONTACT_AVATAR_SIZE + spacing.md;

interface ContactListProps {
  filters: ContactFilters;
  onClearFilters: () => void;
}

export const ContactList = memo(function ContactList({ filters, onClearFilters }: ContactListProps) {
  const tags = useSortedTags(filters.tagId);
  const { contacts, isLoading, error, hasNextPage, loadNextPage, refetch } = useContactList(filters);
  const items = useMemo(() => createListItems(contacts), [contacts]);
  const hasError = error !== undefined;

  function renderItem({ item }: ListRenderItemInfo<ContactListItem>): ReactElement {
    if (item.type === 'header') {
      return (
        <Text role="heading" variant="subhead" weight={600} color="textSecondary" style={styles.sectionHeader}>
          {item.title}
        </Text>
      );
    }
    return (
      <View>
        {!item.isFirstInSection && <Divider insetStart={DIVIDER_INSET} />}
        <ContactRow contact={item.contact} tags={tags} search={filters.search} onSelect={openContact} />
      </View>
    );
  }

  function renderPlaceholder(): ReactElement {
    if (hasError) {
      return <RequestErrorState error={error} onRetry={refetch} />;
    }
    return isLoading ? <ListSkeleton /> : <EmptyList filters={filters} onClearFilters={onClearFilters} />;
  }

  return (
    <ScreenList
      // The key resets the scroll position when `filters` change.
      key={JSON.stringify(filters)}
      testID="contact-list"
      data={items}
      renderItem={renderItem}
      onEndReached={hasNextPage && !hasError ? loadNextPage : undefined}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        hasNextPage && items.length > 0 ? <NextPageFooter hasFailed={hasError} onRetry={loadNextPage} /> : null
      }
      refreshControl={<PullToRefresh onRefresh={refetch} />}
    />
  );
});

/** A row shows only the contact's first tag, so the tags that filter the list come first. */
function useSortedTags(filterTagIds: ContactFilters['tagId']): Tag[] {
  const { data: tags } = useGetTagsQuery();
  return useMemo(() => {
    const selectedIds = new Set(filterTagIds);
    return [...(tags ?? [])].sort(
      (first, second) => Number(selectedIds.has(second.id)) - Number(selectedIds.has(first.id)),
    );
  }, [tags, filterTagIds]);
}

const styles = StyleSheet.create({
  sectionHeader: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xxs },
});
