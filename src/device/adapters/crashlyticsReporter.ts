import { noop } from 'es-toolkit/function';
import Constants from 'expo-constants';
import type { CrashReporter } from '../crashReporter';
import { redactError } from './redactError';

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

/** In a build without Firebase's configuration files, the reporter does nothing. */
export function createCrashlyticsReporter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.hasCrashlytics) return { reportError: noop };

  // The package throws on import when its native module is not linked.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const firebase: CrashlyticsModule = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();

  // Collection is off in a debug build, whose error screen needs the message.
  if (crashlytics.isCrashlyticsCollectionEnabled) redactUncaughtErrors();

  return {
    reportError: (error, operation) =>
      firebase.recordError(crashlytics, redactError(error, operation)),
  };
}

/**
 * Wraps the global handler that `getCrashlytics` installs, which uploads messages verbatim. Its
 * rejection tracker needs no wrapper: it watches a Promise polyfill that Hermes does not use.
 */
function redactUncaughtErrors(): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    handleError(redactError(error, 'uncaught'), isFatal);
  });
}
