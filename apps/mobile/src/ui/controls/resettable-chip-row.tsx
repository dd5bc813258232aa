import { spacing } from '@inbox/design-tokens';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { FilterChipRow } from './filter-chip';
import { IconButton } from './icon-button';

interface ResettableChipRowProps {
  isFiltered: boolean;
  resetLabel: string;
  onReset: () => void;
  children: ReactNode;
}

/** The reset button is outside the scroll view, so that a filter whose chip is off screen never hides rows unnoticed. */
export function ResettableChipRow({ isFiltered, resetLabel, onReset, children }: ResettableChipRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.chips}>
        <FilterChipRow>{children}</FilterChipRow>
      </View>
      {isFiltered && (
        <View style={styles.reset}>
          <View style={styles.separator} />
          <IconButton icon={FunnelX} iconSize={20} color="accentText" label={resetLabel} onPress={onReset} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xxs },
  chips: { flex: 1 },
  reset: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, paddingEnd: spacing.xs },
  separator: { width: 1, height: 34, backgroundColor: colors.border },
}));
