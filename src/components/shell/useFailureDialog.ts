import { useTranslation } from 'react-i18next';
import { useDependencies } from '@/startup/runtimeHooks';
import { useConfirm } from '../dialog/useConfirm';

/** Returns a `catch` handler that reports a failed write to the device and tells the user. */
export function useFailureDialog(operation: string): (error: unknown) => void {
  const { t } = useTranslation();
  const { crashReporter } = useDependencies();
  const confirm = useConfirm();
  return (error) => {
    crashReporter.reportError(error, operation);
    void confirm({
      title: t('shell.writeFailure.title'),
      message: t('shell.writeFailure.message'),
      confirmLabel: t('common.close'),
      cancelLabel: null,
    });
  };
}
