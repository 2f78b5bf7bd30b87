import { isFieldExcluded, isFieldPath } from '@/shared/model/fields';
import type { ServiceContent } from '@/shared/model/serviceContent';
import { getFieldStep, type WizardStep, wizardSteps } from '@/shared/model/steps';
import type { ValidationError } from '@/shared/model/validationError';
import { isBlockingIssue } from '@/shared/rules/issue';
import type { DraftEvaluation } from '../draft/evaluateDraft';

export type StepStatus = 'untouched' | 'complete' | 'error';

interface ProgressState {
  evaluation: DraftEvaluation;
  officeErrors: ValidationError[];
  visitedSteps: WizardStep[];
}

/** Returns null before the first step and after the last. */
export function getAdjacentStep(step: WizardStep, offset: 1 | -1): WizardStep | null {
  return wizardSteps[wizardSteps.indexOf(step) + offset] ?? null;
}

/** Summary checks every answer, so going there passes the skipped steps too, except the checklist. */
export function listStepsPassed(step: WizardStep, nextStep: WizardStep): WizardStep[] {
  if (nextStep !== 'summary') return [step];
  return wizardSteps.filter((passedStep) => passedStep !== 'procedures' || passedStep === step);
}

/** Returns the step that shows a message about `field`: Summary, when the form has no such control. */
export function getMessageStep(content: ServiceContent, field: string): WizardStep {
  const step = getFieldStep(field);
  const hasControl = isFieldPath(field)
    ? !isFieldExcluded(content, field) && !field.endsWith('.source')
    : field === 'photo' || step === 'procedures';
  return hasControl ? step : 'summary';
}

/** Counts the fields of `step` that have a blocking issue or an office message. */
export function countStepErrors(
  { evaluation, officeErrors }: ProgressState,
  step: WizardStep,
): number {
  const fields = [...evaluation.issues.filter(isBlockingIssue), ...officeErrors]
    .map(({ field }) => field)
    .filter((field) => getMessageStep(evaluation.content, field) === step);
  return new Set(fields).size;
}

export function getStepStatus(state: ProgressState, step: WizardStep): StepStatus {
  if (!state.visitedSteps.includes(step)) return 'untouched';
  const errorCount = countStepErrors(state, step);
  // The principal signs last, so a missing signature is work still to come and not a mistake.
  const isAwaitingSignature =
    step === 'summary' && state.evaluation.issues.some(({ code }) => code === 'signature_required');
  if (isAwaitingSignature && errorCount === 1) return 'untouched';
  return errorCount > 0 ? 'error' : 'complete';
}
