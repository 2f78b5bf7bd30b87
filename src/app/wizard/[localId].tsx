import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { WizardScreen } from '@/components/wizard/WizardScreen';
import { wizardStepSchema } from '@/shared/model/steps';

export default function WizardRoute(): ReactNode {
  const { localId, step, field } = useLocalSearchParams<{
    localId: string;
    step?: string;
    field?: string;
  }>();
  return (
    <WizardScreen
      key={localId}
      localId={localId}
      step={wizardStepSchema.safeParse(step).data}
      field={field}
    />
  );
}
