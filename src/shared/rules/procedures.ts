import type { Procedure, ServiceContent } from '../model/serviceContent';
import { isConditionMet } from './conditions';
import type { RuleSet } from './ruleSet';

/**
 * Returns the whole checklist for the current answers. A state that the user set is kept, and so
 * is an item with the user's input that the rule set no longer lists.
 */
export function resolveProcedures(content: ServiceContent, ruleSet: RuleSet): Procedure[] {
  const storedByCode = new Map(content.procedures.map((procedure) => [procedure.code, procedure]));
  const definedCodes = new Set(ruleSet.procedures.map((definition) => definition.code));

  const definedProcedures = ruleSet.procedures.map(({ code, label, when }): Procedure => {
    const stored = storedByCode.get(code);
    const defaultState = isConditionMet(content, when) ? 'todo' : 'not_needed';
    return {
      code,
      label: label[ruleSet.language],
      state: stored?.isStateSetByUser ? stored.state : defaultState,
      isStateSetByUser: stored?.isStateSetByUser ?? false,
      note: stored?.note ?? '',
    };
  });
  const removedProcedures = content.procedures.filter(
    ({ code, isStateSetByUser, note }) =>
      !definedCodes.has(code) && (isStateSetByUser || note !== ''),
  );
  return [...definedProcedures, ...removedProcedures];
}
