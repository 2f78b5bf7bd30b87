import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { type WizardStep, wizardSteps } from '@/shared/model/steps';
import { createStyles, radii, spacing } from '@/theme';
import { useDraftActions } from '../draftContext';
import { DeleteDraftButton } from './DeleteDraftButton';
import { DraftTopBar } from './DraftTopBar';
import { useStepAppearance } from './useStepAppearance';
import { useStepDigest } from './useStepDigest';

function StepRow({ step }: { step: WizardStep }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { goToStep } = useDraftActions();
  const { status, statusText, icon, color } = useStepAppearance(step);
  const digest = useStepDigest(step);
  const title = t(`steps.${step}`);
  const hasError = status === 'error';
  return (
    <View style={status === 'current' && styles.currentRow}>
      <Row
        strong
        title={title}
        subtitle={hasError || digest === '' ? statusText : digest}
        subtitleColor={hasError ? 'danger' : 'textMuted'}
        leading={<Icon name={icon} color={color} size={24} />}
        accessibilityRole="tab"
        accessibilityLabel={`${title}, ${statusText}`}
        accessibilityHint={digest}
        aria-selected={status === 'current'}
        onPress={() => goToStep(step)}
      />
    </View>
  );
}

/** The left pane of a wide window. */
export function StepPane({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.pane}>
      <DraftTopBar onClose={onClose} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
      >
        <View role="tablist" accessibilityLabel={t('wizard.stepList')}>
          {wizardSteps.map((step) => (
            <StepRow key={step} step={step} />
          ))}
        </View>
        <DeleteDraftButton variant="row" />
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pane: {
    width: 330,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  content: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.lg },
  currentRow: { borderRadius: radii.card, backgroundColor: colors.accentSurface },
}));
