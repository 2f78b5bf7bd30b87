import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/i18n/useFormatters';
import { useLanguage } from '@/i18n/useLanguage';
import type { Signature, StatementFacts } from '@/shared/model/signature';
import { formatIssueMessage } from '@/shared/rules/issueMessages';
import {
  hasCurrentSignature,
  hasSignedCremationParagraph,
  type Signer,
} from '@/shared/rules/signers';
import { toWallTime } from '@/shared/time/zonedTime';
import { useNow } from '@/startup/useNow';
import { Button } from '../Button';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { ServiceImage } from './ServiceImage';
import type { MediaSource } from './useMediaBytes';
import { useRelationshipLabel } from './useRelationshipLabel';

interface SignatureSlotProps {
  signer: Signer;
  timeZone: string;
  mediaSource: MediaSource;
  /** Without it, the slot is read-only. */
  onSign?: () => void;
}

/** A signature from before the office chose cremation is current, but lacks that paragraph. */
function findUnsignedFact(signer: Signer): keyof StatementFacts | undefined {
  const lacksCremationParagraph =
    hasCurrentSignature(signer) &&
    signer.facts.hasCremationParagraph &&
    !hasSignedCremationParagraph(signer);
  return lacksCremationParagraph ? 'hasCremationParagraph' : signer.changedFacts[0];
}

function useSignerLabels({ name, type, relationship }: Signer): { name: string; role: string } {
  const { t } = useTranslation();
  const getRelationshipLabel = useRelationshipLabel();
  return {
    name: name || t('summary.noName'),
    role: type === 'principal' ? t('steps.principal') : getRelationshipLabel(relationship),
  };
}

export function SignatureSlot(props: SignatureSlotProps): ReactNode {
  const { signer, onSign } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { name, role } = useSignerLabels(signer);
  const changedFact = findUnsignedFact(signer);

  if (onSign && (changedFact || !signer.signature)) {
    const action = changedFact ? 'signAgain' : 'sign';
    const reason =
      changedFact && formatIssueMessage({ code: 'signature_outdated', changedFact }, language);
    return (
      <Row
        strong
        title={name}
        subtitle={reason ?? role}
        subtitleColor={reason ? 'warning' : 'textMuted'}
        trailing={
          <Button
            variant="tonal"
            label={t(`summary.signatures.${action}`)}
            accessibilityLabel={t(`summary.signatures.${action}As`, { name })}
            onPress={onSign}
          />
        }
      />
    );
  }
  if (hasCurrentSignature(signer)) return <SignedSlot {...props} signature={signer.signature} />;
  const state = t(`summary.signatures.${changedFact ? 'outdated' : 'notSigned'}`);
  return <Row strong title={name} subtitle={`${role} · ${state}`} />;
}

function SignedSlot({
  signer,
  signature,
  timeZone,
  mediaSource,
  onSign,
}: SignatureSlotProps & { signature: Signature }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatters(timeZone);
  const { name, role } = useSignerLabels(signer);
  const currentDate = toWallTime(useNow(), timeZone).date;
  const { date, time } = toWallTime(signature.signedAt, timeZone);
  const state =
    date === currentDate
      ? t('summary.signatures.signedAt', { time })
      : t('summary.signatures.signedOn', { date: formatDayAndMonth(date) });

  const image = (
    <ServiceImage
      key={signature.id}
      kind="signature"
      mediaId={signature.id}
      mediaSource={mediaSource}
      label={t('summary.signatures.image', { name })}
    />
  );
  const imageButton = (
    <Touchable accessibilityLabel={t('summary.signatures.signAgainAs', { name })} onPress={onSign}>
      {image}
    </Touchable>
  );
  return (
    <Row
      strong
      title={name}
      subtitle={`${role} · ${state}`}
      subtitleColor="success"
      trailing={onSign ? imageButton : image}
    />
  );
}
