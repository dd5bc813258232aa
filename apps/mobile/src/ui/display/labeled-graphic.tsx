import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/**
 * An icon or badge that screen readers announce as `label`. React Native removes a collapsable view together with its
 * label. TalkBack adds the label to that of an enclosing row only when the view is not `accessible` itself.
 */
export function LabeledGraphic({ label, ...props }: ViewProps & { label: string }): ReactNode {
  return <View {...props} role="img" aria-label={label} collapsable={false} accessible={Platform.OS === 'ios'} />;
}
