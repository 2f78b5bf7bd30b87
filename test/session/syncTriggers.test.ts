import { milliseconds } from 'date-fns/milliseconds';
import { expect, it, vi } from 'vitest';
import { startSyncTriggers } from '@/startup/syncTriggers';
import { sampleUsers } from '../../dev/sampleData/sampleAccounts';
import type { TestDeviceOptions } from '../support/app/createTestDevice';
import { startDevice } from './startDevice';

async function startTriggers(options?: TestDeviceOptions) {
  const device = await startDevice(options);
  await device.restartRuntime();
  const runSync = vi.spyOn(device.runtime, 'runSync').mockResolvedValue();
  startSyncTriggers(device.runtime);
  expect(runSync).toHaveBeenCalledOnce();
  runSync.mockClear();
  return { ...device, runSync };
}

it('syncs after a sign-in, without the backoff', async () => {
  const { signIn, runSync } = await startTriggers({ user: null });

  await signIn(sampleUsers.operator);

  expect(runSync).toHaveBeenCalledExactlyOnceWith({ skipBackoff: true });
});

it.each([
  { isOnline: true, skipBackoff: false },
  { isOnline: false, skipBackoff: true },
])(
  'syncs on foreground with skipBackoff=$skipBackoff after a suspension with isOnline=$isOnline',
  async ({ isOnline, skipBackoff }) => {
    const { dependencies, runSync } = await startTriggers({ isOnline });

    dependencies.lifecycle.setForeground(false);
    dependencies.lifecycle.setForeground(true);

    expect(runSync).toHaveBeenCalledExactlyOnceWith({ skipBackoff });
  },
);

it('syncs every 15 minutes while the app stays open', async () => {
  const { dependencies, runSync } = await startTriggers();

  await dependencies.clock.advance(milliseconds({ minutes: 30 }));

  expect(runSync).toHaveBeenCalledTimes(2);
});
