import { noop } from 'es-toolkit/function';
import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Platform } from 'react-native';
import type { AppDependencies } from '../appDependencies';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createCrashlyticsReporter } from './crashlyticsReporter';
import { createExpoBackgroundTask } from './expoBackgroundTask';
import { expoBrowser } from './expoBrowser';
import { expoCamera } from './expoCamera';
import { expoCryptography } from './expoCryptography';
import { expoGalleryPicker } from './expoGalleryPicker';
import { expoImageResizer } from './expoImageResizer';
import { getLanguageCodes } from './expoLocale';
import { expoNetworkMonitor } from './expoNetworkMonitor';
import { createExpoNotifier } from './expoNotifier';
import { expoScreenOrientation } from './expoScreenOrientation';
import { expoSecureStore } from './expoSecureStore';
import { expoSqlDriver } from './expoSqlDriver';
import { expoSystemLinks } from './expoSystemLinks';
import { expoTemporaryImages } from './expoTemporaryImages';
import { IosDateTimePicker } from './IosDateTimePicker';
import { mlKitTextRecognizer } from './mlKitTextRecognizer';
import { nativeLifecycle } from './nativeLifecycle';
import { parseServerUrl } from './serverUrl';
import { systemClock } from './systemClock';

/** Call it once a process: it installs the crash and notification handlers and holds the splash. */
export function createDeviceDependencies(): AppDependencies {
  const crashReporter = createCrashlyticsReporter();
  void SplashScreen.preventAutoHideAsync();

  return {
    serverUrl: parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL),
    appVersion: Constants.expoConfig?.version ?? '',
    fetch: (url, init) => fetch(url, init),
    clock: systemClock,
    network: expoNetworkMonitor,
    lifecycle: nativeLifecycle,
    backgroundTask: createExpoBackgroundTask(crashReporter),
    sqlDriver: expoSqlDriver,
    secureStore: expoSecureStore,
    cryptography: expoCryptography,
    temporaryImages: expoTemporaryImages,
    camera: expoCamera,
    galleryPicker: expoGalleryPicker,
    imageResizer: expoImageResizer,
    textRecognizer: mlKitTextRecognizer,
    notifier: createExpoNotifier(),
    crashReporter,
    browser: expoBrowser,
    systemLinks: expoSystemLinks,
    screenOrientation: expoScreenOrientation,
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    getLanguageCodes,
    applyNativeTheme: (preference) =>
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
    // A device without a vibration motor can reject the call.
    playLightHaptic: () => void impactAsync(ImpactFeedbackStyle.Light).catch(noop),
    hideSplashScreen: SplashScreen.hide,
    restartApp: () => void reloadAppAsync(),
  };
}
