import { spacing } from '@inbox/design-tokens';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectIsOffline } from '../../store/connection/connection-slice';
import { useAppSelector } from '../../store/hooks';
import { Skeleton, SkeletonGroup } from '../../ui/feedback/skeleton';
import { Text } from '../../ui/text/text';
import { ListQueryFallback } from '../requests/list-query-fallback';

/** Fills a section of the card that has no rows. */
export function SectionMessage({ children }: { children: string }): ReactNode {
  return (
    <Text variant="subhead" color="textSecondary" style={styles.message}>
      {children}
    </Text>
  );
}

/** Fills a section of the card while its `query` has no data. The skeleton is as tall as one row. */
export function SectionFallback({ query }: ComponentProps<typeof ListQueryFallback>): ReactNode {
  const { t } = useTranslation('contacts');
  const isOffline = useAppSelector(selectIsOffline);

  if (query.error === undefined || query.isFetching) {
    return (
      <SkeletonGroup style={styles.row}>
        <Skeleton width="64%" />
      </SkeletonGroup>
    );
  }
  if (isOffline) {
    return <SectionMessage>{t('card.unavailableOffline')}</SectionMessage>;
  }
  return (
    <View style={styles.row}>
      <ListQueryFallback query={query} />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  row: { justifyContent: 'center', minHeight: 48, paddingHorizontal: spacing.lg },
});
