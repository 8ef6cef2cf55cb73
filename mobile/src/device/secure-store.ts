import * as Keychain from 'expo-secure-store';

/** Every call rejects while the keychain is locked. Only `null` means that nothing is stored. */
export interface SecureStore {
  get: (key: string) => Promise<string | null>;
  /** A key holds letters, digits, `.`, `-` and `_`. */
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

// Readable by a background sync while the screen is locked, and never restored to another phone.
const options = { keychainAccessible: Keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: SecureStore = {
  get: (key) => Keychain.getItemAsync(key, options),
  set: (key, value) => Keychain.setItemAsync(key, value, options),
  remove: (key) => Keychain.deleteItemAsync(key, options),
};
