import { spacing } from '@inbox/design-tokens';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useDirection } from '../theme/direction';
import { useTheme } from '../theme/theme';

/** Fades the end edge of its parent into the screen background, so that scrolled content is not cut off sharply. */
export function EndEdgeFade(): ReactNode {
  const { colors } = useTheme();
  const isRightToLeft = useDirection() === 'rtl';
  const gradientId = useId();
  return (
    <View style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={isRightToLeft ? 1 : 0} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={isRightToLeft ? 0 : 1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, bottom: 0, end: 0, width: spacing.xxl, pointerEvents: 'none' },
});
