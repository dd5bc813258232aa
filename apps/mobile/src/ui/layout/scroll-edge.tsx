import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { Divider } from '../display/divider';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface ScrollEdgeState {
  isScrolled: boolean;
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;
}

/** `isScrolled` is true while the scroll view that has `scrollProps` is past `thresholdOffset`. */
export function useScrollEdge(thresholdOffset = 0): ScrollEdgeState {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    isScrolled,
    scrollProps: {
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > thresholdOffset),
    },
  };
}

/** Separates a header from the scroll view that follows this element. It overlaps that view, so nothing moves. */
export function ScrollEdge({ isVisible }: { isVisible: boolean }): ReactNode {
  return <View style={styles.edge}>{isVisible && <Divider />}</View>;
}

const styles = StyleSheet.create({
  edge: { height: 1, marginBottom: -1, zIndex: 1 },
});
