import type { AppDependencies } from '@/device/appDependencies';
import type { Fetch } from '@/device/network';
import type { SqlConnection } from '@/device/sqlDriver';
import { createFakeDevice, type FakeDevice, type FakeDeviceOptions } from './fakeDevice';
import { createFakeProcess, type FakeProcess } from './fakeProcess';

export interface FakeDependencies extends FakeDevice {
  fetch: Fetch;
  /**
   * Kills the app. Its timers and listeners are removed, its open transaction rolls back, and its
   * calls to the database, the secure store, the notifier and the network never settle.
   */
  killProcess(): void;
  /** Race it against an app promise that a kill can leave unsettled. */
  whenKilled: Promise<void>;
  /** Kills the app and returns the dependencies for its next launch on the same device. */
  restartProcess(): FakeDependencies;
  /** Kills the device's latest launch and deletes its database files. */
  disposeDevice(): void;
}

/** Returns `AppDependencies` for a new device. Each fake also has the controls that tests need. */
export function createFakeDependencies(options: FakeDeviceOptions = {}): FakeDependencies {
  const device = createFakeDevice(options);
  let appProcess = createFakeProcess();

  function killProcess() {
    appProcess.kill();
    device.sqlDriver.closeAllConnections();
  }

  function restartProcess() {
    killProcess();
    appProcess = createFakeProcess();
    return getDependencies();
  }

  function disposeDevice() {
    killProcess();
    device.sqlDriver.deleteDirectory();
  }

  function getDependencies(): FakeDependencies {
    const { whenKilled } = appProcess;
    return {
      ...bindToProcess(device, appProcess),
      whenKilled,
      killProcess,
      restartProcess,
      disposeDevice,
    };
  }

  return getDependencies();
}

function bindToProcess(device: FakeDevice, { guardCall, guardRegistration }: FakeProcess) {
  const { clock, lifecycle, network, notifier, secureStore, sqlDriver } = device;

  async function openDatabase(name: string, keyHex: string): Promise<SqlConnection> {
    const { exec, run, get, all, close } = await sqlDriver.openDatabase(name, keyHex);
    return {
      exec: guardCall(exec),
      run: guardCall(run),
      get: guardCall(get),
      all: guardCall(all),
      close: guardCall(close),
    };
  }

  return {
    ...device,
    fetch: guardCall(network.fetch),
    clock: { ...clock, startTimer: guardRegistration(clock.startTimer) },
    network: { ...network, subscribe: guardRegistration(network.subscribe) },
    lifecycle: { ...lifecycle, subscribe: guardRegistration(lifecycle.subscribe) },
    notifier: {
      ...notifier,
      notify: guardCall(notifier.notify),
      subscribeToTaps: guardRegistration(notifier.subscribeToTaps),
    },
    secureStore: {
      ...secureStore,
      getItem: guardCall(secureStore.getItem),
      setItem: guardCall(secureStore.setItem),
      deleteItem: guardCall(secureStore.deleteItem),
    },
    sqlDriver: {
      ...sqlDriver,
      openDatabase: guardCall(openDatabase),
      deleteDatabase: guardCall(sqlDriver.deleteDatabase),
    },
  } satisfies AppDependencies;
}
