import { act, configure, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { RuntimeContext } from '@/startup/runtimeHooks';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './app/createTestDevice';
import { type DraftSeed, seedDraft } from './app/seedServices';

const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1180, height: 820 };

export interface RenderAppOptions extends TestDeviceOptions {
  window?: typeof PHONE_WINDOW;
  /** Today by default, or the wizard when `draft` is given. */
  initialUrl?: string;
  /** Stores a draft before the launch. */
  draft?: DraftSeed;
  /** Runs before the launch, to seed services or to set up the fakes and the server. */
  prepare?: (device: TestDevice) => unknown;
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

const devices: TestDevice[] = [];

configure({ asyncUtilTimeout: 20_000 });

afterEach(async () => {
  for (const device of devices.splice(0)) await device.dispose();
});

export function resizeWindow(size: typeof PHONE_WINDOW) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

async function launchApp(device: TestDevice, initialUrl: string) {
  await device.restartRuntime();
  const { runtime } = device;
  const view = renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  // The database and the server answer at any time, as on a phone, so updates cannot all be in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  // renderRouter installs fake timers, under which the sockets of the stand-in server would stall.
  act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();
  await act(() => runtime.whenStarted);
  return view;
}

/**
 * Launches the real routes on a fake phone, with real SQLCipher and the stand-in server. The
 * phone's clock stands still until `advanceClock`. Wait for the app with `findBy` and `waitFor`.
 */
export async function renderApp({
  window = PHONE_WINDOW,
  initialUrl,
  draft,
  prepare,
  ...deviceOptions
}: RenderAppOptions = {}) {
  const device = await createTestDevice(deviceOptions);
  devices.push(device);
  const localId = draft ? await seedDraft(device.getUserRuntime(), draft) : '';
  await prepare?.(device);
  resizeWindow(window);
  const { getPathname } = await launchApp(
    device,
    initialUrl ?? (draft ? `/wizard/${localId}` : '/'),
  );

  return Object.assign(device, {
    /** The `localId` of the `draft` option. */
    localId,
    getPathname,
    advanceClock: (durationMs: number) => act(() => device.dependencies.clock.advance(durationMs)),
    setOnline: (isOnline: boolean) =>
      act(async () => device.dependencies.network.setOnline(isOnline)),
    setForeground: (isForeground: boolean) =>
      act(async () => device.dependencies.lifecycle.setForeground(isForeground)),

    /** Kills the app, with no chance to save, and launches it again on the same phone. */
    async restart(url = '/') {
      device.dependencies.killProcess();
      screen.unmount();
      await launchApp(device, url);
    },
  });
}
