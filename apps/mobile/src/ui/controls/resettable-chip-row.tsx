import { size, spacing } from '@inbox/design-tokens';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EndEdgeFade } from '../display/end-edge-fade';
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
  return (
    <View style={styles.bar}>
      <View style={styles.chips}>
        <FilterChipRow>
          {children}
          {/* Reserves the width of the reset button, which would otherwise cover the last chip once it is selected. */}
          {!isFiltered && <View style={styles.resetPlaceholder} />}
        </FilterChipRow>
        {isFiltered && <EndEdgeFade />}
      </View>
      {isFiltered && (
        <View style={styles.reset}>
          <IconButton icon={FunnelX} iconSize={20} color="accentText" label={resetLabel} onPress={onReset} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xxs },
  chips: { flex: 1 },
  resetPlaceholder: { width: size.touchTarget },
  reset: { paddingEnd: spacing.xs },
});
