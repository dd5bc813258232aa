import { spacing } from '@inbox/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../text/text';

export function SheetDescription({ children }: { children: string }): ReactNode {
  return (
    <Text variant="subhead" color="textSecondary" style={styles.description}>
      {children}
    </Text>
  );
}

export function NoMatchText({ children }: { children: string }): ReactNode {
  return (
    <Text variant="subhead" color="textSecondary" align="center" style={styles.noMatch}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  description: { marginBottom: spacing.md },
  noMatch: { padding: spacing.xl },
});
