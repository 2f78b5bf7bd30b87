export function reportFailure(error: Error): void {
  console.error(`Cipresso cannot run. ${error.message}`);
  process.exitCode = 1;
}
