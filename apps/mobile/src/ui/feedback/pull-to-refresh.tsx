import { useState, type ReactNode } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';
import { useTheme } from '../theme/theme';

interface PullToRefreshProps extends ViewProps {
  onRefresh: () => Promise<unknown>;
}

/** A `refreshControl` that spins until `onRefresh` settles. Android passes it the scroll view as `children`. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps): ReactNode {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textTertiary}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
