import type { DirectionRootProps, LayoutDirection } from '@inbox/mobile/src/device/device';
import type { ReactNode } from 'react';
import { View } from 'react-native';

function RootView({ direction, language, children }: DirectionRootProps): ReactNode {
  // react-native-web resolves `start` and `end` styles from the `dir` prop, which React Native's types do not declare.
  const browserProps = { dir: direction, lang: language };
  return (
    <View {...browserProps} testID="direction-root" style={{ flex: 1, overflow: 'hidden' }}>
      {children}
    </View>
  );
}

export const browserLayoutDirection: LayoutDirection = {
  RootView,
  // In CSS, `left` and `right` are physical sides.
  getTextAlign(edge, direction) {
    const leftEdge = direction === 'ltr' ? 'start' : 'end';
    return edge === leftEdge ? 'left' : 'right';
  },
};
