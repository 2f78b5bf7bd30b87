import { describe, expect, it } from 'vitest';
import { sampleUsers } from '../../dev/sampleData/sampleAccounts';
import { seedDraft } from '../support/app/seedServices';
import { startDevice } from './startDevice';

const { operator, owner } = sampleUsers;
const KEY_NAME = `databaseKey.${operator.id}`;

it('gives each user a database and a key of their own', async () => {
  const device = await startDevice();
  await device.runtime.accounts.signOut({ discardUnsent: false });
  await device.signIn(owner);

  const { sqlDriver, secureStore } = device.dependencies;
  const ownerKey = secureStore.entries.get(`databaseKey.${owner.id}`);
  expect(sqlDriver.listFileNames()).toHaveLength(2);
  expect(ownerKey).toMatch(/^[0-9a-f]{64}$/);
  expect(ownerKey).not.toBe(secureStore.entries.get(KEY_NAME));
});

it('discards the tokens that the keychain kept across an uninstall', async () => {
  const device = await startDevice();
  device.dependencies.killProcess();
  device.dependencies.sqlDriver.deleteDirectory();

  await device.restartRuntime();

  expect(device.getAccount()).toEqual({ status: 'signed_out', lockedAccounts: [] });
  expect(device.dependencies.secureStore.entries.has('session')).toBe(false);
});

it('opens the drafts once an unreadable secure store works again', async () => {
  const device = await startDevice();
  const localId = await seedDraft(device.getUserRuntime());
  device.dependencies.secureStore.setFailing({ reads: true });
  await device.restartRuntime();
  expect(device.getAccount().status).toBe('failed');

  device.dependencies.secureStore.setFailing({});
  await device.runtime.runSync();

  expect(await device.getUserRuntime().services.listUnsent()).toMatchObject([{ localId }]);
});

describe.each([
  ['missing', undefined],
  ['wrong', 'ab'.repeat(32)],
])('a database whose key is %s', (_description, storedKey) => {
  async function startDeviceWithLostKey() {
    const device = await startDevice();
    await seedDraft(device.getUserRuntime());
    const { secureStore, sqlDriver } = device.dependencies;
    const originalBytes = sqlDriver.readRawBytes();
    if (storedKey) secureStore.entries.set(KEY_NAME, storedKey);
    else secureStore.entries.delete(KEY_NAME);
    await device.restartRuntime();
    return { device, originalBytes };
  }

  it('locks its account', async () => {
    const { device } = await startDeviceWithLostKey();

    expect(device.getAccount()).toMatchObject({ lockedAccounts: [{ reason: 'key_lost' }] });
  });

  it('is not replaced by a sign-in, and neither is its key', async () => {
    const { device, originalBytes } = await startDeviceWithLostKey();

    expect(await device.signIn(operator)).toBe('key_lost');

    expect(device.dependencies.secureStore.entries.get(KEY_NAME)).toBe(storedKey);
    expect(device.dependencies.sqlDriver.readRawBytes().equals(originalBytes)).toBe(true);
  });

  it('allows a sign-in after the user removes it', async () => {
    const { device } = await startDeviceWithLostKey();

    await device.runtime.accounts.removeLockedAccount(operator.id);

    expect(await device.signIn(operator)).toBe('signed_in');
  });
});
