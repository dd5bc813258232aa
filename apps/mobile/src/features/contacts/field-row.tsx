import { spacing } from '@inbox/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable, type ControlProps } from '../../ui/controls/pressable';
import { Text, type TextProps } from '../../ui/text/text';

interface FieldRowProps extends ControlProps {
  label: string;
  children: ReactNode;
}

/** A row of a `ListGroup` that emphasizes its value instead of its label. Without `onPress` it is static. */
export function FieldRow({ label, children, style, ...props }: FieldRowProps): ReactNode {
  const content = (
    <>
      <Text color="textSecondary" style={styles.text}>
        {label}
      </Text>
      <View style={styles.value}>{children}</View>
    </>
  );

  if (!props.onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Pressable feedback="highlight" {...props} style={[styles.row, style]}>
      {content}
    </Pressable>
  );
}

export function FieldValue(props: TextProps): ReactNode {
  return <Text {...props} style={styles.text} />;
}

const styles = StyleSheet.create({
  // The value moves below the label when both do not fit on one line.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  value: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
