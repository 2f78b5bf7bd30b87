import { MEDIA_MISSING_CODE, type ValidationError } from '@/shared/model/validationError';
import { isBlockingIssue } from '@/shared/rules/issue';
import { toValidationError } from '@/shared/rules/issueMessages';
import { validateService } from '@/shared/rules/validateService';
import { createOfficeError } from './officeErrors';
import type { StoredState } from './readStoredState';
import type { ReceivedSubmission } from './receivedSubmission';

/** Reruns the rule set, whatever `ruleOutcomes` reports, and adds the server's own checks. */
export function validateSubmission(
  { content, language, receivedAt }: ReceivedSubmission,
  { ruleSet, duplicateReference: reference, missingMediaFields }: StoredState,
): ValidationError[] {
  const errors = validateService(content, ruleSet, receivedAt)
    .filter(isBlockingIssue)
    .map((issue) => toValidationError(issue, language, 'office'));
  if (reference) {
    const field = content.deceased.taxCode === '' ? 'deceased.lastName' : 'deceased.taxCode';
    errors.push(createOfficeError(field, 'deceased_already_recorded', language, { reference }));
  }
  for (const field of missingMediaFields) {
    errors.push(createOfficeError(field, MEDIA_MISSING_CODE, language));
  }
  return errors;
}
