import type { ReactNode } from 'react';
import { ProceduresReview } from './ProceduresReview';
import type { ReviewProps } from './ReviewCard';
import { formSteps } from './reviewSections';
import { StepReview } from './StepReview';

/** One card for each step before Summary, in the wizard's order. */
export function AnswersReview(review: ReviewProps): ReactNode {
  return (
    <>
      {formSteps.map((step) => (
        <StepReview key={step} step={step} {...review} />
      ))}
      <ProceduresReview {...review} />
    </>
  );
}
