import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { difference, uniq } from 'es-toolkit/array';
import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createProjectCopy } from './projectCopy';

const { getMainApplicationOrThrow, getMainActivityOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const project = createProjectCopy();

afterAll(project.deleteDirectory);

async function listLinkedPackages(): Promise<string[]> {
  const output = await project.runTool(
    'expo-modules-autolinking react-native-config -p ios --json',
  );
  return Object.keys(JSON.parse(output).dependencies);
}

/** Gradle merges the manifest of each linked module into the app's. */
async function readModuleManifests() {
  const output = await project.runTool('expo-modules-autolinking resolve -p android --json');
  const modules: { projects: { sourceDir: string }[] }[] = JSON.parse(output).modules;
  const manifestPaths = modules
    .flatMap((module) => module.projects)
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'));
  return Promise.all(manifestPaths.filter(existsSync).map(readAndroidManifestAsync));
}

describe('the native projects without the Firebase files', () => {
  beforeAll(async () => void (await project.runTool('expo prebuild --no-install')));

  it('do not link Firebase', async () => {
    expect(await listLinkedPackages()).not.toContain('@react-native-firebase/app');
  });

  it('refuse a plain HTTP server address in a release', async () => {
    const environment = { NODE_ENV: '', EXPO_PUBLIC_SERVER_URL: 'http://office.test' };
    await expect(project.runTool('expo export', environment)).rejects.toThrow('needs an https');
  });

  it('refuse to bundle a release without a server address', async () => {
    const commandLine = 'expo export:embed --platform ios --dev false --bundle-output main.js';
    await expect(
      project.runTool(commandLine, { NODE_ENV: '', EXPO_PUBLIC_SERVER_URL: '' }),
    ).rejects.toThrow("EXPO_PUBLIC_SERVER_URL must be the office server's address");
  });

  describe('Android', () => {
    let manifest: AndroidConfig.Manifest.AndroidManifest;
    const getApplicationAttributes = () => getMainApplicationOrThrow(manifest).$;

    beforeAll(async () => {
      const manifestPath = project.getPath('android/app/src/main/AndroidManifest.xml');
      manifest = await readAndroidManifestAsync(manifestPath);
    });

    it('builds SQLite with SQLCipher', () => {
      expect(project.readFile('android/gradle.properties')).toContain(
        'expo.sqlite.useSQLCipher=true',
      );
    });

    it('turns off backup and device transfer', () => {
      expect(getApplicationAttributes()).toMatchObject({
        'android:allowBackup': 'false',
        'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
      });
    });

    it("hides the app switcher's snapshot", () => {
      const activityPath = 'android/app/src/main/java/app/cipresso/mobile/MainActivity.kt';
      expect(project.readFile(activityPath)).toContain('setRecentsScreenshotEnabled(false)');
    });

    it('keeps only the permissions that the app uses', async () => {
      const permissions = [manifest, ...(await readModuleManifests())]
        .flatMap((document) => document.manifest['uses-permission'] ?? [])
        .map(({ $ }) => ({ name: $['android:name'], isRemoved: $['tools:node'] === 'remove' }));
      const declaredNames = uniq(permissions.map(({ name }) => name));
      const removedNames = permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);

      expect(difference(declaredNames, removedNames).sort()).toEqual([
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.CAMERA',
        'android.permission.INTERNET',
        'android.permission.POST_NOTIFICATIONS',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.VIBRATE',
      ]);
    });

    it('allows no cleartext traffic in a release', () => {
      expect(getApplicationAttributes()).not.toHaveProperty('android:usesCleartextTraffic');
    });

    it('receives the single sign-on redirect', () => {
      expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toContain('cipresso');
    });

    it('leaves the orientation to the app', () => {
      expect(getMainActivityOrThrow(manifest).$['android:screenOrientation']).toBe('unspecified');
    });

    it("gives the system's pickers the accent colour in the dark theme", () => {
      const colors = project.readFile('android/app/src/main/res/values-night/colors.xml');
      expect(colors).toContain('<color name="colorAccent">#86A5FF</color>');
    });

    it('leaves minification off, which expo-camera needs without its barcode scanner', () => {
      expect(project.readFile('android/gradle.properties')).not.toMatch(/enableMinify\w*=true/);
    });
  });

  describe('iOS', () => {
    let infoPlist: Record<string, unknown>;

    beforeAll(async () => {
      const output = await project.runTool('expo config --type introspect --json');
      infoPlist = JSON.parse(output).ios.infoPlist;
    });

    it('builds SQLite with SQLCipher', () => {
      const properties = JSON.parse(project.readFile('ios/Podfile.properties.json'));
      expect(properties['expo.sqlite.useSQLCipher']).toBe('true');
    });

    it('excludes the database from backups', () => {
      expect(project.readFile('ios/Cipresso/AppDelegate.swift')).toContain('isExcludedFromBackup');
    });

    it("hides the app switcher's snapshot", () => {
      expect(project.readFile('ios/Cipresso/AppDelegate.swift')).toContain('addSubview(cover)');
    });

    it('adopts the scene life cycle, which the iOS 27 SDK requires', () => {
      expect(infoPlist).toHaveProperty('UIApplicationSceneManifest');
    });

    it('starts JavaScript in a background launch that has no scene', () => {
      expect(project.readFile('ios/Cipresso/AppDelegate.swift')).toContain('initializeReactHost');
    });

    it('has prompts only for the camera, the photo picker and the development client', () => {
      const promptKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
      expect(promptKeys.sort()).toEqual([
        'NSCameraUsageDescription',
        'NSLocalNetworkUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ]);
    });

    it.each([
      ['en', 'uses the camera'],
      ['it', 'usa la fotocamera'],
    ])('explains the camera in %s', (language, expectedText) => {
      const prompts = project.readFile(
        `ios/Cipresso/Supporting/${language}.lproj/InfoPlist.strings`,
      );
      expect(prompts).toContain(expectedText);
    });

    it('has no entitlement', () => {
      expect(project.readFile('ios/Cipresso/Cipresso.entitlements')).not.toContain('<key>');
    });

    it('allows no cleartext traffic to the internet', () => {
      expect(infoPlist.NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
    });

    it('declares the background task', () => {
      expect(infoPlist).toMatchObject({
        UIBackgroundModes: expect.arrayContaining(['processing']),
        BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
      });
    });

    it('receives the single sign-on redirect', () => {
      expect(infoPlist.CFBundleURLTypes).toContainEqual({
        CFBundleURLSchemes: expect.arrayContaining(['cipresso']),
      });
    });

    it('targets the iPhone and the iPad', () => {
      const xcodeProject = project.readFile('ios/Cipresso.xcodeproj/project.pbxproj');
      expect(xcodeProject).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    });

    it('lets a phone turn to landscape for signing', () => {
      expect(infoPlist.UISupportedInterfaceOrientations).toContain(
        'UIInterfaceOrientationLandscapeLeft',
      );
    });
  });
});

describe('the native projects with the Firebase files', () => {
  beforeAll(async () => {
    writeFileSync(project.getPath('google-services.json'), '{}');
    writeFileSync(project.getPath('GoogleService-Info.plist'), '<plist><dict/></plist>');
    await project.runTool('expo prebuild --no-install --clean');
  });

  it('link Crashlytics', async () => {
    expect(await listLinkedPackages()).toContain('@react-native-firebase/crashlytics');
  });

  it('tell the app to start Crashlytics', async () => {
    expect(JSON.parse(await project.runTool('expo config --json')).extra.hasCrashlytics).toBe(true);
  });

  it("apply Crashlytics' Gradle plugin on Android", () => {
    expect(project.readFile('android/app/build.gradle')).toContain(
      'com.google.firebase.crashlytics',
    );
  });

  it('do not register an Android device for push', () => {
    expect(project.readFile('android/app/src/main/AndroidManifest.xml')).toContain(
      'android:name="firebase_messaging_auto_init_enabled" android:value="false"',
    );
  });

  it('start Firebase on iOS', () => {
    expect(project.readFile('ios/Cipresso/AppDelegate.swift')).toContain('FirebaseApp.configure()');
  });
});

describe('the ML Kit wrapper', () => {
  it("has the patch that tells its Text type from SwiftUI's", () => {
    const sourcePath =
      'node_modules/@infinitered/react-native-mlkit-text-recognition/ios/RNMLKitTextRecord.swift';
    expect(readFileSync(sourcePath, 'utf8')).toContain('_ text: MLKitTextRecognition.Text');
  });
});
