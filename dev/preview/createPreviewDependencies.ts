import { asyncNoop, noop } from 'es-toolkit/function';
import { expoCryptography } from '@/device/adapters/expoCryptography';
import { expoGalleryPicker } from '@/device/adapters/expoGalleryPicker';
import { expoImageResizer } from '@/device/adapters/expoImageResizer';
import { getLanguageCodes } from '@/device/adapters/expoLocale';
import { expoNetworkMonitor } from '@/device/adapters/expoNetworkMonitor';
import { nativeLifecycle } from '@/device/adapters/nativeLifecycle';
import { parseServerUrl } from '@/device/adapters/serverUrl';
import { systemClock } from '@/device/adapters/systemClock';
import type { AppDependencies } from '@/device/appDependencies';
import { version } from '../../package.json';
import { createBannerNotifier } from './bannerNotifier';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { blobImages, localSecureStore } from './browserStorage';
import { popupBrowser } from './popupBrowser';
import { createSampleCamera } from './sampleCamera';
import { createUnencryptedSqlDriver } from './unencryptedSqlDriver';

/** Uses the phone's adapter wherever its library runs in a browser, and a stand-in elsewhere. */
export function createPreviewDependencies(): AppDependencies {
  return {
    serverUrl: parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL),
    appVersion: version,
    fetch: (url, init) => fetch(url, init),
    clock: systemClock,
    network: expoNetworkMonitor,
    lifecycle: nativeLifecycle,
    backgroundTask: { define: noop, schedule: asyncNoop },
    sqlDriver: createUnencryptedSqlDriver(),
    secureStore: localSecureStore,
    cryptography: expoCryptography,
    temporaryImages: blobImages,
    ...createSampleCamera(),
    galleryPicker: expoGalleryPicker,
    imageResizer: expoImageResizer,
    notifier: createBannerNotifier(),
    crashReporter: { reportError: (error, operation) => console.warn(operation, error) },
    browser: popupBrowser,
    systemLinks: { openAppSettings: asyncNoop, dialPhoneNumber: async () => false },
    screenOrientation: { applyDefault: noop, allowLandscape: noop },
    DateTimePicker: BrowserDateTimePicker,
    getLanguageCodes,
    applyNativeTheme: noop,
    playLightHaptic: noop,
    hideSplashScreen: noop,
    restartApp: () => location.reload(),
  };
}
