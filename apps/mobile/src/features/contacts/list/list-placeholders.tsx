import { spacing } from '@inbox/design-tokens';
import ListFilter from 'lucide-react-native/icons/list-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ContactFilters } from '../../../store/contacts/contacts-api';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { Skeleton, SkeletonGroup } from '../../../ui/feedback/skeleton';
import { openNewContact } from '../contact-navigation';
import { CONTACT_AVATAR_SIZE } from './contact-row';

const SKELETON_NAME_WIDTHS = ['52%', '64%', '46%', '58%', '50%', '66%', '44%', '56%'] as const;

export function ListSkeleton(): ReactNode {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {SKELETON_NAME_WIDTHS.map((width, rowIndex) => (
        <View key={width} style={[styles.row, { opacity: 1 - rowIndex / SKELETON_NAME_WIDTHS.length }]}>
          <Skeleton width={CONTACT_AVATAR_SIZE} height={CONTACT_AVATAR_SIZE} />
          <View style={styles.lines}>
            <Skeleton width={width} />
            <Skeleton width="36%" height={10} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

interface EmptyListProps {
  filters: ContactFilters;
  onClearFilters: () => void;
}

export function EmptyList({ filters, onClearFilters }: EmptyListProps): ReactNode {
  const { t } = useTranslation('contacts');
  const addAction = { label: t('list.add'), onPress: openNewContact };

  if (filters.tagId !== undefined || filters.blocked !== undefined) {
    return (
      <EmptyState
        icon={ListFilter}
        title={t('list.filteredTitle')}
        message={t('list.filteredMessage')}
        action={{ label: t('list.clearFilters'), onPress: onClearFilters }}
      />
    );
  }
  if (filters.search !== undefined) {
    return (
      <EmptyState icon={SearchX} title={t('list.noMatchTitle')} message={t('list.noMatchMessage')} action={addAction} />
    );
  }
  return <EmptyState icon={Users} title={t('list.emptyTitle')} message={t('list.emptyMessage')} action={addAction} />;
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xxl, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
