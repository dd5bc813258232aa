// Installs the globals that Hermes lacks, such as URL, before any other module runs.
import 'expo';
import { createNativeDevice } from './src/device/native/native-device';
import { registerApp } from './src/root';

registerApp({
  device: createNativeDevice(),
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  isHttpAllowed: __DEV__,
});
