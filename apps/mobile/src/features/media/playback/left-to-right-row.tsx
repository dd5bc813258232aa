import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useDirection } from '../../../ui/theme/direction';

/** Playback controls and timelines run left to right in every language. */
export function LeftToRightRow({ style, ...props }: ViewProps): ReactNode {
  const flexDirection = useDirection() === 'rtl' ? 'row-reverse' : 'row';
  return <View {...props} style={[{ flexDirection, alignItems: 'center' }, style]} />;
}
