import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { SecureStore } from '../secureStore';

export const expoSecureStore: SecureStore = {
  getItem: getItemAsync,
  // With the default class the background task cannot read the entry on a locked iPhone.
  setItem: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  deleteItem: deleteItemAsync,
};
