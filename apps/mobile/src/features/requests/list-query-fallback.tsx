import { spacing } from '@inbox/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toRequestError } from '../../api/api-error';
import { ErrorBanner } from '../../ui/feedback/banner';
import { Skeleton, SkeletonGroup } from '../../ui/feedback/skeleton';
import { useOfflineReason } from './use-offline-reason';

const SKELETON_LINE_WIDTHS = ['78%', '62%', '70%'] as const;

interface ListQueryFallbackProps {
  query: { error?: unknown; isFetching: boolean; refetch: () => unknown };
}

/** Replaces a short list while its `query` has no data: a skeleton, or the error with Retry. */
export function ListQueryFallback({ query }: ListQueryFallbackProps): ReactNode {
  const { t } = useTranslation(['errors', 'common']);
  const offlineReason = useOfflineReason();

  if (query.error && !query.isFetching) {
    return (
      <View style={styles.container}>
        <ErrorBanner
          message={offlineReason ?? t(`request.${toRequestError(query.error).code}`)}
          action={{ label: t('common:retry'), onPress: query.refetch }}
        />
      </View>
    );
  }
  return (
    <SkeletonGroup style={styles.container}>
      {SKELETON_LINE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <Skeleton width="36%" />
          <Skeleton width={width} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xxl, paddingVertical: spacing.md },
  row: { gap: spacing.sm },
});
