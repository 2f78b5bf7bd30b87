import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { readableColumn } from '@/components/readableColumn';
import { Touchable } from '@/components/Touchable';
import { type WizardStep, wizardSteps } from '@/shared/model/steps';
import { MIN_TOUCH_SIZE, radii, spacing, usePalette } from '@/theme';
import { useDraftActions } from '../draftContext';
import { useStepAppearance } from './useStepAppearance';

function StepSegment({ step }: { step: WizardStep }): ReactNode {
  const { t } = useTranslation();
  const colors = usePalette();
  const { goToStep } = useDraftActions();
  const { status, statusText, icon, color } = useStepAppearance(step);
  return (
    <Touchable
      accessibilityRole="tab"
      accessibilityLabel={`${t(`steps.${step}`)}, ${statusText}`}
      aria-selected={status === 'current'}
      style={styles.segment}
      onPress={() => goToStep(step)}
    >
      <View
        style={[
          styles.line,
          { backgroundColor: colors[status === 'untouched' ? 'border' : color] },
        ]}
      />
      <Icon name={icon} color={color} size={22} />
    </Touchable>
  );
}

/** The progress of a narrow window. */
export function StepBar(): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="tablist" accessibilityLabel={t('wizard.stepBar')} style={styles.bar}>
      {wizardSteps.map((step) => (
        <StepSegment key={step} step={step} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...readableColumn,
    flexDirection: 'row',
    paddingHorizontal: spacing.lg - 2,
    paddingBottom: spacing.xs,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 2,
  },
  line: { alignSelf: 'stretch', height: 4, borderRadius: radii.pill },
});
