import '@expo/metro-runtime';
import { registerApp } from '@inbox/mobile/src/root';
import { createBrowserDevice } from './device/browser-device';
import { polyfillReactNative, preventClickAfterLongPress } from './phone-behavior';
import { isDesktopWindow, showPhoneFrame } from './phone-frame';
import './preview.css';

if (isDesktopWindow()) {
  showPhoneFrame();
} else {
  polyfillReactNative();
  preventClickAfterLongPress();
  registerApp({
    device: createBrowserDevice(),
    // End-to-end tests choose the server's port after the preview is exported.
    defaultServerUrl: localStorage.getItem('preview.serverUrl') ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '',
    isHttpAllowed: true,
  });
}
