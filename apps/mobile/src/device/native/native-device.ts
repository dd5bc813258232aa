import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { Storage } from 'expo-sqlite/kv-store';
import { Linking } from 'react-native';
import type { Device } from '../device';
import { nativeMediaDevice } from '../media/native-media-device';
import { nativeAppearance } from './native-appearance';
import { nativeDatePicker } from './native-date-picker';
import { nativeHaptics } from './native-haptics';
import { nativeLayoutDirection } from './native-layout-direction';
import { createNativePushService } from './native-push-service';
import { nativeSecureStorage } from './native-secure-storage';

export function createNativeDevice(): Device {
  // By default NetInfo polls a third-party URL. The app needs only the link state, since its server may be private.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    secureStorage: nativeSecureStorage,
    keyValueStorage: {
      getItem: (key) => Storage.getItemSync(key),
      setItem: (key, value) => Storage.setItemSync(key, value),
      removeItem: (key) => void Storage.removeItemSync(key),
      getAllKeys: () => Storage.getAllKeysSync(),
    },
    network: {
      // `isConnected` is null until the first measurement.
      subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    },
    createUuid: randomUUID,
    haptics: nativeHaptics,
    clipboard: {
      async copyText(text) {
        await setStringAsync(text);
      },
    },
    links: {
      async openUrl(url) {
        await Linking.openURL(url);
      },
      openSystemSettings: () => Linking.openSettings(),
    },
    push: createNativePushService(),
    media: nativeMediaDevice,
    datePicker: nativeDatePicker,
    appearance: nativeAppearance,
    layoutDirection: nativeLayoutDirection,
  };
}
