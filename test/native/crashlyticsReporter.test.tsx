import { inspect } from 'node:util';
import { waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { NativeModules } from 'react-native';
import { z } from 'zod';
import { createCrashlyticsReporter } from '@/device/adapters/crashlyticsReporter';
import type { CrashReporter } from '@/device/crashReporter';
import { openNodeSqlConnection } from '../fakes/nodeSqlConnection';

// Firebase's own JavaScript runs here, so these mocks receive exactly what a phone would upload.

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

const FIELD_VALUE = 'Bellini';

const nativeCrashlytics = {
  isCrashlyticsCollectionEnabled: true,
  isErrorGenerationOnJSCrashEnabled: true,
  isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
  recordErrorPromise: jest.fn(),
  logPromise: jest.fn(),
  setAttribute: jest.fn(),
};
/** React Native's handler, which raises a native crash that carries the error's text. */
const handleFatalError = jest.fn();

function linkFirebase() {
  NativeModules.NativeRNFBTurboApp = {
    NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  NativeModules.NativeRNFBTurboCrashlytics = nativeCrashlytics;
  Constants.expoConfig!.extra = { hasCrashlytics: true };
}

async function captureError(operation: () => unknown) {
  try {
    await operation();
  } catch (error) {
    return error;
  }
  throw new Error('operation did not throw');
}

const failingOperations = {
  'a failed SQL statement': () =>
    openNodeSqlConnection(':memory:').get('SELECT json_extract(?, ?)', ['{}', FIELD_VALUE]),
  'a validation error': () => z.strictObject({}).parse({ [FIELD_VALUE]: 1 }),
  'a JSON syntax error': () => JSON.parse(FIELD_VALUE),
  'a thrown string': () => Promise.reject(FIELD_VALUE),
};

describe('without the Firebase configuration files', () => {
  it('starts and reports although no Firebase module is linked', () => {
    expect(() => createCrashlyticsReporter().reportError(new Error(), 'autosave')).not.toThrow();
  });
});

describe('with the Firebase configuration files', () => {
  let crashReporter: CrashReporter;

  beforeAll(() => {
    linkFirebase();
    ErrorUtils.setGlobalHandler(handleFatalError);
    crashReporter = createCrashlyticsReporter();
  });
  beforeEach(() => void jest.clearAllMocks());

  async function waitForReport() {
    await waitFor(() => expect(nativeCrashlytics.recordErrorPromise).toHaveBeenCalled());
    return nativeCrashlytics.recordErrorPromise.mock.calls[0][0];
  }

  it('records the operation, the error type and where it was thrown', async () => {
    crashReporter.reportError(new RangeError(FIELD_VALUE), 'autosave');

    const report = await waitForReport();
    expect(report.message).toBe('autosave: RangeError');
    expect(report.frames[0].file).toContain('crashlyticsReporter.test.tsx');
  });

  describe.each(Object.entries(failingOperations))('given %s', (_name, operation) => {
    let error: unknown;

    beforeAll(async () => {
      error = await captureError(operation);
      expect(String(error)).toContain(FIELD_VALUE);
    });

    it('uploads no field value when it is reported', async () => {
      crashReporter.reportError(error, 'autosave');
      expect(inspect(await waitForReport())).not.toContain(FIELD_VALUE);
    });

    it('uploads no field value when it is uncaught', async () => {
      ErrorUtils.getGlobalHandler()(error, true);
      await waitFor(() => expect(handleFatalError).toHaveBeenCalledWith(expect.anything(), true));

      const { recordErrorPromise, logPromise } = nativeCrashlytics;
      const calls = [recordErrorPromise, logPromise, handleFatalError].map(
        ({ mock }) => mock.calls,
      );
      expect(inspect(calls, { depth: null })).not.toContain(FIELD_VALUE);
    });
  });
});
