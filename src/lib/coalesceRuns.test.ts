import { delay } from 'es-toolkit/promise';
import { expect, it, vi } from 'vitest';
import { coalesceRuns } from './coalesceRuns';

it('answers the calls made during a run with one further run', async () => {
  const events: string[] = [];
  const requestRun = coalesceRuns(async () => {
    events.push('start');
    if (events.length === 1) void Promise.all([requestRun(), requestRun()]);
    await delay(0);
    events.push('end');
  });

  await requestRun();

  await expect.poll(() => events).toEqual(['start', 'end', 'start', 'end']);
});

it('runs again after a run has failed', async () => {
  const operation = vi
    .fn()
    .mockRejectedValueOnce(new Error('first run'))
    .mockResolvedValue(undefined);
  const requestRun = coalesceRuns(operation);

  await expect(requestRun()).rejects.toThrow('first run');
  await expect(requestRun()).resolves.toBeUndefined();
});
