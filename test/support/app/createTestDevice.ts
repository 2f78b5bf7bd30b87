import type { SignInResult } from '@/auth/authenticator';
import type { User } from '@/shared/model/user';
import type { AccountState } from '@/startup/accountManager';
import { createRuntime } from '@/startup/createRuntime';
import type { UserRuntime } from '@/startup/userRuntime';
import { SAMPLE_PASSWORD, sampleUsers } from '../../../dev/sampleData/sampleAccounts';
import type { StandInOptions } from '../../../dev/standIn/standInOffice';
import { startStandInServer } from '../../../dev/standIn/startStandInServer';
import { createFakeDependencies } from '../../fakes/createFakeDependencies';
import type { FakeDeviceOptions } from '../../fakes/fakeDevice';
import { FIXTURE_NOW } from '../fixtures/serviceFixtures';

export interface TestDeviceOptions extends FakeDeviceOptions, Omit<StandInOptions, 'user'> {
  /** The sample user who is signed in, with the first home selected and synced. Null for none. */
  user?: User | null;
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/**
 * Returns a fake phone that runs the app without screens, and its stand-in server. The server's
 * clock follows the phone's unless `getNow` is given.
 */
export async function createTestDevice({
  user = sampleUsers.operator,
  isOnline = true,
  ...options
}: TestDeviceOptions = {}) {
  let getDeviceTime = () => options.now ?? FIXTURE_NOW;
  const server = await startStandInServer({ getNow: () => getDeviceTime(), ...options });
  const dependencies = createFakeDependencies({ serverUrl: server.url, ...options });
  getDeviceTime = dependencies.clock.now;

  const device = {
    server,
    /** With `runtime`, replaced by `restartRuntime`. */
    dependencies,
    runtime: createRuntime(dependencies),

    getAccount: (): AccountState => device.runtime.accounts.store.getState(),

    getUserRuntime(): UserRuntime {
      const account = device.getAccount();
      if (account.status !== 'signed_in') throw new Error(`No user: status=${account.status}`);
      return account.userRuntime;
    },

    signIn: ({ email }: User, password = SAMPLE_PASSWORD): Promise<SignInResult> =>
      device.runtime.authenticator.signInWithPassword({ email, password }),

    /** Kills the app and launches it again on the same phone. */
    async restartRuntime(): Promise<void> {
      device.dependencies = device.dependencies.restartProcess();
      device.runtime = createRuntime(device.dependencies);
      await device.runtime.whenStarted;
    },

    async dispose(): Promise<void> {
      device.dependencies.disposeDevice();
      await server.close();
    },
  };

  await device.runtime.whenStarted;
  if (user) {
    await device.signIn(user);
    await device.getUserRuntime().session.selectHome(user.homeIds[0]!);
    await device.runtime.runSync();
  }
  dependencies.network.setOnline(isOnline);
  dependencies.network.requests.length = 0;
  server.requests.length = 0;
  return device;
}
