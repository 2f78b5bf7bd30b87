import { FIXTURE_NOW } from '../support/fixtures/serviceFixtures';
import { createTestClock } from '../support/server/testClock';
import { createTestHome } from '../support/server/testHome';
import { startTestServer } from '../support/server/testServer';
import { startTestPhone } from '../support/sync/testPhone';
import { listViolations, type ViolationName } from './listViolations';
import { runScenario } from './runScenario';
import { generateScenarios, type Scenario } from './scenario';

interface RunResult {
  scenario: Scenario;
  injectedFaults: string[];
  violations: ViolationName[];
}

export async function runFaultInjection(
  { seed, runs }: { seed: number; runs: number },
  onResult?: (result: RunResult, runNumber: number) => void,
): Promise<RunResult[]> {
  const serverClock = createTestClock();
  const server = await startTestServer({ clock: serverClock });

  async function performRun(scenario: Scenario): Promise<RunResult> {
    serverClock.setTime(FIXTURE_NOW);
    const home = await createTestHome(server);
    const phone = await startTestPhone(server.url, home.operator);
    const context = { server, serverClock, homeId: home.id, phone, injectedFaults: [] };
    try {
      const violations = await listViolations(context, await runScenario(context, scenario));
      return { scenario, injectedFaults: context.injectedFaults, violations };
    } finally {
      phone.device.disposeDevice();
    }
  }

  const results: RunResult[] = [];
  try {
    for (const scenario of generateScenarios(seed, runs)) {
      const result = await performRun(scenario);
      results.push(result);
      onResult?.(result, results.length);
    }
  } finally {
    await server.close();
  }
  return results;
}
