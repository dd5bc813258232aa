import { spacing } from '@inbox/design-tokens';
import Ban from 'lucide-react-native/icons/ban';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGetCustomFieldsQuery, useGetTagsQuery, type ContactFilters } from '../../../store/contacts/contacts-api';
import { FilterChip } from '../../../ui/controls/filter-chip';
import { ResettableChipRow } from '../../../ui/controls/resettable-chip-row';
import { toggleValue } from '../../../ui/controls/toggle-value';
import { SearchField } from '../../../ui/forms/search-field';
import { LargeHeader } from '../../../ui/layout/headers';
import { Screen } from '../../../ui/layout/screen';
import { useHasLargeText } from '../../../ui/text/use-has-large-text';
import { OfflineBanner } from '../../requests/offline-banner';
import { useOfflineReason } from '../../requests/use-offline-reason';
import { useDebouncedSearch } from '../../search/use-debounced-search';
import { openNewContact } from '../contact-navigation';
import { ContactList } from './contact-list';

export function ContactsScreen(): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const { data: tags } = useGetTagsQuery();
  // A listed contact's card needs the field definitions to show its values at once, and while offline.
  useGetCustomFieldsQuery();
  const offlineReason = useOfflineReason();
  const hasLargeText = useHasLargeText();
  const [searchText, setSearchText] = useState('');
  const [tagIds, setTagIds] = useState<string[]>([]);
  const [isBlockedOnly, setIsBlockedOnly] = useState(false);
  const search = useDebouncedSearch(searchText.trim());
  // A tag that an administrator deletes stops filtering, because its chip can no longer be cleared.
  const selectedTags = useMemo(() => tags?.filter(({ id }) => tagIds.includes(id)) ?? [], [tags, tagIds]);

  const filters = useMemo<ContactFilters>(
    () => ({
      search: search === '' ? undefined : search,
      tagId: selectedTags.length === 0 ? undefined : selectedTags.map(({ id }) => id),
      blocked: isBlockedOnly ? true : undefined,
    }),
    [search, selectedTags, isBlockedOnly],
  );

  const clearFilters = useCallback(() => {
    setTagIds([]);
    setIsBlockedOnly(false);
  }, []);

  return (
    <Screen>
      <LargeHeader
        title={t('common:tabs.contacts')}
        trailing={
          <FilterChip
            isSelected
            aria-selected={undefined}
            icon={hasLargeText ? undefined : Plus}
            label={t('common:add')}
            disabledReason={offlineReason}
            onPress={openNewContact}
          />
        }
      />
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('list.search')}
        style={styles.search}
      />
      <ResettableChipRow
        isFiltered={isBlockedOnly || selectedTags.length > 0}
        resetLabel={t('list.resetFilters')}
        onReset={clearFilters}
      >
        <FilterChip
          icon={Ban}
          label={t('blocked')}
          isSelected={isBlockedOnly}
          onPress={() => setIsBlockedOnly(!isBlockedOnly)}
        />
        {tags?.map(({ id, label }) => (
          <FilterChip
            key={id}
            label={label}
            isSelected={tagIds.includes(id)}
            onPress={() => setTagIds(toggleValue(tagIds, id))}
          />
        ))}
      </ResettableChipRow>
      <OfflineBanner message={t('offline')} />
      <ContactList filters={filters} onClearFilters={clearFilters} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
});
