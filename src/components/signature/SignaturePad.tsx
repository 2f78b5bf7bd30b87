import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createFormatters } from '@/i18n/formatters';
import { useLanguage } from '@/i18n/useLanguage';
import { createSignature } from '@/intake/signature/createSignature';
import { createInkStore } from '@/intake/signature/inkStore';
import { isSignatureLongEnough } from '@/intake/signature/strokes';
import type { Signature } from '@/shared/model/signature';
import type { RuleSet } from '@/shared/rules/ruleSet';
import type { Signer } from '@/shared/rules/signers';
import { buildPrivacyNotice, buildStatement } from '@/shared/rules/statements';
import { useDependencies } from '@/startup/runtimeHooks';
import { useNow } from '@/startup/useNow';
import { spacing } from '@/theme';
import { Button } from '../Button';
import { useConfirm } from '../dialog/useConfirm';
import type { FieldMessageProps } from '../FieldMessage';
import { ModalFrame } from '../ModalFrame';
import { PadHeader } from './PadHeader';
import { PadLayout } from './PadLayout';
import { PadText } from './PadText';
import { renderSignaturePng } from './renderSignaturePng';
import { SignatureCanvas } from './SignatureCanvas';

interface SignaturePadProps {
  signer: Signer;
  ruleSet: RuleSet;
  onSave: (signature: Signature, pngBytes: Uint8Array) => Promise<void>;
  onClose: () => void;
}

export function SignaturePad({ signer, ruleSet, onSave, onClose }: SignaturePadProps): ReactNode {
  const dependencies = useDependencies();
  const { screenOrientation, playLightHaptic, crashReporter } = dependencies;
  const confirm = useConfirm();
  const now = useNow();
  // The whole pad is in the signer's language, which need not be the app's.
  const [language, setLanguage] = useState(useLanguage());
  const t = useTranslation().i18n.getFixedT(language);
  const [isNoticeShown, setIsNoticeShown] = useState(false);

  const statement = buildStatement(signer, ruleSet, language);
  const [inkStore] = useState(createInkStore);
  const [failure, setFailure] = useState<'tooShort' | 'saveFailed' | null>(null);
  const isRotated = useStore(inkStore, (ink) => ink.isRotated);

  useEffect(() => {
    screenOrientation.allowLandscape();
    return () => screenOrientation.applyDefault();
  }, [screenOrientation]);

  useEffect(() => inkStore.subscribe(() => setFailure(null)), [inkStore]);

  async function handleConfirm(): Promise<void> {
    const { strokes } = inkStore.getState();
    if (!isSignatureLongEnough(strokes)) return setFailure('tooShort');
    try {
      const pngBytes = renderSignaturePng(strokes);
      await onSave(await createSignature({ signer, statement, pngBytes }, dependencies), pngBytes);
    } catch (error) {
      crashReporter.reportError(error, 'saveSignature');
      return setFailure('saveFailed');
    }
    playLightHaptic();
    onClose();
  }

  async function handleClose(): Promise<void> {
    if (isNoticeShown) return setIsNoticeShown(false);
    const canClose =
      inkStore.getState().strokes.length === 0 ||
      (await confirm({
        title: t('signature.discardTitle'),
        message: t('signature.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('signature.keepSigning'),
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  const timestamp = createFormatters(t, language, ruleSet.timeZone).formatDateTime(now);
  const caption: FieldMessageProps = failure
    ? { tone: 'error', text: t(`signature.${failure}`) }
    : { tone: 'hint', text: `${t('signature.signAboveLine')} · ${timestamp}` };
  const canvas = (
    <SignatureCanvas inkStore={inkStore} label={t('signature.canvas')} caption={caption} />
  );
  const buttons = (
    <>
      <Button
        variant="neutral"
        label={t('signature.clear')}
        onPress={inkStore.getState().clearStrokes}
        style={styles.clearButton}
      />
      <Button label={t('common.confirm')} onPress={handleConfirm} style={styles.confirmButton} />
    </>
  );

  return (
    <ModalFrame transparent onRequestClose={handleClose}>
      <PadLayout isRotated={isRotated} canvas={!isNoticeShown && canvas} buttons={buttons}>
        <PadHeader signer={signer} inkStore={inkStore} t={t} onClose={handleClose} />
        {isNoticeShown && (
          <PadText
            title={t('signature.privacyNotice')}
            text={buildPrivacyNotice(ruleSet, language)}
          />
        )}
        {!isNoticeShown && <PadText text={statement.statement} emphasis={signer.facts.deceased} />}
        <View style={styles.links}>
          <Button
            variant="text"
            icon={isNoticeShown ? 'arrow-back' : 'shield-checkmark-outline'}
            label={t(isNoticeShown ? 'signature.backToSignature' : 'signature.privacyNotice')}
            onPress={() => setIsNoticeShown(!isNoticeShown)}
          />
          <Button
            variant="text"
            icon="language-outline"
            label={t('signature.otherLanguage')}
            onPress={() => setLanguage(language === 'en' ? 'it' : 'en')}
          />
        </View>
      </PadLayout>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.md },
  // With the default padding, the labels break in mid-word at the largest font size.
  clearButton: { flexGrow: 1, flexShrink: 1, maxWidth: 200, paddingHorizontal: spacing.xs },
  confirmButton: { flexGrow: 3, flexShrink: 1, maxWidth: 320, paddingHorizontal: spacing.xs },
});
