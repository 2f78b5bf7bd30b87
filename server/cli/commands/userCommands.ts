import { Argument, type Command, Option } from 'commander';
import { sql } from 'kysely';
import { type Role, roleSchema } from '@/shared/model/user';
import { addUserToHome, removeUserFromHome } from '../../auth/memberships';
import { createUser, disableUser, enableUser, resetPassword, setUserRole } from '../../auth/users';
import type { AdminContext, CreateAction } from '../adminContext';
import { getHome, getUser, homeOption, type HomeOptions } from '../lookups';
import { readPassword } from '../readPassword';
import { formatTable } from '../terminalOutput';

const ROLE_HELP = 'an owner sees every service of their homes';
const PASSWORD_HELP = '\nThe password is asked for, or read from standard input.';

async function runCreate(
  context: AdminContext,
  email: string,
  options: HomeOptions & { name: string; role: Role; ssoOnly?: boolean },
): Promise<string[]> {
  const home = await getHome(context, options.home);
  const user = await createUser(context.database, {
    email,
    displayName: options.name,
    role: options.role,
    homeIds: [home.id],
    password: options.ssoOnly ? null : await readPassword(context),
  });
  return [`Created ${user.email}, ${user.role} of ${home.name}.`];
}

async function runAddHome(
  context: AdminContext,
  email: string,
  typedHome: string,
): Promise<string[]> {
  const user = await getUser(context, email);
  const home = await getHome(context, typedHome);
  await addUserToHome(context.database, user.id, home.id);
  return [`${user.email} is now ${user.role} of ${home.name} too.`];
}

async function runRemoveHome(
  context: AdminContext,
  email: string,
  typedHome: string,
): Promise<string[]> {
  const user = await getUser(context, email);
  const home = await getHome(context, typedHome);
  await removeUserFromHome(context.database, user.id, home.id);
  return [`Removed ${user.email} from ${home.name}.`];
}

async function runSetRole(context: AdminContext, email: string, role: Role): Promise<string[]> {
  const user = await getUser(context, email);
  await setUserRole(context.database, user.id, role);
  return [`${user.email} is now an ${role}.`];
}

async function runList({ database }: AdminContext): Promise<string[]> {
  const users = await database
    .selectFrom('users')
    .innerJoin('memberships', 'memberships.userId', 'users.id')
    .innerJoin('homes', 'homes.id', 'memberships.homeId')
    .select(['email', 'displayName', 'role', 'isDisabled'])
    .select(sql<string>`string_agg(homes.name, '; ' ORDER BY homes.name)`.as('homeNames'))
    .groupBy('users.id')
    .orderBy('email')
    .execute();
  const rows = users.map(({ email, displayName, role, isDisabled, homeNames }) => {
    const status = isDisabled ? 'disabled' : 'enabled';
    return [email, displayName, role, status, homeNames];
  });
  return formatTable([['EMAIL', 'NAME', 'ROLE', 'STATUS', 'HOMES'], ...rows]);
}

async function runDisable(context: AdminContext, email: string): Promise<string[]> {
  const user = await getUser(context, email);
  await disableUser(context.database, user.id);
  return [`Disabled ${user.email} and ended their sessions.`];
}

async function runEnable(context: AdminContext, email: string): Promise<string[]> {
  const user = await getUser(context, email);
  await enableUser(context.database, user.id);
  return [`Enabled ${user.email}.`];
}

async function runResetPassword(context: AdminContext, email: string): Promise<string[]> {
  const user = await getUser(context, email);
  await resetPassword(context.database, user.id, await readPassword(context));
  return [`Reset the password of ${user.email} and ended their sessions.`];
}

export function addUserCommands(program: Command, createAction: CreateAction): void {
  const user = program.command('user').description('create, list, change, disable and reset users');
  user
    .command('create <email>')
    .description('create a user')
    .requiredOption('--name <name>', 'the full name, in quotes')
    .addOption(
      new Option('--role <role>', ROLE_HELP).choices(roleSchema.options).default('operator'),
    )
    .addOption(homeOption)
    .option('--sso-only', 'set no password: the user has only single sign-on')
    .addHelpText('after', PASSWORD_HELP)
    .action(createAction(runCreate));
  user
    .command('add-home <email> <home>')
    .description('add a user to another home')
    .action(createAction(runAddHome));
  user
    .command('remove-home <email> <home>')
    .description("end a user's access to one of their homes")
    .action(createAction(runRemoveHome));
  user
    .command('set-role <email>')
    .addArgument(new Argument('<role>', ROLE_HELP).choices(roleSchema.options))
    .description("change a user's role in all of their homes")
    .action(createAction(runSetRole));
  user.command('list').description('list the users of every home').action(createAction(runList));
  user
    .command('disable <email>')
    .description("end a user's access at once")
    .action(createAction(runDisable));
  user
    .command('enable <email>')
    .description('let a disabled user sign in again')
    .action(createAction(runEnable));
  user
    .command('reset-password <email>')
    .description("set a new password and end the user's sessions")
    .addHelpText('after', PASSWORD_HELP)
    .action(createAction(runResetPassword));
}
