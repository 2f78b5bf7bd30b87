import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { LoadingState } from '@/components/LoadingState';
import { ScreenFrame } from '@/components/ScreenFrame';
import { returnToTabs } from '@/components/shell/returnToTabs';
import { useDependencies, useUserRuntime } from '@/startup/runtimeHooks';
import { openService, type OpenServiceState } from '@/stores/draft/openService';
import { DraftProvider, type WizardLocation } from './DraftProvider';
import { WizardFrame } from './frame/WizardFrame';
import { QueuedServiceView } from './QueuedServiceView';

const unavailableIcons = {
  sent: 'checkmark-circle-outline',
  missing: 'document-outline',
  failed: 'alert-circle-outline',
} satisfies Record<string, IconName>;

/** Unmounting closes the service, so the draft is saved after a crash of the screen too. */
function useOpenService(localId: string): OpenServiceState | null {
  const dependencies = useDependencies();
  const runtime = useUserRuntime();
  const [state, setState] = useState<OpenServiceState | null>(null);
  useEffect(
    () =>
      openService(
        localId,
        {
          ...dependencies,
          ...runtime,
          findRuleSet: (homeId) => runtime.cacheStore.getState().ruleSets[homeId],
        },
        setState,
      ),
    [localId, dependencies, runtime],
  );
  return state;
}

function UnavailableState({ reason }: { reason: keyof typeof unavailableIcons }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={unavailableIcons[reason]}
      title={t(`wizard.unavailable.${reason}.title`)}
      message={t(`wizard.unavailable.${reason}.message`)}
      action={{ label: t('wizard.unavailable.action'), onPress: () => returnToTabs('/services') }}
    />
  );
}

export function WizardScreen({
  localId,
  ...location
}: WizardLocation & { localId: string }): ReactNode {
  const state = useOpenService(localId);

  if (state?.kind === 'editable') {
    return (
      <ScreenFrame>
        <DraftProvider store={state.store} {...location}>
          <WizardFrame />
        </DraftProvider>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame edges={['top', 'right', 'bottom', 'left']}>
      {!state && <LoadingState />}
      {state?.kind === 'queued' && <QueuedServiceView service={state.service} />}
      {state?.kind === 'unavailable' && <UnavailableState reason={state.reason} />}
    </ScreenFrame>
  );
}
