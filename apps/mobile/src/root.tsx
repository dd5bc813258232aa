import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppLoader, type AppOptions } from './app-loader';

const routes = require.context('./app');

export function registerApp(options: AppOptions): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <AppLoader options={options}>
      <ExpoRoot context={routes} />
    </AppLoader>
  ));
}
