import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface CircleProps extends ViewProps {
  size: number;
  backgroundColor?: string;
}

/** Centers its children in a circle whose diameter is `size`. */
export function Circle({ size, backgroundColor, style, ...props }: CircleProps): ReactNode {
  const shapeStyle = { width: size, height: size, borderRadius: size / 2, backgroundColor };
  return <View {...props} style={[styles.circle, shapeStyle, style]} />;
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
