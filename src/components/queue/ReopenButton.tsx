import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useAlert } from '@/components/dialog/useAlert';
import { useDependencies, useUserRuntime } from '@/startup/runtimeHooks';
import { openWizard } from './openWizard';

export function ReopenButton({ localId }: { localId: string }): ReactNode {
  const { t } = useTranslation();
  const { services } = useUserRuntime();
  const { crashReporter } = useDependencies();
  const showAlert = useAlert();

  async function reopenService(): Promise<void> {
    try {
      if (await services.reopenService(localId)) openWizard(localId);
      else void showAlert(t('queue.reopen.tooLateTitle'), t('queue.reopen.tooLateMessage'));
    } catch (error) {
      crashReporter.reportError(error, 'reopenService');
      void showAlert(t('queue.reopen.failedTitle'), t('queue.reopen.failedMessage'));
    }
  }

  return (
    <Button
      variant="text"
      label={t('queue.reopen.label')}
      accessibilityHint={t('queue.reopen.hint')}
      onPress={reopenService}
    />
  );
}
