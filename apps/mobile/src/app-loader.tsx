import { useFonts } from 'expo-font';
import { getLocales } from 'expo-localization';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { DeviceContext, type Device } from './device/device';
import { IsHttpAllowedContext } from './features/auth/server-address';
import { CrashScreen } from './features/navigation/crash-screen';
import { i18n, resolveLanguage } from './i18n/i18n';
import { createStore } from './store/create-store';
import { selectPreferences } from './store/preferences/preferences-slice';
import type { AppStore } from './store/store-types';
import { FONT_ASSETS } from './ui/text/fonts';

export interface AppOptions {
  device: Device;
  /** With an empty string, the user enters an address before signing in. */
  defaultServerUrl: string;
  /** Whether the user may enter a server address without TLS. */
  isHttpAllowed: boolean;
}

type StoreState =
  { status: 'loading' } | { status: 'failed'; retry: () => void } | { status: 'ready'; store: AppStore };

/** Without this, an Arabic interface would first be laid out in English and from left to right. */
function applyStoredLanguage(store: AppStore): void {
  const { locale } = selectPreferences(store.getState());
  void i18n.changeLanguage(resolveLanguage(locale, getLocales()));
}

function useStoreState({ device, defaultServerUrl }: AppOptions): StoreState {
  const [storeState, setStoreState] = useState<StoreState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const creation = createStore({ device, defaultServerUrl }).then(
      ({ store, stopStore }) => {
        applyStoredLanguage(store);
        setStoreState({ status: 'ready', store });
        return stopStore;
      },
      (error: unknown) => {
        console.error(`Store creation failed: attemptCount=${attemptCount}`, error);
        setStoreState({ status: 'failed', retry: () => setAttemptCount(attemptCount + 1) });
        return null;
      },
    );
    // Android unmounts the root when it destroys the activity, and keeps the JavaScript runtime.
    return () => void creation.then((stopStore) => stopStore?.());
  }, [device, defaultServerUrl, attemptCount]);

  return storeState;
}

/** Holds the splash screen until the fonts and the persisted state are loaded. */
export function AppLoader({ options, children }: { options: AppOptions; children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const storeState = useStoreState(options);
  // After a font error the app runs with the system font.
  const isLoaded = (areFontsLoaded || fontError !== null) && storeState.status !== 'loading';

  useEffect(() => {
    if (isLoaded) {
      void hideAsync();
    }
  }, [isLoaded]);

  if (!isLoaded) {
    return null;
  }
  return (
    <DeviceContext value={options.device}>
      {storeState.status === 'failed' ? (
        <CrashScreen retry={storeState.retry} />
      ) : (
        <StoreProvider store={storeState.store}>
          <IsHttpAllowedContext value={options.isHttpAllowed}>{children}</IsHttpAllowedContext>
        </StoreProvider>
      )}
    </DeviceContext>
  );
}
