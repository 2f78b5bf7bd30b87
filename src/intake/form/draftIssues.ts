import type { FieldPath } from '@/shared/model/fields';
import { isBlockingIssue, type Issue } from '@/shared/rules/issue';

/** The answers that a statement can quote. */
const statementFields: FieldPath[] = [
  'principal.firstName',
  'principal.lastName',
  'principal.relationship',
  'deceased.firstName',
  'deceased.lastName',
  'funeral.disposition',
];

/** The principal signs last, so a missing signature blocks Send but is not listed as an error. */
export function listErrorsToFix(issues: Issue[]): Issue[] {
  return issues.filter((issue) => isBlockingIssue(issue) && issue.code !== 'signature_required');
}

/** Returns the first error that must be fixed before anyone signs, as its fix changes the statement. */
export function findStatementError(issues: Issue[]): Issue | undefined {
  return listErrorsToFix(issues).find(({ field }) =>
    statementFields.some((path) => path === field),
  );
}
