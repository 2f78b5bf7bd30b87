import { Option } from 'commander';
import { type Selectable, sql } from 'kysely';
import type { OfficeCopy } from '@/shared/contract/services';
import { foldText } from '@/shared/text/searchText';
import { normalizeEmail } from '../auth/users';
import type { Tables } from '../db/tables';
import { InvalidInputError } from '../invalidInput';
import { getOfficeCopy } from '../services/officeCopy';
import type { AdminContext } from './adminContext';
import { parseReference } from './parseReference';

export type Home = Selectable<Tables['homes']>;

export interface HomeOptions {
  home?: string;
}

export const homeOption = new Option(
  '--home <home>',
  'part of the name, or the id (default: ADMIN_HOME, or the only home)',
);

export function listHomes({ database }: AdminContext): Promise<Home[]> {
  return database.selectFrom('homes').selectAll().orderBy('name').execute();
}

export async function getHome(
  context: AdminContext,
  typedHome: string = context.env.ADMIN_HOME ?? '',
): Promise<Home> {
  const homes = await listHomes(context);
  if (homes.length === 0) throw new InvalidInputError('No home exists yet. Run: home create NAME');

  const query = foldText(typedHome);
  const exactMatches = homes.filter(({ id, name }) => id === query || foldText(name) === query);
  const partialMatches = homes.filter(({ name }) => foldText(name).includes(query));
  const [home, otherHome] = exactMatches.length > 0 ? exactMatches : partialMatches;
  if (home && !otherHome) return home;
  const names = homes.map(({ name }) => `  ${name}`);
  throw new InvalidInputError(
    [`--home must match exactly one of these homes: home="${typedHome}"`, ...names].join('\n'),
  );
}

export function getUser(
  { database }: AdminContext,
  typedEmail: string,
): Promise<Selectable<Tables['users']>> {
  const email = normalizeEmail(typedEmail);
  return database
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirstOrThrow(() => new InvalidInputError(`Unknown user: email=${email}`));
}

export async function getService(
  { database }: AdminContext,
  home: Home,
  typedReference: string,
): Promise<OfficeCopy> {
  const yearAndNumber = parseReference(typedReference);
  if (!yearAndNumber) {
    throw new InvalidInputError(
      `A reference has a year and a number, such as 2027-0014: reference=${typedReference}`,
    );
  }
  const homeServices = database.selectFrom('services').where('services.homeId', '=', home.id);
  const { id } = await homeServices
    .select('id')
    .where(sql<boolean>`string_to_array(reference, '-')::integer[] = ${yearAndNumber}`)
    .executeTakeFirstOrThrow(
      () =>
        new InvalidInputError(`Unknown service: reference=${typedReference}, home=${home.name}`),
    );
  return getOfficeCopy(homeServices, id);
}
