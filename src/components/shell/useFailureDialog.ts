import { useTranslation } from 'react-i18next';
import { useDependencies } from '@/startup/runtimeHooks';
import { useAlert } from '../dialog/useAlert';

/** Returns a `catch` handler that reports a failed write to the device and tells the user. */
export function useFailureDialog(operation: string): (error: unknown) => void {
  const { t } = useTranslation();
  const { crashReporter } = useDependencies();
  const showAlert = useAlert();
  return (error) => {
    crashReporter.reportError(error, operation);
    void showAlert(t('shell.writeFailure.title'), t('shell.writeFailure.message'));
  };
}
