import { spacing } from '@inbox/design-tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../ui/theme/theme';

/** The frame that conversations, message search results and their skeleton share. */
export function RowLayout({ avatar, children }: PropsWithChildren<{ avatar: ReactNode }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.avatar}>{avatar}</View>
      <View style={styles.lines}>{children}</View>
    </View>
  );
}

export function RowLine({ trailing, children }: PropsWithChildren<{ trailing?: ReactNode }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.lineContent}>{children}</View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingStart: spacing.lg },
  avatar: { paddingVertical: spacing.md },
  lines: {
    flex: 1,
    gap: 1,
    paddingVertical: 10,
    paddingEnd: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  // Fits the taller Arabic line, so that rows have one height in both scripts.
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 24 },
  lineContent: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
