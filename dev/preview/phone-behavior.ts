import { BackHandler, TextInput, type HardwareBackPressEvent } from 'react-native';
import './phone-behavior.css';

const MIN_LONG_PRESS_DURATION_MS = 300;

/** Adds the React Native functions that react-native-web lacks. */
export function polyfillReactNative(): void {
  // The bottom sheet calls this function when an input loses focus.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  // Without `findNodeHandle`, the bottom sheet identifies each of its inputs through this method.
  for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, {
      getScrollableNode(this: HTMLElement) {
        return this;
      },
    });
  }
}

/** As on Android, the most recently added listener handles Back. */
export function emulateBackWithEscape(): void {
  const listeners = new Set<(event: HardwareBackPressEvent) => void>();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Escape') {
      [...listeners].at(-1)?.(event);
    }
  }
  document.addEventListener('keydown', handleKeyDown, { capture: true });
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
