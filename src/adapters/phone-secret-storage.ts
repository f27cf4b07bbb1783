import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from '@/ports/key-value-storage';

/** The iOS Keychain or the Android Keystore. */
export const phoneSecretStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};
