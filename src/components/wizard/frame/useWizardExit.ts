import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/dialog/useConfirm';
import { useAndroidBack } from '@/components/useAndroidBack';
import { usePressGuard } from '@/components/usePressGuard';
import { getAdjacentStep } from '@/intake/form/stepProgress';
import { useDraftStore } from '../draftContext';
import { leaveWizard } from './leaveWizard';

/** Asks before any navigation, a notification's included, removes a draft that is not saved. */
function useUnsavedGuard(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const store = useDraftStore();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', async (event) => {
        if (store.getState().saveState !== 'failed') return;
        event.preventDefault();
        const isConfirmed = await confirm({
          title: t('wizard.closeUnsaved.title'),
          message: t('wizard.closeUnsaved.message'),
          confirmLabel: t('wizard.closeUnsaved.confirm'),
          cancelLabel: t('common.unsavedChanges.keepEditing'),
          isDestructive: true,
        });
        if (isConfirmed) navigation.dispatch(event.data.action);
      }),
    [navigation, store, confirm, t],
  );
}

/** Handles Android's Back, and returns the function that closes the wizard. */
export function useWizardExit(): () => void {
  const store = useDraftStore();
  useUnsavedGuard();

  const { handlePress: closeWizard } = usePressGuard(async () => {
    await store.actions.flushChanges();
    leaveWizard();
  });

  useAndroidBack(() => {
    const previousStep = getAdjacentStep(store.getState().step, -1);
    if (previousStep) store.actions.goToStep(previousStep);
    else closeWizard();
    return true;
  });

  return closeWizard;
}
