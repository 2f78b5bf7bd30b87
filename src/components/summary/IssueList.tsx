import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/useLanguage';
import { listErrorsToFix } from '@/intake/form/draftIssues';
import { isFieldWithin } from '@/intake/form/isFieldWithin';
import type { ValidationError } from '@/shared/model/validationError';
import { isBlockingIssue, type Issue } from '@/shared/rules/issue';
import { toValidationError } from '@/shared/rules/issueMessages';
import { useDraft } from '../wizard/draftContext';
import { IssueCard } from './IssueCard';
import { useRequestedItemId } from './useRequestedItemId';

export function IssueList(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  // A half-typed family member would otherwise move the content behind the open sheet.
  const editedMemberId = useRequestedItemId('familyMembers');
  const issues = useDraft((state) => state.evaluation.issues).filter(
    ({ field }) => !editedMemberId || !isFieldWithin(field, `familyMembers.${editedMemberId}`),
  );
  const officeErrors = useDraft((state) => state.officeErrors);
  const translateIssue = (issue: Issue): ValidationError =>
    toValidationError(issue, language, 'local');
  const errors = listErrorsToFix(issues).map(translateIssue);
  const warnings = issues.filter((issue) => !isBlockingIssue(issue)).map(translateIssue);

  return (
    <>
      <IssueCard
        tone="danger"
        icon="business"
        title={t('summary.officeMessages')}
        errors={officeErrors}
      />
      <IssueCard
        tone="danger"
        icon="alert-circle"
        title={t('summary.errorCount', { count: errors.length })}
        errors={errors}
      />
      <IssueCard
        tone="warning"
        icon="warning"
        title={t('summary.warningCount', { count: warnings.length })}
        subtitle={t('summary.warningsDoNotBlock', { count: warnings.length })}
        errors={warnings}
      />
    </>
  );
}
