import { spacing } from '@inbox/design-tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../../ui/theme/theme';

const COMPOSER_ROW_PADDING = spacing.sm;

/** Covers the composer's row. A spacer makes the row as tall as the content, so that no message is hidden. */
export function ComposerOverlay(props: ViewProps): ReactNode {
  const styles = useStyles();
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <>
      <View style={{ height: Math.max(0, contentHeight - 2 * COMPOSER_ROW_PADDING) }} />
      <View style={styles.overlay}>
        <View {...props} onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', backgroundColor: colors.surface },
}));
