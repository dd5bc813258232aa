import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';

export function Divider({ insetStart = 0 }: { insetStart?: number }): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginStart: insetStart, backgroundColor: colors.border }} />;
}
