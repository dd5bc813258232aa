import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, type RefObject } from 'react';
import { Keyboard, TextInput } from 'react-native';

/** The height of the sheet's handle, plus space for the hint or error below the input. */
const INPUT_CLEARANCE = 72;

/**
 * The keyboard shortens a sheet that reaches `topInset`. iOS does not scroll after that, so the focused input could
 * stay hidden.
 */
export function useScrollToFocusedInput(
  scrollViewRef: RefObject<BottomSheetScrollViewMethods | null>,
  topInset: number,
): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // React Native's types omit the null that is returned when no input has the focus.
      const focusedInput: unknown = TextInput.State.currentlyFocusedInput();
      if (focusedInput) {
        scrollViewRef.current
          ?.getScrollResponder()
          .scrollResponderScrollNativeHandleToKeyboard(focusedInput, topInset + INPUT_CLEARANCE, true);
      }
    });
    return () => subscription.remove();
  }, [scrollViewRef, topInset]);
}
