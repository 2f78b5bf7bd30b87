import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import { NativeModules } from 'react-native';
import { backgroundTaskModules } from './backgroundTaskMock';
import { createNativeModule } from './createNativeModule';
import { fetchModules } from './fetchMock';
import { imageManipulatorModules } from './imageManipulatorMock';
import { keychainModules } from './keychainMock';
import { notificationModules } from './notificationsMock';
import { sqliteModules } from './sqliteMock';

/**
 * Replaces the Kotlin and Swift side of each module, so that the library's own JavaScript runs.
 * Import this file before any adapter. A module that is not listed keeps jest-expo's mock.
 */
export const nativeModules = {
  ...backgroundTaskModules,
  ...fetchModules,
  ...imageManipulatorModules,
  ...keychainModules,
  ...notificationModules,
  ...sqliteModules,
  ExpoCrypto: createNativeModule({
    randomUUID: () => randomUUID(),
    getRandomValues: (bytes: Uint8Array) => randomFillSync(bytes),
    digest: (algorithm: string, output: Uint8Array, input: Uint8Array) =>
      output.set(createHash(algorithm).update(input).digest()),
  }),
  ExpoSplashScreen: createNativeModule({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }),
  ExpoNetwork: createNativeModule({
    getNetworkStateAsync: jest.fn(async (): Promise<object> => ({ isConnected: true })),
  }),
  ExpoScreenOrientation: createNativeModule({ lockAsync: jest.fn(async () => {}) }),
  ExponentImagePicker: createNativeModule({
    launchImageLibraryAsync: jest.fn(),
    getPendingResultAsync: jest.fn(async (): Promise<object | null> => null),
  }),
  RNMLKitTextRecognition: createNativeModule({ recognizeText: jest.fn() }),
};

for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${name}Picker`] = {};
}

// jest-expo presents itself as Expo Go, where notifications and background tasks are limited.
const modulesByName: Record<string, object | null> = { ...nativeModules, ExpoGo: null };
const expoModulesCore = jest.requireMock('expo-modules-core');
for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const requireDefaultMock = expoModulesCore[functionName];
  expoModulesCore[functionName] = (name: string) =>
    name in modulesByName ? modulesByName[name] : requireDefaultMock(name);
}
