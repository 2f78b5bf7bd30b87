import { uniq } from 'es-toolkit/array';
import { type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import { z } from 'zod';
import { idSchema, textSchema } from '@/shared/model/primitives';
import { type Role, roleSchema, type User } from '@/shared/model/user';
import { sanitizeText } from '@/shared/text/sanitizeText';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { InvalidInputError, parseInput } from '../invalidInput';
import { hashPassword, passwordSchema } from './passwords';

export function normalizeEmail(email: string): string {
  return sanitizeText(email).toLowerCase();
}

const newUserSchema = z.object({
  email: textSchema.transform(normalizeEmail).pipe(z.email()),
  displayName: z.string().transform(sanitizeText).pipe(textSchema.min(1)),
  role: roleSchema,
  homeIds: z.array(idSchema).min(1).transform(uniq),
  /** Null for a user who has only single sign-on. */
  password: passwordSchema.nullable(),
});

export async function createUser(
  database: Database,
  input: z.input<typeof newUserSchema>,
): Promise<User> {
  const { password, homeIds, ...profile } = parseInput(newUserSchema, input, 'user');
  const passwordHash = password === null ? null : await hashPassword(password);
  return database.transaction().execute(async (transaction) => {
    const { id } = await transaction
      .insertInto('users')
      .values({ ...profile, passwordHash })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new InvalidInputError(`User already exists: email=${profile.email}`),
      );
    await transaction
      .insertInto('memberships')
      .values(homeIds.map((homeId) => ({ userId: id, homeId })))
      .execute();
    return { id, ...profile, homeIds };
  });
}

export function selectEnabledUsers(database: Database): SelectQueryBuilder<Tables, 'users', User> {
  return database
    .selectFrom('users')
    .select([
      'users.id',
      'email',
      'displayName',
      'role',
      sql<string[]>`array(SELECT home_id FROM memberships WHERE user_id = users.id)`.as('homeIds'),
    ])
    .where('isDisabled', '=', false);
}

export function findEnabledUser(database: Database, email: string): Promise<User | undefined> {
  return selectEnabledUsers(database).where('email', '=', normalizeEmail(email)).executeTakeFirst();
}

async function updateUserAndEndSessions(
  database: Database,
  userId: string,
  changes: Updateable<Tables['users']>,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction.updateTable('users').set(changes).where('id', '=', userId).execute();
    await transaction.deleteFrom('sessions').where('userId', '=', userId).execute();
  });
}

/** Ends the user's access at once. */
export function disableUser(database: Database, userId: string): Promise<void> {
  return updateUserAndEndSessions(database, userId, { isDisabled: true });
}

export async function enableUser(database: Database, userId: string): Promise<void> {
  await database.updateTable('users').set({ isDisabled: false }).where('id', '=', userId).execute();
}

export async function setUserRole(database: Database, userId: string, role: Role): Promise<void> {
  await database.updateTable('users').set({ role }).where('id', '=', userId).execute();
}

/** Ends every session of the user at once. */
export async function resetPassword(
  database: Database,
  userId: string,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(parseInput(passwordSchema, password, 'password'));
  await updateUserAndEndSessions(database, userId, { passwordHash });
}
