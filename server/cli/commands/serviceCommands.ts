import { Argument, type Command } from 'commander';
import { differenceWith } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import { type DocumentKind, documentKindSchema } from '@/shared/contract/documents';
import { appendAuditEntry } from '../../audit/auditLog';
import { findEnabledUser } from '../../auth/users';
import { loadPublicUrl } from '../../configuration';
import { listDocumentKinds } from '../../documents/documentKinds';
import { createDocumentLink, LINK_LIFETIME_MINUTES } from '../../documents/documentLinks';
import { InvalidInputError, parseInput } from '../../invalidInput';
import { assignService } from '../../services/assignService';
import { listServices } from '../../services/listServices';
import { updateService } from '../../services/updateService';
import type { AdminContext, CreateAction } from '../adminContext';
import { applyChanges } from '../applyChanges';
import { listContentRows } from '../listContentRows';
import { getHome, getService, homeOption, type HomeOptions } from '../lookups';
import { formatLocalTime, formatTable } from '../terminalOutput';

const limitSchema = z.coerce.number('Must be a number').int().min(1).max(10_000);

const UPDATE_HELP = `
"service show" lists the fields. Times are in the home's time zone, and an empty value
clears a field. Example:
  service update 2027-14 "funeral.dateTime=11/1/2027 15.30" procedures.burial_permit=done`;

async function runList(
  context: AdminContext,
  searchWords: string[],
  options: HomeOptions & { limit: string },
): Promise<string[]> {
  const home = await getHome(context, options.home);
  const { items, nextCursor } = await listServices(
    context.database.selectFrom('services').where('homeId', '=', home.id),
    { search: searchWords.join(' '), limit: parseInput(limitSchema, options.limit, '--limit') },
  );
  const rows = items.map(({ reference, version, updatedAt, deceasedName }) => [
    reference,
    String(version),
    formatLocalTime(updatedAt, home.ruleSet.timeZone),
    deceasedName,
  ]);
  const lines = formatTable([['REFERENCE', 'VERSION', 'UPDATED', 'DECEASED'], ...rows]);
  return nextCursor ? [...lines, 'More services match. Search, or raise --limit.'] : lines;
}

async function runShow(
  context: AdminContext,
  reference: string,
  options: HomeOptions,
): Promise<string[]> {
  const { database, clock } = context;
  const home = await getHome(context, options.home);
  const service = await getService(context, home, reference);
  const assignees = await database
    .selectFrom('assignments')
    .innerJoin('users', 'users.id', 'assignments.userId')
    .select('email')
    .where('serviceId', '=', service.remoteId)
    .orderBy('email')
    .execute();
  await appendAuditEntry(database, {
    homeId: home.id,
    serviceId: service.remoteId,
    action: 'open',
    serverTime: clock.now(),
  });
  return formatTable([
    ['Service', `${service.reference}, version ${service.version}`],
    ...assignees.map(({ email }) => ['Assigned to', email]),
    ...listContentRows(service.content, home.ruleSet.timeZone),
  ]);
}

async function runAssign(
  context: AdminContext,
  reference: string,
  emails: string[],
  options: HomeOptions,
): Promise<string[]> {
  const home = await getHome(context, options.home);
  const service = await getService(context, home, reference);
  const userIds: string[] = [];
  for (const email of emails) {
    const user = await findEnabledUser(context.database, email);
    if (!user?.homeIds.includes(home.id)) {
      throw new InvalidInputError(`Not an enabled user of ${home.name}: email=${email}`);
    }
    userIds.push(user.id);
  }
  await assignService(context.database, service.remoteId, userIds, context.clock.now());
  return [`Assigned ${service.reference} to ${emails.join(', ')}.`];
}

async function runUpdate(
  context: AdminContext,
  reference: string,
  changes: string[],
  options: HomeOptions,
): Promise<string[]> {
  const home = await getHome(context, options.home);
  const { timeZone } = home.ruleSet;
  const service = await getService(context, home, reference);
  const { version, content } = await updateService(
    context.database,
    service.remoteId,
    (current) => applyChanges(current, changes, timeZone),
    context.clock.now(),
  );
  if (version === service.version) return [`${service.reference} already has these values.`];
  const changedRows = differenceWith(
    listContentRows(content, timeZone),
    listContentRows(service.content, timeZone),
    isEqual,
  );
  return [`Updated ${service.reference} to version ${version}.`, ...formatTable(changedRows)];
}

async function runLink(
  context: AdminContext,
  reference: string,
  kind: DocumentKind,
  options: HomeOptions,
): Promise<string[]> {
  const publicUrl = loadPublicUrl(context.env);
  const copy = await getService(context, await getHome(context, options.home), reference);
  const kinds = listDocumentKinds(copy.content);
  if (!kinds.includes(kind)) {
    throw new InvalidInputError(`${copy.reference} has no ${kind}. It has: ${kinds.join(', ')}`);
  }
  const { path } = await createDocumentLink(
    context.database,
    { copy, kind, sessionId: null },
    context.clock.now(),
  );
  return [publicUrl + path];
}

export function addServiceCommands(program: Command, createAction: CreateAction): void {
  const service = program
    .command('service')
    .description('list, show, assign and update services, and link to their documents');
  service
    .command('list [search...]')
    .description('list services by name or reference, most recently updated first')
    .option('--limit <count>', 'the number of rows', '50')
    .action(createAction(runList));
  service
    .command('show <reference>')
    .description('show every field of a service')
    .action(createAction(runShow));
  service
    .command('assign <reference> <emails...>')
    .description('replace the users that a service is assigned to')
    .action(createAction(runAssign));
  service
    .command('update <reference> <field=value...>')
    .description('change fields, as a new version')
    .addHelpText('after', UPDATE_HELP)
    .action(createAction(runUpdate));
  service
    .command('link <reference>')
    .addArgument(new Argument('<document>', 'the kind').choices(documentKindSchema.options))
    .description(
      `print a document's link under PUBLIC_URL, valid for ${LINK_LIFETIME_MINUTES} minutes`,
    )
    .action(createAction(runLink));
  for (const command of service.commands) command.addOption(homeOption);
}
