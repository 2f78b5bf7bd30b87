import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ServiceListRow } from '@/db/serviceListRepository';
import { wizardSteps } from '@/shared/model/steps';
import { useUserRuntime } from '@/startup/runtimeHooks';
import { spacing, useLayout } from '@/theme';
import { AppText } from '../AppText';
import { useConfirm } from '../dialog/useConfirm';
import { IconButton } from '../IconButton';
import { openWizard } from '../queue/openWizard';
import { useNextStepText } from '../queue/useNextStepText';
import { Row } from '../Row';
import { useFailureDialog } from '../shell/useFailureDialog';
import { StatusBadge } from '../StatusBadge';

interface ServiceListItemProps {
  row: ServiceListRow;
  updatedText: string;
}

function isHeldByOffice({ status }: ServiceListRow): boolean {
  return status === 'sent' || status === 'office';
}

function describeStep(t: TFunction, row: ServiceListRow): string | null {
  if (isHeldByOffice(row)) return null;
  const step = t(`steps.${row.currentStep}`);
  const position = wizardSteps.indexOf(row.currentStep) + 1;
  return row.status === 'draft' && row.reference === null
    ? t('serviceList.stepReached', { step, position, total: wizardSteps.length })
    : step;
}

export function ServiceListItem({ row, updatedText }: ServiceListItemProps): ReactNode {
  const { t } = useTranslation();
  const { services, queueStore } = useUserRuntime();
  const { isCompact, isWide } = useLayout();
  const confirm = useConfirm();
  const showFailure = useFailureDialog('deleteDraft');
  const nextStep = useNextStepText(row.id)?.short;
  const name = row.displayName || t('common.unnamedService');
  const details = [row.reference, describeStep(t, row), updatedText].filter(Boolean);

  function openService(): void {
    if (isHeldByOffice(row)) return router.navigate(`/service/${row.id}`);
    const queuedService = queueStore.getState().services.find(({ localId }) => localId === row.id);
    openWizard(row.id, queuedService?.errors[0]);
  }

  async function deleteDraft(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('serviceList.deleteTitle', { name }),
      message: t(row.reference ? 'wizard.deleteDraft.editMessage' : 'wizard.deleteDraft.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await services.deleteDraft(row.id).catch(showFailure);
  }

  return (
    <View style={styles.item}>
      <View style={styles.row}>
        <Row
          strong
          title={name}
          subtitle={
            <AppText variant="caption" color="textMuted">
              {details.join(' · ')}
              {nextStep && (
                <>
                  {isWide ? ' · ' : '\n'}
                  <AppText variant="caption">{nextStep}</AppText>
                </>
              )}
            </AppText>
          }
          trailing={
            <View style={isCompact && nextStep !== undefined && styles.badgeLine}>
              <StatusBadge status={row.status} />
            </View>
          }
          accessibilityLabel={[name, t(`status.${row.status}`), ...details, nextStep]
            .filter(Boolean)
            .join(', ')}
          onPress={openService}
        />
      </View>
      {row.status === 'draft' && (
        <IconButton
          icon="trash-outline"
          color="textMuted"
          label={t('serviceList.deleteLabel', { name })}
          onPress={deleteDraft}
          style={styles.deleteButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  badgeLine: { width: '100%', alignItems: 'flex-start' },
  deleteButton: { marginLeft: -spacing.lg },
});
