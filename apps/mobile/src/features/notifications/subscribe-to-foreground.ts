import { AppState } from 'react-native';

/** Calls `listener` now and whenever the app returns to the foreground. Returns the function that unsubscribes. */
export function subscribeToForeground(listener: () => void): () => void {
  listener();
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}
