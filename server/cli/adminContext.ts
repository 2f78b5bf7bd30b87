import type { Environment } from '../configuration';
import type { Database } from '../db/database';
import type { Clock } from '../serverContext';

/** The part of `process` that the commands use. */
export interface AdminProcess {
  env: Environment;
  stdin: NodeJS.ReadableStream & { isTTY?: boolean };
  stdout: NodeJS.WritableStream;
  stderr: NodeJS.WritableStream;
}

export interface AdminContext extends AdminProcess {
  database: Database;
  clock: Clock;
}

/** Returns the lines to print. */
type CommandHandler<Arguments extends unknown[]> = (
  context: AdminContext,
  ...commandArguments: Arguments
) => Promise<string[]>;

/** Makes a commander action that connects to the database, runs `handler` and prints its lines. */
export type CreateAction = <Arguments extends unknown[]>(
  handler: CommandHandler<Arguments>,
) => (...commandArguments: Arguments) => Promise<void>;
