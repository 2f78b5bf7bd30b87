import type { RuleSet } from '@/shared/rules/ruleSet';
import type { RepositoryDependencies } from './repositoryDependencies';

interface RuleSetRepository {
  /** Resolves to the rule sets by `homeId`. */
  loadRuleSets(): Promise<Record<string, RuleSet>>;
  saveRuleSet(homeId: string, ruleSet: RuleSet): Promise<void>;
}

export function createRuleSetRepository({ database }: RepositoryDependencies): RuleSetRepository {
  return {
    loadRuleSets: () =>
      database.read(async (sql) => {
        const rows = await sql.all<{ homeId: string; ruleSet: string }>(
          'SELECT home_id AS homeId, rule_set AS ruleSet FROM rule_sets',
        );
        return Object.fromEntries(rows.map((row) => [row.homeId, JSON.parse(row.ruleSet)]));
      }),

    saveRuleSet: (homeId, ruleSet) =>
      database.write('cache', async (sql) => {
        // Nearly every sync brings the same rule set, which then costs no write to the disk.
        await sql.run(
          `INSERT INTO rule_sets (home_id, rule_set) VALUES (?, ?)
           ON CONFLICT DO UPDATE SET rule_set = excluded.rule_set WHERE rule_set != excluded.rule_set`,
          [homeId, JSON.stringify(ruleSet)],
        );
      }),
  };
}
