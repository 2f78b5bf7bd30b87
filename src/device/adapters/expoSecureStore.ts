import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { SecureStore } from '../secureStore';

const UNUSED_KEY = 'unused';

export const expoSecureStore: SecureStore = {
  getItem: getItemAsync,
  async setItem(key, value) {
    // With the default class the background task cannot read the entry on a locked iPhone.
    await setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
    // On Android a write that fails on a full disk resolves, and the value stays only in memory.
    // A delete saves the same file, and does reject when it cannot.
    await deleteItemAsync(UNUSED_KEY);
  },
  deleteItem: deleteItemAsync,
};
