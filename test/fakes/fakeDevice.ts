import { asyncNoop, noop } from 'es-toolkit/function';
import type { Fetch } from '@/device/network';
import { FIXTURE_NOW } from '../support/fixtures/serviceFixtures';
import { createFakeBrowser } from './fakeBrowser';
import { createFakeCamera } from './fakeCamera';
import { createFakeClock } from './fakeClock';
import { createFakeDateTimePicker } from './fakeDateTimePicker';
import { createFakeGalleryPicker } from './fakeGalleryPicker';
import { createFakeImageResizer } from './fakeImageResizer';
import { createFakeLifecycle } from './fakeLifecycle';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeSecureStore } from './fakeSecureStore';
import { createFakeSqlDriver } from './fakeSqlDriver';
import { createFakeTemporaryImages } from './fakeTemporaryImages';
import { createFakeTextRecognizer } from './fakeTextRecognizer';
import { nodeCryptography } from './nodeCryptography';
import { nodeFetch } from './nodeFetch';

export interface FakeDeviceOptions {
  serverUrl?: string;
  /** Answers the requests that are made online. The default is Node's fetch, given a `serverUrl`. */
  fetch?: Fetch;
  now?: Date;
  isOnline?: boolean;
  languageCodes?: string[];
}

const refuseConnection: Fetch = () =>
  Promise.reject(new Error('fetch failed: no serverUrl is set'));

/** The state of one phone, which outlives each run of the app. */
export function createFakeDevice({
  serverUrl,
  fetch: sendRequest = serverUrl ? nodeFetch : refuseConnection,
  now = FIXTURE_NOW,
  isOnline = true,
  languageCodes = ['en'],
}: FakeDeviceOptions) {
  const temporaryImages = createFakeTemporaryImages();
  const reports: { error: unknown; operation: string }[] = [];
  /** Calls that have no result, such as `playLightHaptic` and `dialPhoneNumber +39040000000`. */
  const systemCalls: string[] = [];
  const recordCall = (description: string) => void systemCalls.push(description);

  return {
    serverUrl: serverUrl ?? 'https://office.test',
    appVersion: '1.0.0',
    clock: createFakeClock(now),
    network: createFakeNetwork(sendRequest, isOnline),
    lifecycle: createFakeLifecycle(),
    backgroundTask: { define: noop, schedule: asyncNoop },
    sqlDriver: createFakeSqlDriver(),
    secureStore: createFakeSecureStore(),
    cryptography: nodeCryptography,
    temporaryImages,
    camera: createFakeCamera(temporaryImages),
    galleryPicker: createFakeGalleryPicker(temporaryImages),
    imageResizer: createFakeImageResizer(temporaryImages),
    textRecognizer: createFakeTextRecognizer(temporaryImages),
    notifier: createFakeNotifier(),
    crashReporter: {
      reports,
      reportError: (error: unknown, operation: string) => void reports.push({ error, operation }),
    },
    browser: createFakeBrowser(),
    systemLinks: {
      openAppSettings: async () => recordCall('openAppSettings'),
      async dialPhoneNumber(phoneNumber: string) {
        recordCall(`dialPhoneNumber ${phoneNumber}`);
        return true;
      },
    },
    screenOrientation: {
      applyDefault: () => recordCall('applyDefaultOrientation'),
      allowLandscape: () => recordCall('allowLandscape'),
    },
    ...createFakeDateTimePicker(),
    getLanguageCodes: () => languageCodes,
    applyNativeTheme: (preference: string) => recordCall(`applyNativeTheme ${preference}`),
    playLightHaptic: () => recordCall('playLightHaptic'),
    hideSplashScreen: () => recordCall('hideSplashScreen'),
    restartApp: () => recordCall('restartApp'),
    systemCalls,
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
