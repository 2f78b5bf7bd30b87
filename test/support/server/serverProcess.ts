import { spawn } from 'node:child_process';
import { once } from 'node:events';

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs `entryPath` in its own process. Rejects with its output when it exits without listening. */
export async function startServerProcess(
  environment: Record<string, string>,
  entryPath = 'server/main.ts',
) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: { ...environment, NODE_ENV: 'production', LOG_LEVEL: 'info' },
  });
  process.once('exit', () => child.kill());
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  async function waitForOutput(pattern: RegExp) {
    while (!pattern.test(output)) {
      const event = await Promise.race([once(child.stdout, 'data'), exitCode]);
      if (!Array.isArray(event)) throw new Error(`Server exited: code=${event}, output=${output}`);
    }
    return output.match(pattern)!;
  }

  const [, url] = await waitForOutput(/listening at (http:\/\/[\d.:]+)/);
  return {
    url: url!,
    processId: child.pid!,
    getOutput: () => output,
    waitForOutput,
    /** Sends SIGTERM and resolves to the exit code. */
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
