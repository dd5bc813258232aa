import { spacing } from '@inbox/design-tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Spaces the fields and buttons of a form. */
export function FormFields({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.fields}>{children}</View>;
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
