import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import type { FieldMessageProps } from '@/components/FieldMessage';
import { useLanguage } from '@/i18n/useLanguage';
import type { FieldPath } from '@/shared/model/fields';
import type { DraftFields } from '@/shared/model/serviceDraft';
import { getFieldStep } from '@/shared/model/steps';
import type { ValidationError } from '@/shared/model/validationError';
import type { Issue } from '@/shared/rules/issue';
import { formatIssueMessage } from '@/shared/rules/issueMessages';
import { useDraft, useDraftActions } from '../draftContext';

/** The tap that leaves a field must end before a message moves its target. */
const MESSAGE_DELAY_MS = 250;
const missingAnswerCodes: Issue['code'][] = ['required', 'date_missing', 'time_missing'];

interface Field<Path extends FieldPath> {
  label: string;
  required: boolean;
  message: FieldMessageProps | null;
  value: DraftFields[Path];
  setValue: (value: DraftFields[Path]) => void;
  onFocus: () => void;
  onBlur: () => void;
}

type FocusState =
  { phase: 'untouched' | 'left' } | { phase: 'focused'; codeAtFocus: Issue['code'] | undefined };

/**
 * No new message appears while the user types. A missing answer is reported only after the user
 * has left the field or its step.
 */
function isIssueVisible({ code }: Issue, focus: FocusState, isStepVisited: boolean): boolean {
  if (focus.phase === 'focused' && code !== focus.codeAtFocus) return false;
  return focus.phase === 'left' || isStepVisited || !missingAnswerCodes.includes(code);
}

export function toOfficeMessage({ message }: ValidationError): FieldMessageProps {
  return { tone: 'error', icon: 'business-outline', text: message };
}

/** Subscribes to one field, so that a change to another does not re-render it. */
export function useField<Path extends FieldPath>(path: Path): Field<Path> {
  const { t } = useTranslation();
  const language = useLanguage();
  const { setFields } = useDraftActions();
  const value = useDraft((state) => state.draft.fields[path]);
  const required = useDraft((state) => state.evaluation.requiredFields.includes(path));
  const isStepVisited = useDraft((state) => state.visitedSteps.includes(getFieldStep(path)));
  const issue = useDraft(
    useShallow((state) => state.evaluation.issues.find(({ field }) => field === path)),
  );
  const officeError = useDraft((state) => state.officeErrors.find(({ field }) => field === path));
  const [focus, setFocus] = useState<FocusState>({ phase: 'untouched' });
  const [isBlurred, setIsBlurred] = useState(false);

  useEffect(() => {
    if (!isBlurred) return;
    const timerId = setTimeout(() => setFocus({ phase: 'left' }), MESSAGE_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [isBlurred]);

  const visibleIssue = issue && isIssueVisible(issue, focus, isStepVisited) ? issue : null;
  const issueMessage = visibleIssue && {
    tone: visibleIssue.severity,
    text: formatIssueMessage(visibleIssue, language),
  };
  const labelKey: `fields.${FieldPath}` = `fields.${path}`;

  return {
    label: t(labelKey),
    required,
    message: officeError ? toOfficeMessage(officeError) : issueMessage,
    value,
    setValue: (nextValue) => setFields({ [path]: nextValue }),
    onFocus: () => {
      setIsBlurred(false);
      setFocus({ phase: 'focused', codeAtFocus: issue?.code });
    },
    onBlur: () => setIsBlurred(true),
  };
}
