import type { Language } from '@/shared/model/primitives';
import type { Procedure } from '@/shared/model/serviceContent';
import { type ProcedureDefinition, procedureGroups, type RuleSet } from '@/shared/rules/ruleSet';

/** `other` holds the items with the user's input that the rule set no longer lists. */
export const checklistGroups = [...procedureGroups, 'other'] as const;
export type ChecklistGroup = (typeof checklistGroups)[number];

function findDefinition({ code }: Procedure, ruleSet: RuleSet): ProcedureDefinition | undefined {
  return ruleSet.procedures.find((definition) => definition.code === code);
}

export function getProcedureGroup(procedure: Procedure, ruleSet: RuleSet): ChecklistGroup {
  return findDefinition(procedure, ruleSet)?.group ?? 'other';
}

/** `procedure.label` is in the language of the documents, which can differ from the app's. */
export function getProcedureLabel(
  procedure: Procedure,
  ruleSet: RuleSet,
  language: Language,
): string {
  return findDefinition(procedure, ruleSet)?.label[language] ?? procedure.label;
}

/** False when the answers rule the procedure out and the user has not touched it. */
export function isProcedureRelevant({ state, isStateSetByUser, note }: Procedure): boolean {
  return state !== 'not_needed' || isStateSetByUser || note !== '';
}

/** `totalCount` leaves out the procedures that are not needed. */
export function countProcedures(procedures: Procedure[]): {
  doneCount: number;
  totalCount: number;
} {
  return {
    doneCount: procedures.filter(({ state }) => state === 'done').length,
    totalCount: procedures.filter(({ state }) => state !== 'not_needed').length,
  };
}
