import { expect, it } from 'vitest';
import { runFaultInjection } from './runFaultInjection';

it('loses, duplicates, blocks and retains no service under injected faults', async () => {
  const results = await runFaultInjection({ seed: 1, runs: 12 });

  expect(results.filter(({ violations }) => violations.length > 0)).toEqual([]);
  expect(results.flatMap(({ injectedFaults }) => injectedFaults)).toEqual(
    expect.arrayContaining(['lostResponse', 'officeEdit', 'restart']),
  );
}, 180_000);
