import { useFlashListContext } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of every FlashList. The default cell throws when its layout event arrives after the list
 * has shrunk below its `index`: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactNode {
  const list = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent): void {
    if (list?.getRef()?.getLayout(index)) {
      onLayout?.(event);
    }
  }

  return <View {...props} onLayout={handleLayout} />;
}
