import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFieldLocation } from '@/i18n/fieldLocation';
import { findStatementError } from '@/intake/form/draftIssues';
import type { Signature } from '@/shared/model/signature';
import { getFieldStep } from '@/shared/model/steps';
import { listSigners } from '@/shared/rules/signers';
import { Notice } from '../Notice';
import { SignaturePad } from '../signature/SignaturePad';
import { useDraft, useDraftActions } from '../wizard/draftContext';
import type { ReviewProps } from './ReviewCard';
import { SignaturesReview } from './SignaturesReview';
import { useRequestedItemId } from './useRequestedItemId';

/** The signature slots and the pad. Nobody can sign while the statement has a blank. */
export function SignatureEditor(review: ReviewProps): ReactNode {
  const { t } = useTranslation();
  const { addSignature, flushChanges, openField, clearRequestedField } = useDraftActions();
  const blankField = useDraft((state) => findStatementError(state.evaluation.issues)?.field);
  const requestedSignerId = useRequestedItemId('signatures');
  const activeSigner = listSigners(review.content).find(({ id }) => id === requestedSignerId);

  async function saveSignature(signature: Signature, pngBytes: Uint8Array): Promise<void> {
    addSignature(signature, pngBytes);
    await flushChanges();
  }

  if (blankField) {
    const location = formatFieldLocation(t, { field: blankField, step: getFieldStep(blankField) });
    return (
      <>
        <SignaturesReview {...review} />
        <Notice
          title={t('summary.signatures.incompleteTitle')}
          message={t('summary.signatures.incompleteMessage', { location })}
          action={{ label: t('summary.signatures.fillIn'), onPress: () => openField(blankField) }}
        />
      </>
    );
  }
  return (
    <>
      <SignaturesReview {...review} onSign={(signerId) => openField(`signatures.${signerId}`)} />
      {activeSigner && (
        <SignaturePad
          key={activeSigner.id}
          signer={activeSigner}
          ruleSet={review.ruleSet}
          onSave={saveSignature}
          onClose={clearRequestedField}
        />
      )}
    </>
  );
}
