import type { ComponentType } from 'react';
import type { ThemePreference } from '@/theme/themePreference';
import type { AppLifecycle } from './appLifecycle';
import type { BackgroundTask } from './backgroundTask';
import type { Browser } from './browser';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { CrashReporter } from './crashReporter';
import type { Cryptography } from './cryptography';
import type { DateTimePickerProps } from './dateTimePicker';
import type { GalleryPicker } from './galleryPicker';
import type { ImageResizer } from './imageResizer';
import type { Fetch, NetworkMonitor } from './network';
import type { Notifier } from './notifier';
import type { ScreenOrientation } from './screenOrientation';
import type { SecureStore } from './secureStore';
import type { SqlDriver } from './sqlDriver';
import type { SystemLinks } from './systemLinks';
import type { TemporaryImages } from './temporaryImages';
import type { TextRecognizer } from './textRecognizer';

/** Everything that the app needs from the device. Each entry point passes one to the same code. */
export interface AppDependencies {
  /** The office server's base URL, with no trailing slash. */
  serverUrl: string;
  appVersion: string;
  fetch: Fetch;
  clock: Clock;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  backgroundTask: BackgroundTask;
  sqlDriver: SqlDriver;
  secureStore: SecureStore;
  cryptography: Cryptography;
  temporaryImages: TemporaryImages;
  camera: Camera;
  galleryPicker: GalleryPicker;
  imageResizer: ImageResizer;
  textRecognizer: TextRecognizer;
  notifier: Notifier;
  crashReporter: CrashReporter;
  browser: Browser;
  systemLinks: SystemLinks;
  screenOrientation: ScreenOrientation;
  /** The system's picker. It is open while mounted: unmount it on `onPick` and `onCancel`. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Returns the user's preferred languages as ISO 639 codes, the first choice first. */
  getLanguageCodes: () => string[];
  /** Makes the system's pickers, menus and keyboard follow the app's theme. */
  applyNativeTheme: (preference: ThemePreference) => void;
  playLightHaptic: () => void;
  /** The splash screen stays until this is called. */
  hideSplashScreen: () => void;
  restartApp: () => void;
}
