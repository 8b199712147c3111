import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import * as Keychain from 'react-native-keychain';

// The package exports this to React Native, but its published types are the browser's.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Keeps the sign-in token in the iOS keychain or the Android keystore. */
export const keychainPersistence: Persistence = getReactNativePersistence({
  async getItem(service) {
    const saved = await Keychain.getGenericPassword({ service });
    return saved ? saved.password : null;
  },
  async setItem(service, value) {
    const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await Keychain.setGenericPassword('cropmark', value, { service, accessible });
  },
  async removeItem(service) {
    await Keychain.resetGenericPassword({ service });
  },
});
