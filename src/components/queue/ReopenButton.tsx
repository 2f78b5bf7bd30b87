import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/dialog/useConfirm';
import { useDependencies, useUserRuntime } from '@/startup/runtimeHooks';
import { openWizard } from './openWizard';

export function ReopenButton({ localId }: { localId: string }): ReactNode {
  const { t } = useTranslation();
  const { services } = useUserRuntime();
  const { crashReporter } = useDependencies();
  const confirm = useConfirm();

  function explainRefusal(reason: 'tooLate' | 'failed'): void {
    void confirm({
      title: t(`queue.reopen.${reason}Title`),
      message: t(`queue.reopen.${reason}Message`),
      confirmLabel: t('common.close'),
      cancelLabel: null,
    });
  }

  async function reopenService(): Promise<void> {
    try {
      if (await services.reopenService(localId)) openWizard(localId);
      else explainRefusal('tooLate');
    } catch (error) {
      crashReporter.reportError(error, 'reopenService');
      explainRefusal('failed');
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
