import { textSchema } from '@/shared/model/primitives';
import type { FuneralHome } from '@/shared/model/user';
import { createDefaultRuleSet } from '@/shared/rules/defaults/createDefaultRuleSet';
import { sanitizeText } from '@/shared/text/sanitizeText';
import type { Database } from '../db/database';
import { parseInput } from '../invalidInput';

/** Creates a funeral home with the default rule set. */
export async function createHome(database: Database, typedName: string): Promise<FuneralHome> {
  const name = parseInput(textSchema.min(1), sanitizeText(typedName), 'home name');
  return database
    .insertInto('homes')
    .values({ name, ruleSet: createDefaultRuleSet(name) })
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow();
}

export function listUserHomes(database: Database, userId: string): Promise<FuneralHome[]> {
  return database
    .selectFrom('homes')
    .innerJoin('memberships', 'memberships.homeId', 'homes.id')
    .select(['id', 'name'])
    .where('userId', '=', userId)
    .orderBy('name')
    .execute();
}
