import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/text/text';

/** Labels a group of controls in the same way as a `TextField`. */
export function FormSection({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="subhead" weight={500} color="textSecondary">
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
});
