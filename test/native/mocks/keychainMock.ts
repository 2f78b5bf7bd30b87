import { createNativeModule } from './createNativeModule';

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
const WHEN_UNLOCKED = 5;

export const keychain = {
  entries: new Map<string, { value: string; accessibility: number }>(),
  isDeviceLocked: false,
  isDiskFull: false,
};

beforeEach(() => {
  keychain.entries.clear();
  keychain.isDeviceLocked = false;
  keychain.isDiskFull = false;
});

/** Follows SecureStoreModule.swift, and SecureStoreModule.kt for a full disk. */
export const keychainModules = {
  ExpoSecureStore: createNativeModule({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,

    async getValueWithKeyAsync(key: string) {
      const entry = keychain.entries.get(key);
      if (keychain.isDeviceLocked && entry?.accessibility === WHEN_UNLOCKED) {
        throw new Error('User interaction is not allowed');
      }
      return entry?.value ?? null;
    },

    async setValueWithKeyAsync(value: string, key: string, { keychainAccessible = WHEN_UNLOCKED }) {
      const accessibility = keychain.entries.get(key)?.accessibility ?? keychainAccessible;
      keychain.entries.set(key, { value, accessibility });
    },

    async deleteValueWithKeyAsync(key: string) {
      keychain.entries.delete(key);
      if (keychain.isDiskFull) throw new Error('Could not delete the item from SecureStore');
    },
  }),
};
