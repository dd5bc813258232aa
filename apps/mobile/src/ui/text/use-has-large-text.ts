import { useWindowDimensions } from 'react-native';

/** The window's width divided by the font scale. Below it, a row cannot hold two texts side by side. */
const MIN_SCALED_WIDTH = 280;

/** Returns true when the font size is large for the window's width, so that a layout must wrap or omit decoration. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
