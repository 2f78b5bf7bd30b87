import type { FieldPath } from '@/shared/model/fields';
import { MAX_CONTENT_BYTES } from '@/shared/model/limits';
import type { ServiceContent } from '@/shared/model/serviceContent';
import type { ServiceDraft } from '@/shared/model/serviceDraft';
import type { Issue } from '@/shared/rules/issue';
import type { RuleSet } from '@/shared/rules/ruleSet';
import {
  listRequiredFields,
  prioritizeIssues,
  validateService,
} from '@/shared/rules/validateService';
import { normalizeDraft } from './normalizeDraft';

export interface DraftEvaluation {
  /** What Send would submit. */
  content: ServiceContent;
  /** At most one for each field, in form order. */
  issues: Issue[];
  requiredFields: FieldPath[];
}

interface EvaluationContext {
  ruleSet: RuleSet;
  now: Date;
  /** The office copy that an edit draft started from. */
  baseContent: ServiceContent | null;
}

function checkContentSize(content: ServiceContent): Issue[] {
  const byteCount = new TextEncoder().encode(JSON.stringify(content)).length;
  return byteCount > MAX_CONTENT_BYTES
    ? [{ field: 'procedures', code: 'content_too_large', severity: 'error' }]
    : [];
}

export function evaluateDraft(
  draft: ServiceDraft,
  { ruleSet, now, baseContent }: EvaluationContext,
): DraftEvaluation {
  const { content, parseIssues } = normalizeDraft(draft, ruleSet, baseContent);
  const issues = prioritizeIssues([
    ...parseIssues,
    ...checkContentSize(content),
    ...validateService(content, ruleSet, now),
  ]);
  return { content, issues, requiredFields: listRequiredFields(content, ruleSet) };
}
