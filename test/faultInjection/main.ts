import { InvalidArgumentError, program } from 'commander';
import { countBy, identity, sumBy } from 'es-toolkit';
import { violationNames } from './listViolations';
import { runFaultInjection } from './runFaultInjection';

const PROGRESS_INTERVAL_RUN_COUNT = 50;

function createIntegerParser(minimum: number) {
  return (text: string) => {
    if (/^\d+$/.test(text) && Number(text) >= minimum) return Number(text);
    throw new InvalidArgumentError(`Expected an integer of at least ${minimum}.`);
  };
}

function formatCounts(names: readonly string[], occurrences: string[]) {
  const counts = countBy(occurrences, identity);
  return names.map((name) => `${counts[name] ?? 0} ${name}`).join(', ');
}

async function runAndReport(options: { seed: number; runs: number }) {
  const results = await runFaultInjection(options, ({ scenario, violations }, runNumber) => {
    if (violations.length > 0) {
      console.log(`Run ${runNumber}: ${violations.join(', ')}: ${JSON.stringify(scenario)}`);
    }
    if (runNumber % PROGRESS_INTERVAL_RUN_COUNT === 0) {
      console.log(`Finished run ${runNumber} of ${options.runs}`);
    }
  });
  const faults = results.flatMap((result) => result.injectedFaults);
  const violations = results.flatMap((result) => result.violations);
  const serviceCount = sumBy(results, ({ scenario }) => scenario.length);

  console.log(`Injected: ${formatCounts([...new Set(faults)].sort(), faults)}`);
  console.log(
    `Seed ${options.seed}, ${options.runs} runs, ${serviceCount} services: ${formatCounts(violationNames, violations)}`,
  );
  if (violations.length > 0) process.exitCode = 1;
}

void program
  .name('npm run test:fault-injection --')
  .option('--seed <number>', 'seed of the generated scenarios', createIntegerParser(0), 1)
  .option('--runs <number>', 'number of scenarios', createIntegerParser(1), 100)
  .action(runAndReport)
  .parseAsync();
