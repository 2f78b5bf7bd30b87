import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { createEmptyDraft } from '@/intake/draft/createDraft';
import { useCurrentHome, useUserRuntime } from '@/startup/runtimeHooks';
import type { ButtonAction } from '../Button';
import { useFailureDialog } from '../shell/useFailureDialog';

export function useNewServiceAction(): ButtonAction {
  const { t } = useTranslation();
  const { services } = useUserRuntime();
  const home = useCurrentHome();
  const navigation = useNavigation();
  const showFailure = useFailureDialog('createDraft');

  async function openNewDraft(): Promise<void> {
    // A second tap can land while the first one's wizard is still sliding in.
    if (!navigation.isFocused()) return;
    router.push(`/wizard/${await services.createDraft(home.id, createEmptyDraft())}`);
  }

  return {
    label: t('serviceList.newService'),
    icon: 'add',
    onPress: () => openNewDraft().catch(showFailure),
  };
}
