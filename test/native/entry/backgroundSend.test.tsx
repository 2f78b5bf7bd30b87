import '../mocks/nativeModules';
import { ok } from 'node:assert/strict';
import { BackgroundTaskResult } from 'expo-background-task';
import { createDeviceDependencies } from '@/device/adapters/createDeviceDependencies';
import { createRuntime } from '@/startup/createRuntime';
import { SAMPLE_PASSWORD, sampleUsers } from '../../../dev/sampleData/sampleAccounts';
import { startStandInServer } from '../../../dev/standIn/startStandInServer';
import { seedQueuedService } from '../../support/app/seedServices';
import { runBackgroundTask } from '../mocks/backgroundTaskMock';
import { keychain } from '../mocks/keychainMock';
import { notificationState } from '../mocks/notificationsMock';
import { loadEntryFile } from './loadEntryFile';

let server: Awaited<ReturnType<typeof startStandInServer>>;

beforeAll(async () => {
  server = await startStandInServer({ services: [] });
  process.env.EXPO_PUBLIC_SERVER_URL = server.url;
});
afterAll(() => server.close());

/** Leaves a session in the keychain and a queued service in the database, as an earlier run. */
async function queueServiceAndQuit() {
  const { authenticator, accounts } = createRuntime(createDeviceDependencies());
  const { email } = sampleUsers.operator;
  await authenticator.signInWithPassword({ email, password: SAMPLE_PASSWORD });
  const account = accounts.store.getState();
  ok(account.status === 'signed_in');
  await seedQueuedService(account.userRuntime);
  account.userRuntime.stop();
  await account.userRuntime.database.close();
}

it('sends a queued service from the background task, on a locked phone with no screen', async () => {
  await queueServiceAndQuit();
  keychain.isDeviceLocked = true;
  loadEntryFile();
  expect(server.office.services.size).toBe(0);

  const result = await runBackgroundTask('send-queued-services');

  const [officeCopy] = server.office.services.values();
  expect(result).toBe(BackgroundTaskResult.Success);
  expect(officeCopy?.content.deceased.lastName).toBe('Bellini');
  expect(notificationState.requests).toMatchObject([
    { content: { title: 'Service sent', body: expect.stringContaining(officeCopy!.reference) } },
  ]);
});
