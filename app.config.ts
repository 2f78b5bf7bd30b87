// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { firebaseFiles, hasCrashlytics } from './plugins/firebaseFiles';
import { parseServerUrl } from './src/device/adapters/serverUrl';
import { palettes } from './src/theme/palettes';

const APPLICATION_ID = 'app.cipresso.mobile';
/** The Expo commands whose bundle runs on a phone. Gradle and Xcode call the last. */
const NATIVE_BUILD_COMMANDS = ['run', 'run:android', 'run:ios', 'export:embed'];

const permissionPrompts = {
  en: {
    NSCameraUsageDescription:
      'Cipresso uses the camera to read identity documents on this device and to take the photo of the deceased.',
    NSPhotoLibraryUsageDescription: 'Cipresso uses only the photo of the deceased that you choose.',
  },
  it: {
    NSCameraUsageDescription:
      "Cipresso usa la fotocamera per leggere i documenti d'identità su questo dispositivo e per scattare la foto del defunto.",
    NSPhotoLibraryUsageDescription: 'Cipresso usa solo la foto del defunto che scegli.',
  },
};

// ML Kit's pods are static frameworks, which Firebase's default Swift packages do not allow.
const crashlyticsPlugins: NonNullable<ExpoConfig['plugins']> = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];
const crashlyticsLinking = {
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
};

const config: ExpoConfig = {
  name: 'Cipresso',
  slug: 'cipresso',
  version,
  scheme: 'cipresso',
  platforms: ['android', 'ios'],
  // The app itself keeps a phone in portrait, except on the signature pad.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: palettes.light.accent,
  locales: { en: { ios: permissionPrompts.en }, it: { ios: permissionPrompts.it } },
  extra: { hasCrashlytics },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    infoPlist: { ...permissionPrompts.en, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    googleServicesFile: firebaseFiles.android,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.dark.accentSurface,
    },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      './plugins/withAndroidAccentColor',
      { light: palettes.light.accent, dark: palettes.dark.accent },
    ],
    './plugins/withIosBackgroundLaunch',
    './plugins/withoutAppSwitcherSnapshot',
    './plugins/withoutIosDatabaseBackup',
    './plugins/withoutPushNotifications',
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(permissionPrompts) }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: palettes.light.accent },
    ],
    [
      'expo-splash-screen',
      {
        imageWidth: 160,
        image: './assets/splash-light.png',
        backgroundColor: palettes.light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: palettes.dark.background },
      },
    ],
    // Without scene support, an app built with Xcode 27 crashes at launch. It removes a line that
    // Firebase's plugin needs, so it is listed first: mods run in reverse order.
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true, ...(hasCrashlytics && crashlyticsLinking) } },
    ],
    ...(hasCrashlytics ? crashlyticsPlugins : []),
  ],
};

function checkReleaseServerUrl(value: string | undefined): void {
  const isNativeBuild = NATIVE_BUILD_COMMANDS.some((command) => process.argv.includes(command));
  if (!value && !isNativeBuild) return;
  // Android's release build blocks plain HTTP, but iOS always allows it on the local network.
  if (!/^https:/i.test(parseServerUrl(value))) {
    throw new Error(`A release needs an https address: EXPO_PUBLIC_SERVER_URL=${value}`);
  }
}

/** A function, because Expo first loads this file before it sets `NODE_ENV` and reads `.env`. */
export default function getConfig(): ExpoConfig {
  if (process.env.NODE_ENV === 'production') {
    checkReleaseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);
  }
  return config;
}
