import type { ColorRole } from '@inbox/design-tokens';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/theme';

interface ScreenProps extends ViewProps {
  background?: ColorRole;
}

/** Applies the top and side insets. The bottom inset belongs to the content, which may scroll beneath it. */
export function Screen({ background = 'background', style, ...props }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const screenStyle = {
    flex: 1,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: colors[background],
  };
  return <View {...props} style={[screenStyle, style]} />;
}
