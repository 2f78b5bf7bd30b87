import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Returns a function that shows a dialog with one button and resolves when it is closed. */
export function useAlert(): (title: string, message: string) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async (title, message) => {
    await confirm({ title, message, confirmLabel: t('common.close'), cancelLabel: null });
  };
}
