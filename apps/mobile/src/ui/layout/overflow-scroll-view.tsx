import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** Fills its parent, and scrolls only when a large font size or the keyboard leaves too little height for `children`. */
export function OverflowScrollView({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
