import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/Notice';
import { readableColumn } from '@/components/readableColumn';
import { spacing, useLayout } from '@/theme';
import { useDraft } from '../draftContext';
import { DraftTopBar } from './DraftTopBar';
import { StepBar } from './StepBar';
import { StepForm } from './StepForm';
import { StepPane } from './StepPane';
import { useWizardExit } from './useWizardExit';

/** `StepForm` keeps its position in the tree at any width, so rotation remounts no input or modal. */
export function WizardFrame(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const closeWizard = useWizardExit();
  const hasSaveFailed = useDraft((state) => state.saveState === 'failed');

  return (
    <View style={styles.panes}>
      {isWide && <StepPane onClose={closeWizard} />}
      <View style={[styles.formPane, isWide && styles.wideFormPane]}>
        {!isWide && <DraftTopBar onClose={closeWizard} />}
        {!isWide && <StepBar />}
        {hasSaveFailed && (
          <View style={styles.notice}>
            <Notice
              tone="danger"
              title={t('wizard.saveState.failed')}
              message={t('wizard.saveFailure')}
            />
          </View>
        )}
        <StepForm />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  formPane: { flex: 1 },
  wideFormPane: { paddingTop: spacing.md },
  notice: { ...readableColumn, paddingVertical: spacing.xs },
});
