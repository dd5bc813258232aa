import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DirectionRootProps, LayoutDirection } from '../device';

/** The `direction` style mirrors the layout immediately, whereas `I18nManager.forceRTL` needs a restart. */
function RootView({ direction, children }: DirectionRootProps): ReactNode {
  return <View style={{ flex: 1, direction }}>{children}</View>;
}

export const nativeLayoutDirection: LayoutDirection = {
  RootView,
  // React Native swaps `left` and `right` for a Text inside a right-to-left layout.
  getTextAlign: (edge) => (edge === 'start' ? 'left' : 'right'),
};
