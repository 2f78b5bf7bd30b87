import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { FooterBar } from '@/components/FooterBar';
import { SendBlocker } from '@/components/summary/SendBlocker';
import { SendButton } from '@/components/summary/SendButton';
import { getAdjacentStep } from '@/intake/form/stepProgress';
import { useLayout } from '@/theme';
import { useDraft, useDraftActions } from '../draftContext';

export function WizardFooter(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { goToStep } = useDraftActions();
  const step = useDraft((state) => state.step);
  const previousStep = getAdjacentStep(step, -1);
  const nextStep = getAdjacentStep(step, 1);

  return (
    <FooterBar message={!nextStep && <SendBlocker />}>
      {previousStep && (
        <Button variant="neutral" label={t('common.back')} onPress={() => goToStep(previousStep)} />
      )}
      <View style={[styles.mainAction, isWide && styles.wideMainAction]}>
        {nextStep ? (
          <Button
            label={t('common.next')}
            trailingIcon="arrow-forward"
            onPress={() => goToStep(nextStep)}
          />
        ) : (
          <SendButton />
        )}
      </View>
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  mainAction: { flex: 1 },
  wideMainAction: { maxWidth: 220, marginLeft: 'auto' },
});
