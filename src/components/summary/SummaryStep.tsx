import { isEqual } from 'es-toolkit/predicate';
import { memo, type ReactNode } from 'react';
import { useDraft, useDraftActions } from '../wizard/draftContext';
import { AnswersReview } from './AnswersReview';
import { FamilyEditor } from './FamilyEditor';
import { IssueList } from './IssueList';
import { NearestRelatives } from './NearestRelatives';
import { SignatureEditor } from './SignatureEditor';

/** It is given no family members, so that a keystroke in their sheet does not re-render it. */
const MemoizedAnswersReview = memo(AnswersReview, isEqual);

export function SummaryStep(): ReactNode {
  const { goToStep, readMedia } = useDraftActions();
  const content = useDraft((state) => state.evaluation.content);
  const ruleSet = useDraft((state) => state.ruleSet);
  const homeId = useDraft((state) => state.homeId);
  const remoteId = useDraft((state) => state.remoteId);
  const review = { content, ruleSet, mediaSource: { homeId, remoteId, readMedia } };

  return (
    <>
      <IssueList />
      <MemoizedAnswersReview
        {...review}
        content={{ ...content, familyMembers: [] }}
        onEdit={goToStep}
      />
      <FamilyEditor />
      <NearestRelatives />
      <SignatureEditor {...review} />
    </>
  );
}
