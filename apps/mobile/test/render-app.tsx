import path from 'node:path';
import type { Language } from '@inbox/domain';
import { act, render } from '@testing-library/react-native';
import { ExpoRoot, usePathname } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Provider as StoreProvider } from 'react-redux';
import { DeviceContext } from '../src/device/device';
import { selectAuthStatus } from '../src/store/auth/auth-slice';
import { signIn } from '../src/store/auth/auth-thunks';
import { createStore } from '../src/store/create-store';
import { preferencesChanged } from '../src/store/preferences/preferences-slice';
import { serverApi } from '../src/store/server-api';
import type { AppStore } from '../src/store/store-types';
import { workspaceSelected } from '../src/store/workspaces/workspaces-slice';
import { PASSWORD, SERVER_URL, type FakeApi } from './fake-api';
import { createFakeDevice, type FakeDevice } from './fake-device';

interface RenderAppOptions {
  path?: string;
  /** The device of an earlier `renderApp` call restarts the app with its stored data. */
  device?: FakeDevice;
  /** Signs in and opens the first workspace. */
  isSignedIn?: boolean;
  language?: Language;
  defaultServerUrl?: string;
}

const routes = getMockContext(path.join(__dirname, '../src/app'));

let currentPathname = '';
let stopRunningApp: (() => void) | null = null;

function stopApp() {
  stopRunningApp?.();
  stopRunningApp = null;
}

afterEach(stopApp);

function PathnameRecorder({ children }) {
  currentPathname = usePathname();
  return children;
}

export function getPathname() {
  return currentPathname;
}

/** Renders the real routes and store against `fakeApi` and a fake device. */
export async function renderApp(fakeApi: FakeApi, options: RenderAppOptions = {}) {
  const { device = createFakeDevice(), isSignedIn = true, language, defaultServerUrl = SERVER_URL } = options;
  stopApp();

  const { store, stopStore } = await createStore({ device, defaultServerUrl, createSocket: fakeApi.createSocket });
  if (language) {
    store.dispatch(preferencesChanged({ locale: language }));
  }
  if (isSignedIn && selectAuthStatus(store.getState()) !== 'signed_in') {
    await store.dispatch(signIn({ email: fakeApi.user.email, password: PASSWORD }));
    store.dispatch(workspaceSelected(fakeApi.workspaces[0]?.id));
  }

  const { unmount } = render(
    <DeviceContext value={device}>
      <StoreProvider store={store}>
        <ExpoRoot context={routes} location={options.path ?? '/'} wrapper={PathnameRecorder} />
      </StoreProvider>
    </DeviceContext>,
  );
  stopRunningApp = () => {
    unmount();
    stopStore();
  };
  // Applies the results of the device calls that the first render started.
  await act(() => Promise.resolve());
  return { device, store };
}

export function waitForQueries(store: AppStore) {
  return act(() => Promise.all(store.dispatch(serverApi.util.getRunningQueriesThunk())));
}
