import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/useLanguage';
import { isBlockingIssue } from '@/shared/rules/issue';
import { formatIssueMessage } from '@/shared/rules/issueMessages';
import { FieldMessage } from '../FieldMessage';
import { useDraft } from '../wizard/draftContext';
import { listErrorsToFix } from './draftIssues';

/** Returns why Send is disabled, or null when it is enabled. */
export function useSendBlocker(): string | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const issues = useDraft((state) => state.evaluation.issues);
  const errorCount = listErrorsToFix(issues).length;
  if (errorCount > 0) return t('summary.sendBlockedByErrors', { count: errorCount });
  const blockingIssue = issues.find(isBlockingIssue);
  return blockingIssue ? formatIssueMessage(blockingIssue, language) : null;
}

export function SendBlocker(): ReactNode {
  const reason = useSendBlocker();
  return reason && <FieldMessage tone="hint" icon="information-circle-outline" text={reason} />;
}
