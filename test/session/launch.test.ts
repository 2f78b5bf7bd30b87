import { describe, expect, it } from 'vitest';
import { createDraftFromContent } from '@/intake/draft/createDraft';
import { sampleUsers } from '../../dev/sampleData/sampleAccounts';
import type { TestDevice } from '../support/app/createTestDevice';
import { seedDraft } from '../support/app/seedServices';
import { shiftClock } from '../support/app/shiftClock';
import { createSignedContent, fixtureRuleSet } from '../support/fixtures/serviceFixtures';
import { startDevice } from './startDevice';

const { operator, owner } = sampleUsers;

function raiseFormatVersion({ getUserRuntime }: TestDevice) {
  return getUserRuntime().database.write('cache', (sql) => sql.exec('PRAGMA user_version = 99'));
}

async function corruptDatabase({ dependencies }: TestDevice) {
  dependencies.killProcess();
  dependencies.sqlDriver.corruptFiles();
}

describe.each([
  ['newer_format', raiseFormatVersion],
  ['unreadable', corruptDatabase],
])('a database that fails to open as %s', (reason, changeDatabase) => {
  async function startLockedDevice() {
    const device = await startDevice();
    await seedDraft(device.getUserRuntime());
    await changeDatabase(device);
    await device.restartRuntime();
    return device;
  }

  it('locks its account with that reason', async () => {
    const device = await startLockedDevice();

    expect(device.getAccount()).toMatchObject({ lockedAccounts: [{ reason }] });
  });

  it("is left unchanged by its user's sign-in", async () => {
    const device = await startLockedDevice();
    const expectedBytes = device.dependencies.sqlDriver.readRawBytes();

    expect(await device.signIn(operator)).toBe(reason);

    expect(device.dependencies.sqlDriver.readRawBytes().equals(expectedBytes)).toBe(true);
  });

  it('lets a colleague sign in', async () => {
    const device = await startLockedDevice();

    expect(await device.signIn(owner)).toBe('signed_in');
  });

  it('can be removed, with the tokens of its user', async () => {
    const { runtime, dependencies } = await startLockedDevice();

    await runtime.accounts.removeLockedAccount(operator.id);

    expect(dependencies.sqlDriver.listFileNames()).toEqual([]);
    expect(JSON.stringify([...dependencies.secureStore.entries])).not.toContain(operator.id);
  });
});

it('opens the drafts offline once a temporary read failure has ended', async () => {
  const device = await startDevice({ isOnline: false });
  const localId = await seedDraft(device.getUserRuntime());
  device.dependencies.sqlDriver.setStatementHook(() => {
    throw new Error('disk I/O error');
  });
  await device.restartRuntime();
  device.dependencies.sqlDriver.setStatementHook(null);

  await device.runtime.runSync();

  expect(await device.getUserRuntime().services.listUnsent()).toMatchObject([{ localId }]);
});

describe('an edit draft that a killed app left', () => {
  it.each([
    ['is deleted when it is unchanged', {}, 0],
    ['is kept when a field has changed', { 'death.doctor': 'Dott. Sartori' }, 1],
  ])('%s', async (_title, changedFields, expectedCount) => {
    const device = await startDevice();
    const copy = device.server.office.addService(createSignedContent());
    const draft = createDraftFromContent(copy.content, fixtureRuleSet.timeZone);
    Object.assign(draft.fields, changedFields);
    await device.getUserRuntime().services.startEdit(copy, draft);
    shiftClock(device.dependencies, { seconds: 5 });

    await device.restartRuntime();

    expect(await device.getUserRuntime().services.listUnsent()).toHaveLength(expectedCount);
  });
});
