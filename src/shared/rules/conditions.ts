import { getFieldValue, isFieldAnswered } from '../model/fields';
import type { ServiceContent } from '../model/serviceContent';
import type { Condition } from './ruleSet';

/** An absent `condition` always holds. */
export function isConditionMet(content: ServiceContent, condition: Condition | undefined): boolean {
  if (!condition) return true;
  const results = condition.tests.map(({ field, values }) =>
    values
      ? values.includes(String(getFieldValue(content, field)))
      : isFieldAnswered(content, field),
  );
  return condition.match === 'all' ? results.every(Boolean) : results.some(Boolean);
}
