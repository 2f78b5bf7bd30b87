import { type RuleSet, ruleSetSchema } from '@/shared/rules/ruleSet';
import type { Database } from '../db/database';
import { InvalidInputError, parseInput } from '../invalidInput';

export async function getRuleSet(database: Database, homeId: string): Promise<RuleSet> {
  const { ruleSet } = await database
    .selectFrom('homes')
    .select('ruleSet')
    .where('id', '=', homeId)
    .executeTakeFirstOrThrow();
  return ruleSet;
}

/** Validates `input` and makes it the home's rule set. */
export async function publishRuleSet(
  database: Database,
  homeId: string,
  input: unknown,
): Promise<RuleSet> {
  const { ruleSet } = await database
    .updateTable('homes')
    .set({ ruleSet: parseInput(ruleSetSchema, input, 'rule set') })
    .where('id', '=', homeId)
    .returning('ruleSet')
    .executeTakeFirstOrThrow(() => new InvalidInputError(`Unknown home: homeId=${homeId}`));
  return ruleSet;
}
