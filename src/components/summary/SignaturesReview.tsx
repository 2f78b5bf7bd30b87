import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { checkNearestRelativesSigned } from '@/shared/rules/signatureRules';
import { listSigners } from '@/shared/rules/signers';
import { Card } from '../Card';
import { FieldMessage } from '../FieldMessage';
import { SectionLabel } from '../SectionLabel';
import type { ReviewProps } from './ReviewCard';
import { SignatureSlot } from './SignatureSlot';

export function SignaturesReview({
  content,
  ruleSet,
  mediaSource,
  onSign,
}: ReviewProps & { onSign?: (signerId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const relativesIssue = checkNearestRelativesSigned(content);
  return (
    <>
      <SectionLabel
        action={
          relativesIssue?.code === 'relatives_unsigned' && (
            <FieldMessage
              tone="warning"
              text={t('summary.signatures.relativesSigned', { ...relativesIssue })}
            />
          )
        }
      >
        {t('fields.signatures')}
      </SectionLabel>
      <Card>
        {listSigners(content).map((signer) => (
          <SignatureSlot
            key={signer.id}
            signer={signer}
            timeZone={ruleSet.timeZone}
            mediaSource={mediaSource}
            onSign={onSign && (() => onSign(signer.id))}
          />
        ))}
      </Card>
    </>
  );
}
