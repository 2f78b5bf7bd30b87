import { MEDIA_MISSING_CODE, type ValidationError } from '@/shared/model/validationError';
import { isBlockingIssue } from '@/shared/rules/issue';
import { toValidationError } from '@/shared/rules/issueMessages';
import type { RuleSet } from '@/shared/rules/ruleSet';
import { validateService } from '@/shared/rules/validateService';
import type { Database } from '../db/database';
import { findDuplicateReference } from '../services/deceasedIdentity';
import { listMissingMediaFields } from './listMissingMediaFields';
import { createOfficeError } from './officeErrors';
import type { ReceivedSubmission } from './receivedSubmission';

/** Reruns the rule set, whatever `ruleOutcomes` reports, and adds the server's own checks. */
export async function validateSubmission(
  transaction: Database,
  submission: ReceivedSubmission,
  ruleSet: RuleSet,
): Promise<ValidationError[]> {
  const { content, language, receivedAt } = submission;
  const errors = validateService(content, ruleSet, receivedAt)
    .filter(isBlockingIssue)
    .map((issue) => toValidationError(issue, language, 'office'));

  const reference = await findDuplicateReference(transaction, submission);
  if (reference) {
    const field = content.deceased.taxCode === '' ? 'deceased.lastName' : 'deceased.taxCode';
    errors.push(createOfficeError(field, 'deceased_already_recorded', language, { reference }));
  }
  for (const field of await listMissingMediaFields(transaction, submission)) {
    errors.push(createOfficeError(field, MEDIA_MISSING_CODE, language));
  }
  return errors;
}
