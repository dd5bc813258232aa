import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilterChip } from '../../../ui/controls/filter-chip';
import { ResettableChipRow } from '../../../ui/controls/resettable-chip-row';
import { AssigneeFilter } from './assignee-filter';
import { ChannelFilter } from './channel-filter';
import { StatusFilter } from './status-filter';
import { useInboxFilters } from './use-inbox-filters';

function ToggleFilter({ name }: { name: 'unread' | 'needsReply' | 'tracked' | 'snoozed' }): ReactNode {
  const { t } = useTranslation('inbox');
  const { filters, updateFilters } = useInboxFilters();
  return (
    <FilterChip
      label={t(`filters.${name}`)}
      isSelected={filters[name]}
      onPress={() => updateFilters({ [name]: !filters[name] })}
    />
  );
}

export const FilterBar = memo(function FilterBar() {
  const { t } = useTranslation('inbox');
  const { isFiltered, clearFilters } = useInboxFilters();

  return (
    <View testID="filter-bar">
      <ResettableChipRow isFiltered={isFiltered} resetLabel={t('filters.reset')} onReset={clearFilters}>
        <ToggleFilter name="unread" />
        <ToggleFilter name="needsReply" />
        <AssigneeFilter />
        <ChannelFilter />
        <StatusFilter />
        <ToggleFilter name="tracked" />
        <ToggleFilter name="snoozed" />
      </ResettableChipRow>
    </View>
  );
});
