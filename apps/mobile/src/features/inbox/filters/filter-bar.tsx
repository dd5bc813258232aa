import { spacing } from '@inbox/design-tokens';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilterChip, FilterChipRow } from '../../../ui/controls/filter-chip';
import { IconButton } from '../../../ui/controls/icon-button';
import { createThemedStyles } from '../../../ui/theme/theme';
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
  const styles = useStyles();
  const { isFiltered, clearFilters } = useInboxFilters();

  return (
    <View testID="filter-bar" style={styles.bar}>
      <View style={styles.chips}>
        <FilterChipRow>
          <ToggleFilter name="unread" />
          <ToggleFilter name="needsReply" />
          <AssigneeFilter />
          <StatusFilter />
          <ChannelFilter />
          <ToggleFilter name="tracked" />
          <ToggleFilter name="snoozed" />
        </FilterChipRow>
      </View>
      {/* Outside the scroll view, so that a filter whose chip is off screen never hides customers unnoticed. */}
      {isFiltered && (
        <View style={styles.reset}>
          <View style={styles.separator} />
          <IconButton
            icon={FunnelX}
            iconSize={20}
            color="accentText"
            label={t('filters.reset')}
            onPress={clearFilters}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xxs },
  chips: { flex: 1 },
  reset: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, paddingEnd: spacing.xs },
  separator: { width: 1, height: 34, backgroundColor: colors.border },
}));
