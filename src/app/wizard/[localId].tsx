import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { WizardScreen } from '@/components/wizard/WizardScreen';
import { wizardStepSchema } from '@/shared/model/steps';

/** The back swipe of iOS removes the screen natively, before "Not saved" can ask for confirmation. */
const screenOptions = { gestureEnabled: false };

export default function WizardRoute(): ReactNode {
  const { localId, step, field } = useLocalSearchParams<{
    localId: string;
    step?: string;
    field?: string;
  }>();
  return (
    <>
      <Stack.Screen options={screenOptions} />
      <WizardScreen
        key={localId}
        localId={localId}
        step={wizardStepSchema.safeParse(step).data}
        field={field}
      />
    </>
  );
}
