import { BackHandler, TextInput } from 'react-native';

const MIN_LONG_PRESS_DURATION_MS = 300;

/** Adds the React Native functions that react-native-web lacks or that only log an error. */
export function polyfillReactNative(): void {
  // The bottom sheet calls this function when an input loses focus.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  BackHandler.addEventListener = () => ({ remove: () => undefined });
}

/** After a long press, Chromium clicks whatever has appeared under the finger, such as the menu that it opened. */
export function preventClickAfterLongPress(): void {
  let touchStartTimeMs = 0;

  function handleTouchEnd(event: TouchEvent): void {
    const touch = event.changedTouches.item(0);
    const isLongPress = event.timeStamp - touchStartTimeMs > MIN_LONG_PRESS_DURATION_MS;
    const isTargetCovered = touch !== null && document.elementFromPoint(touch.clientX, touch.clientY) !== event.target;
    if (event.cancelable && isLongPress && isTargetCovered) {
      event.preventDefault();
    }
  }

  document.addEventListener('touchstart', (event) => (touchStartTimeMs = event.timeStamp), { capture: true });
  document.addEventListener('touchend', handleTouchEnd, { capture: true, passive: false });
}
