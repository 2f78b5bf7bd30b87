import { Command, CommanderError } from 'commander';
import { loadDatabaseUrl } from '../configuration';
import { createDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrateDatabase';
import { InvalidInputError } from '../invalidInput';
import { type Clock, systemClock } from '../serverContext';
import type { AdminProcess, CreateAction } from './adminContext';
import { addHomeCommands } from './commands/homeCommands';
import { addLogCommands } from './commands/logCommands';
import { addRuleCommands } from './commands/ruleCommands';
import { addServiceCommands } from './commands/serviceCommands';
import { addUserCommands } from './commands/userCommands';
import { writeLines } from './terminalOutput';

const exitCodes = { success: 0, failure: 1, invalidInput: 2 };

function createProgram({ env, stdin, stdout, stderr }: AdminProcess, clock: Clock): Command {
  const createAction: CreateAction = (handler) =>
    async function runAction(...commandArguments) {
      const database = createDatabase(loadDatabaseUrl(env));
      try {
        await migrateDatabase(database);
        const context = { env, stdin, stdout, stderr, database, clock };
        writeLines(stdout, await handler(context, ...commandArguments));
      } finally {
        await database.destroy();
      }
    };

  const program = new Command('npm run admin --')
    .description('Administer the Cipresso database at DATABASE_URL')
    .configureOutput({
      writeOut: (text) => stdout.write(text),
      writeErr: (text) => stderr.write(text),
    })
    .showHelpAfterError('Add --help to see the usage.')
    .exitOverride();
  addHomeCommands(program, createAction);
  addUserCommands(program, createAction);
  addServiceCommands(program, createAction);
  addRuleCommands(program, createAction);
  addLogCommands(program, createAction);
  return program;
}

/** Returns the exit code. */
export async function runAdmin(
  commandLine: string[],
  adminProcess: AdminProcess,
  clock: Clock = systemClock,
): Promise<number> {
  try {
    await createProgram(adminProcess, clock).parseAsync(commandLine, { from: 'user' });
    return exitCodes.success;
  } catch (error) {
    // Commander has already printed its help or its message.
    if (error instanceof CommanderError) {
      return error.exitCode === 0 ? exitCodes.success : exitCodes.invalidInput;
    }
    writeLines(adminProcess.stderr, (error as Error).message.split('\n'));
    return error instanceof InvalidInputError ? exitCodes.invalidInput : exitCodes.failure;
  }
}
