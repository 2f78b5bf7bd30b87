import { isBlockingIssue, type Issue } from '@/shared/rules/issue';

/** The principal signs last, so a missing signature blocks Send but is not listed as an error. */
export function listErrorsToFix(issues: Issue[]): Issue[] {
  return issues.filter((issue) => isBlockingIssue(issue) && issue.code !== 'signature_required');
}
