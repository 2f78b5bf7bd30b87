import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConflictBanner } from '@/components/conflict/ConflictBanner';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SummaryStep } from '@/components/summary/SummaryStep';
import { useAnnouncement } from '@/components/useAnnouncement';
import { type WizardStep, wizardSteps } from '@/shared/model/steps';
import { useLayout } from '@/theme';
import { useDraft } from '../draftContext';
import { FormScrollView } from '../fields/FormScrollView';
import { DeathStep } from '../steps/DeathStep';
import { DeceasedStep } from '../steps/DeceasedStep';
import { FuneralStep } from '../steps/FuneralStep';
import { PrincipalStep } from '../steps/PrincipalStep';
import { ProceduresStep } from '../steps/ProceduresStep';
import { DeleteDraftButton } from './DeleteDraftButton';
import { WizardFooter } from './WizardFooter';

/** In a shorter window, a footer above the keyboard would leave too little room for the form. */
const MIN_STICKY_FOOTER_WINDOW_HEIGHT = 760;

const stepComponents: Record<WizardStep, ComponentType> = {
  principal: PrincipalStep,
  deceased: DeceasedStep,
  death: DeathStep,
  funeral: FuneralStep,
  procedures: ProceduresStep,
  summary: SummaryStep,
};

/** The current step and its footer. The title scrolls with the form, to make room for the keyboard. */
export function StepForm(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const isFooterSticky = useWindowDimensions().height >= MIN_STICKY_FOOTER_WINDOW_HEIGHT;
  const [footerHeight, setFooterHeight] = useState(insets.bottom);
  const step = useDraft((state) => state.step);
  const conflictLocalId = useDraft((state) => (state.hasConflict ? state.localId : null));
  const Step = stepComponents[step];
  useAnnouncement(t(`steps.${step}`));

  return (
    <View style={styles.form}>
      <FormScrollView
        key={step}
        keyboardAccessoryHeight={isFooterSticky ? footerHeight - insets.bottom : 0}
      >
        <ScreenTitle
          eyebrow={t('wizard.stepPosition', {
            position: wizardSteps.indexOf(step) + 1,
            total: wizardSteps.length,
          })}
          title={t(`steps.${step}`)}
          action={!isWide && <DeleteDraftButton variant="icon" />}
        />
        {conflictLocalId && <ConflictBanner localId={conflictLocalId} />}
        <Step />
      </FormScrollView>
      <KeyboardStickyView
        enabled={isFooterSticky}
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <WizardFooter />
      </KeyboardStickyView>
      <DoubleTapGuard key={`guard ${step}`} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { flex: 1 } });
