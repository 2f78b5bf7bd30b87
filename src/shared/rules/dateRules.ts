import { differenceInHours } from 'date-fns/differenceInHours';
import { fieldKinds, getFieldValue } from '../model/fields';
import type { ServiceContent } from '../model/serviceContent';
import { getStartOfDay, toWallTime } from '../time/zonedTime';
import type { DateFieldPath, IssueDetail } from './issue';
import type { Rule } from './ruleSet';

type DateRule = Extract<
  Rule,
  { kind: 'not_future' | 'not_expired' | 'before' | 'after' | 'minimum_interval' }
>;

/** A calendar date or an instant. */
interface DateValue {
  value: string;
  hasTime: boolean;
}

function readDateValue(content: ServiceContent, field: DateFieldPath): DateValue | null {
  const value = getFieldValue(content, field);
  return value === null ? null : { value, hasTime: fieldKinds[field] === 'dateTime' };
}

/**
 * Returns a negative number when `first` is earlier. A date without a time covers its whole day,
 * so it equals every instant of that day.
 */
function compareDateValues(first: DateValue, second: DateValue, timeZone: string): number {
  const hasTimes = first.hasTime && second.hasTime;
  const getComparableMs = ({ value, hasTime }: DateValue): number =>
    Date.parse(hasTime && !hasTimes ? toWallTime(value, timeZone).date : value);
  return getComparableMs(first) - getComparableMs(second);
}

/** Two instants must differ. Dates may be the same day, as for a death on the day of birth. */
function isInOrder(earlier: DateValue, later: DateValue, timeZone: string): boolean {
  const comparison = compareDateValues(earlier, later, timeZone);
  return earlier.hasTime && later.hasTime ? comparison < 0 : comparison <= 0;
}

function toStartInstant({ value, hasTime }: DateValue, timeZone: string): Date {
  return hasTime ? new Date(value) : getStartOfDay(value, timeZone);
}

/** Dates are compared only when both are present. */
export function checkDateRule(
  rule: DateRule,
  content: ServiceContent,
  timeZone: string,
  now: Date,
): IssueDetail | null {
  const value = readDateValue(content, rule.field);
  if (!value) return null;

  if (rule.kind === 'not_future' || rule.kind === 'not_expired') {
    const comparison = compareDateValues(
      value,
      { value: now.toISOString(), hasTime: true },
      timeZone,
    );
    if (rule.kind === 'not_future') return comparison > 0 ? { code: 'in_future' } : null;
    return comparison < 0 ? { code: 'expired' } : null;
  }

  const { otherField } = rule;
  const otherValue = readDateValue(content, otherField);
  if (!otherValue) return null;
  switch (rule.kind) {
    case 'before':
      return isInOrder(value, otherValue, timeZone) ? null : { code: 'must_be_before', otherField };
    case 'after':
      return isInOrder(otherValue, value, timeZone) ? null : { code: 'must_be_after', otherField };
    case 'minimum_interval': {
      const hourCount = differenceInHours(
        toStartInstant(value, timeZone),
        toStartInstant(otherValue, timeZone),
      );
      return hourCount < rule.hours
        ? { code: 'interval_too_short', otherField, hours: rule.hours }
        : null;
    }
  }
}
