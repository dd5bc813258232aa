import '@expo/metro-runtime';
import { registerApp } from '@inbox/mobile/src/root';
import { createBrowserDevice } from './device/browser-device';
import { emulateFontScale } from './font-scale';
import { enableDragScrolling, enableHorizontalWheelScrolling } from './mouse-scrolling';
import { emulateBackWithEscape, polyfillReactNative, preventClickAfterLongPress } from './phone-behavior';
import { emulateSafeArea, isDesktopWindow, showPhoneFrame } from './phone-frame';
import './preview.css';

if (isDesktopWindow()) {
  showPhoneFrame();
} else {
  const fontScale = localStorage.getItem('preview.fontScale');
  if (fontScale !== null) {
    emulateFontScale(Number(fontScale));
  }
  polyfillReactNative();
  emulateSafeArea();
  emulateBackWithEscape();
  preventClickAfterLongPress();
  enableDragScrolling();
  enableHorizontalWheelScrolling();
  registerApp({
    device: createBrowserDevice(),
    // End-to-end tests choose the server's port after the preview is exported.
    defaultServerUrl: localStorage.getItem('preview.serverUrl') ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '',
    isHttpAllowed: true,
  });
}
