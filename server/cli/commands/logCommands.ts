import type { Command } from 'commander';
import { parseDateInput } from '@/lib/parseDateInput';
import { formatIssueMessage } from '@/shared/rules/issueMessages';
import { addCalendarDays } from '@/shared/time/calendarDate';
import { getStartOfDay } from '@/shared/time/zonedTime';
import { InvalidInputError } from '../../invalidInput';
import { generateAccessLogCsv } from '../accessLogCsv';
import type { AdminContext, CreateAction } from '../adminContext';
import { writeNewFile } from '../files';
import { getHome, getService, homeOption, type HomeOptions } from '../lookups';

interface ExportOptions extends HomeOptions {
  /** `YYYY-MM-DD` */
  from?: string;
  to?: string;
  service?: string;
  semicolons?: boolean;
}

function parseDateOption(text: string): string {
  const date = parseDateInput(text);
  if (date) return date;
  throw new InvalidInputError(
    `Invalid date "${text}". ${formatIssueMessage({ code: 'invalid_date' }, 'en')}`,
  );
}

async function runExport(
  context: AdminContext,
  filePath: string,
  options: ExportOptions,
): Promise<string[]> {
  const { from, to } = options;
  if (from && to && from > to) {
    throw new InvalidInputError(`--from must not be after --to: from=${from}, to=${to}`);
  }
  const home = await getHome(context, options.home);
  const { timeZone } = home.ruleSet;
  const service = options.service ? await getService(context, home, options.service) : undefined;
  const filter = {
    home,
    serviceId: service?.remoteId,
    start: from ? getStartOfDay(from, timeZone) : undefined,
    end: to ? getStartOfDay(addCalendarDays(to, 1), timeZone) : undefined,
  };
  const delimiter = options.semicolons ? ';' : ',';
  await writeNewFile(filePath, generateAccessLogCsv(context.database, filter, delimiter));
  return [`Wrote the access log of ${home.name} to ${filePath}.`];
}

export function addLogCommands(program: Command, createAction: CreateAction): void {
  const log = program.command('log').description("export a home's access log");
  log
    .command('export <file>')
    .description('write the access log to a new CSV file')
    .addOption(homeOption)
    .option('--from <date>', 'the first day, such as 1/1/2027', parseDateOption)
    .option('--to <date>', 'the last day', parseDateOption)
    .option('--service <reference>', 'only the entries of one service')
    .option('--semicolons', 'separate the columns as an Italian spreadsheet expects')
    .action(createAction(runExport));
}
