import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { ScrollEdge, useScrollEdge } from './scroll-edge';

/** Fills a tall phone with the shortest rows. */
const INITIAL_ROW_COUNT = 12;
const MOUNTED_SCREEN_COUNT = 7;

/** The virtualized list of a tab. A press on the selected tab scrolls it to the top. */
export function ScreenList<Item>(props: FlatListProps<Item>): ReactNode {
  const listRef = useRef<FlatList<Item>>(null);
  const { isScrolled, scrollProps } = useScrollEdge();
  useScrollToTop(listRef);

  return (
    <>
      <ScrollEdge isVisible={isScrolled} />
      <FlatList
        ref={listRef}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={MOUNTED_SCREEN_COUNT}
        // Android's default detaches rows outside the viewport, which can leave a transformed row blank.
        removeClippedSubviews={false}
        onEndReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...scrollProps}
        {...props}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
