import { pick } from 'es-toolkit/object';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Signature } from '@/shared/model/signature';
import { listSigners } from '@/shared/rules/signers';
import { SignaturePad } from '../signature/SignaturePad';
import { useDraft, useDraftActions } from '../wizard/draftContext';
import { AnswersReview } from './AnswersReview';
import { FamilyEditor } from './FamilyEditor';
import { IssueList } from './IssueList';
import { NearestRelatives } from './NearestRelatives';
import { SignaturesReview } from './SignaturesReview';
import { useRequestedItemId } from './useRequestedItemId';

export function SummaryStep(): ReactNode {
  const actions = useDraftActions();
  const content = useDraft((state) => state.evaluation.content);
  const ruleSet = useDraft((state) => state.ruleSet);
  const serviceIds = useDraft(useShallow((state) => pick(state, ['homeId', 'remoteId'])));
  const review = { content, ruleSet, mediaSource: { ...serviceIds, readMedia: actions.readMedia } };
  const requestedSignerId = useRequestedItemId('signatures');
  const activeSigner = listSigners(content).find(({ id }) => id === requestedSignerId);

  function saveSignature(signature: Signature, pngBytes: Uint8Array): Promise<boolean> {
    actions.addSignature(signature, pngBytes);
    return actions.flush();
  }

  return (
    <>
      <IssueList />
      <AnswersReview {...review} onEdit={actions.goToStep} />
      <FamilyEditor />
      <NearestRelatives />
      <SignaturesReview
        {...review}
        onSign={(signerId) => actions.openField(`signatures.${signerId}`)}
      />
      {activeSigner && (
        <SignaturePad
          key={activeSigner.id}
          signer={activeSigner}
          ruleSet={ruleSet}
          onSave={saveSignature}
          onClose={actions.clearRequestedField}
        />
      )}
    </>
  );
}
