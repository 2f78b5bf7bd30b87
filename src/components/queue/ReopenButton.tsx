import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useAlert } from '@/components/dialog/useAlert';
import { useFailureDialog } from '@/components/shell/useFailureDialog';
import { useUserRuntime } from '@/startup/runtimeHooks';
import { openWizard } from './openWizard';

export function ReopenButton({ localId }: { localId: string }): ReactNode {
  const { t } = useTranslation();
  const { services } = useUserRuntime();
  const showFailure = useFailureDialog('reopenService');
  const showAlert = useAlert();

  async function reopenService(): Promise<void> {
    if (await services.reopenService(localId)) openWizard(localId);
    else void showAlert(t('queue.reopen.tooLateTitle'), t('queue.reopen.tooLateMessage'));
  }

  return (
    <Button
      variant="text"
      label={t('queue.reopen.label')}
      accessibilityHint={t('queue.reopen.hint')}
      onPress={() => reopenService().catch(showFailure)}
    />
  );
}
