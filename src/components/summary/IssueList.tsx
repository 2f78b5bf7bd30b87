import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/useLanguage';
import type { ValidationError } from '@/shared/model/validationError';
import { isBlockingIssue, type Issue } from '@/shared/rules/issue';
import { toValidationError } from '@/shared/rules/issueMessages';
import { useDraft } from '../wizard/draftContext';
import { listErrorsToFix } from './draftIssues';
import { IssueCard } from './IssueCard';

export function IssueList(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const issues = useDraft((state) => state.evaluation.issues);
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
