import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import type { WizardStep } from '@/shared/model/steps';
import { useDependencies, useRuleSet } from '@/startup/runtimeHooks';
import { useNow } from '@/startup/useNow';
import type { DraftStore } from '@/stores/draft/draftState';
import { DraftStoreContext } from './draftContext';

/** Where to open the wizard. With neither, it resumes where it was left. */
export interface WizardLocation {
  step?: WizardStep;
  field?: string;
}

interface DraftProviderProps extends WizardLocation {
  store: DraftStore;
  children: ReactNode;
}

/** Provides `store`, and keeps it in line with the route, the rule set and the time. */
export function DraftProvider({ store, step, field, children }: DraftProviderProps): ReactNode {
  const { playLightHaptic } = useDependencies();
  const ruleSet = useRuleSet(store.getState().homeId);
  const now = useNow();

  useLayoutEffect(() => {
    if (field) store.actions.openField(field);
    else if (step) store.actions.goToStep(step);
  }, [store, step, field]);

  useEffect(() => store.actions.reevaluateDraft(ruleSet), [store, ruleSet, now]);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.step === previousState.step) return;
        Keyboard.dismiss();
        playLightHaptic();
      }),
    [store, playLightHaptic],
  );

  return <DraftStoreContext value={store}>{children}</DraftStoreContext>;
}
