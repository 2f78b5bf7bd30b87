import type { FieldPathOfKind } from '../model/fields';
import type { StatementFacts } from '../model/signature';
import type { Severity } from './ruleSet';

export type DateFieldPath = FieldPathOfKind<'date' | 'dateTime'>;

/** What is wrong, with the values that its message needs. It holds no personal data. */
export type IssueDetail =
  | { code: 'must_be_before' | 'must_be_after'; otherField: DateFieldPath }
  | { code: 'interval_too_short'; otherField: DateFieldPath; hours: number }
  | { code: 'relatives_unsigned'; signedCount: number; relativeCount: number }
  | { code: 'signature_outdated'; changedFact: keyof StatementFacts }
  | {
      code:
        | 'required'
        | 'invalid_tax_code'
        | 'invalid_phone'
        | 'invalid_email'
        | 'invalid_date'
        | 'year_incomplete'
        | 'date_nonexistent'
        | 'weekday_mismatch'
        | 'invalid_time'
        | 'date_missing'
        | 'time_missing'
        | 'time_skipped'
        | 'in_future'
        | 'expired'
        | 'tax_code_check_failed'
        | 'tax_code_name_mismatch'
        | 'tax_code_sex_mismatch'
        | 'tax_code_birth_date_mismatch'
        | 'tax_code_same_as_principal'
        | 'signature_required'
        | 'no_nearest_relatives'
        | 'too_long'
        | 'content_too_large';
    };

/** `field` takes the same values as in `ValidationError`. */
export type Violation = IssueDetail & { field: string };

/** An error blocks Send. A warning never does. */
export type Issue = Violation & { severity: Severity };

export function isBlockingIssue(issue: Issue): boolean {
  return issue.severity === 'error';
}
