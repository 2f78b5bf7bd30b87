import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Returns a function that resolves to whether a form may be left. It asks only after a change. */
export function useConfirmDiscard(hasUnsavedChanges: boolean): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async () =>
    !hasUnsavedChanges ||
    confirm({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
    });
}
