import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/useLanguage';
import { formatIssueMessage } from '@/shared/rules/issueMessages';
import { hasCurrentSignature, type Signer } from '@/shared/rules/signers';
import { formatNumericDate } from '@/shared/time/calendarDate';
import { toWallTime } from '@/shared/time/zonedTime';
import { useNow } from '@/startup/useNow';
import type { ColorName } from '@/theme';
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

function useSlotStatus({ signer, timeZone, onSign }: SignatureSlotProps): {
  subtitle: string;
  subtitleColor: ColorName;
} {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const getRelationshipLabel = useRelationshipLabel();
  const isPrincipal = signer.type === 'principal';
  const role = isPrincipal ? t('steps.principal') : getRelationshipLabel(signer.relationship);

  if (!signer.signature) {
    const subtitle = onSign ? role : `${role} · ${t('summary.signatures.notSigned')}`;
    return { subtitle, subtitleColor: 'textMuted' };
  }
  const [changedFact] = signer.changedFacts;
  if (changedFact) {
    const subtitle = onSign
      ? formatIssueMessage({ code: 'signature_outdated', changedFact }, language)
      : `${role} · ${t('summary.signatures.outdated')}`;
    return { subtitle, subtitleColor: isPrincipal ? 'danger' : 'warning' };
  }
  const { date, time } = toWallTime(signer.signature.signedAt, timeZone);
  const signedText =
    date === toWallTime(now, timeZone).date
      ? t('summary.signatures.signedAt', { time })
      : t('summary.signatures.signedOn', { date: formatNumericDate(date) });
  return { subtitle: `${role} · ${signedText}`, subtitleColor: 'success' };
}

export function SignatureSlot(props: SignatureSlotProps): ReactNode {
  const { t } = useTranslation();
  const status = useSlotStatus(props);
  const name = props.signer.name || t('summary.noName');
  return <Row strong title={name} {...status} trailing={<SlotAction {...props} name={name} />} />;
}

function SlotAction({
  signer,
  mediaSource,
  onSign,
  name,
}: SignatureSlotProps & { name: string }): ReactNode {
  const { t } = useTranslation();
  const action = signer.signature ? 'signAgain' : 'sign';
  const accessibilityLabel = t(`summary.signatures.${action}As`, { name });

  if (!hasCurrentSignature(signer)) {
    if (!onSign) return null;
    return (
      <Button
        variant="tonal"
        label={t(`summary.signatures.${action}`)}
        accessibilityLabel={accessibilityLabel}
        onPress={onSign}
      />
    );
  }
  const image = (
    <ServiceImage
      key={signer.signature.id}
      kind="signature"
      mediaId={signer.signature.id}
      mediaSource={mediaSource}
      label={t('summary.signatures.image', { name })}
    />
  );
  if (!onSign) return image;
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onSign}>
      {image}
    </Touchable>
  );
}
