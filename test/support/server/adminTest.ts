import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { runAdmin } from '../../../server/cli/runAdmin';
import { serverTest } from './serverTest';

interface CommandOptions {
  input?: string;
  isTTY?: boolean;
  environment?: Record<string, string>;
}

interface AdminFixtures {
  /** Runs in the test's `home`. */
  runCommand(
    commandLine: string[],
    options?: CommandOptions,
  ): Promise<{ exitCode: number; stdout: string; stderr: string }>;
  /** A path where no file exists yet. */
  filePath: string;
}

export const adminTest = serverTest.extend<AdminFixtures>({
  runCommand: ({ server, home }, provide) =>
    provide(async (commandLine, { input = '', isTTY = false, environment } = {}) => {
      const env = {
        DATABASE_URL: server.configuration.databaseUrl,
        PUBLIC_URL: server.url,
        ADMIN_HOME: home.id,
        ...environment,
      };
      const stdin = Object.assign(Readable.from([input]), { isTTY });
      const [stdout, stderr] = [new PassThrough(), new PassThrough()];
      const exitCode = await runAdmin(commandLine, { env, stdin, stdout, stderr }, server.clock);
      return { exitCode, stdout: await text(stdout.end()), stderr: await text(stderr.end()) };
    }),
  filePath: async ({ task }, provide) => {
    const directory = await mkdtemp(path.join(tmpdir(), `cipresso-${task.id}-`));
    await provide(path.join(directory, 'file'));
    await rm(directory, { recursive: true });
  },
});
