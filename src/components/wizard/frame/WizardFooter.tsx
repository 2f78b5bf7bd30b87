import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { FooterBar } from '@/components/FooterBar';
import { SendBlocker } from '@/components/summary/SendBlocker';
import { SendButton } from '@/components/summary/SendButton';
import { getAdjacentStep } from '@/intake/form/stepProgress';
import type { WizardStep } from '@/shared/model/steps';
import { useDependencies } from '@/startup/runtimeHooks';
import { useLayout } from '@/theme';
import { useDraft, useDraftActions } from '../draftContext';

export const DOUBLE_TAP_INTERVAL_MS = 300;

export function WizardFooter(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { isWide } = useLayout();
  const { goToStep } = useDraftActions();
  const step = useDraft((state) => state.step);
  const previousStep = getAdjacentStep(step, -1);
  const nextStep = getAdjacentStep(step, 1);

  // The second tap of a double tap would skip a step, or land on Send.
  const [isIgnoringTaps, setIsIgnoringTaps] = useState(false);
  useEffect(() => {
    if (isIgnoringTaps)
      return clock.startTimer(() => setIsIgnoringTaps(false), DOUBLE_TAP_INTERVAL_MS);
  }, [clock, isIgnoringTaps]);

  function changeStep(targetStep: WizardStep): void {
    setIsIgnoringTaps(true);
    goToStep(targetStep);
  }

  return (
    <View style={isIgnoringTaps && styles.inert}>
      <FooterBar message={!nextStep && <SendBlocker />}>
        {previousStep && (
          <Button
            variant="neutral"
            label={t('common.back')}
            onPress={() => changeStep(previousStep)}
          />
        )}
        <View style={[styles.mainAction, isWide && styles.wideMainAction]}>
          {nextStep ? (
            <Button
              label={t('common.next')}
              trailingIcon="arrow-forward"
              style={styles.nextButton}
              onPress={() => changeStep(nextStep)}
            />
          ) : (
            <SendButton />
          )}
        </View>
      </FooterBar>
    </View>
  );
}

const styles = StyleSheet.create({
  mainAction: { flex: 1, flexDirection: 'row' },
  wideMainAction: { maxWidth: 220, marginLeft: 'auto' },
  inert: { pointerEvents: 'none' },
  nextButton: { flex: 1 },
});
