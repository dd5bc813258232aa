import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { SecureStorage } from '../device';

/** Each key is its own keychain service. */
export const nativeSecureStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    // A token refresh can complete after the phone locks, and a backup must not carry tokens to another phone.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    const result = await setGenericPassword(key, value, { service: key, accessible });
    if (!result) {
      throw new Error(`Keychain write failed: key=${key}`);
    }
  },
};
