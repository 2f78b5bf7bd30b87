import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { countStepErrors, getStepStatus, type StepStatus } from '@/intake/form/stepProgress';
import type { WizardStep } from '@/shared/model/steps';
import type { ColorName } from '@/theme';
import { useDraft } from '../draftContext';

const stepIcons: Record<WizardStep, IconName> = {
  principal: 'person-outline',
  deceased: 'flower-outline',
  death: 'time-outline',
  funeral: 'calendar-outline',
  procedures: 'list-outline',
  summary: 'document-text-outline',
};

interface StepAppearance {
  status: StepStatus | 'current';
  statusText: string;
  icon: IconName;
  color: ColorName;
}

const statusAppearances: Record<StepAppearance['status'], { color: ColorName; icon?: IconName }> = {
  current: { color: 'accent' },
  untouched: { color: 'textMuted' },
  complete: { color: 'success', icon: 'checkmark-circle' },
  error: { color: 'danger', icon: 'alert-circle' },
};

export function useStepAppearance(step: WizardStep): StepAppearance {
  const { t } = useTranslation();
  const status = useDraft((state) =>
    state.step === step ? 'current' : getStepStatus(state, step),
  );
  const errorCount = useDraft((state) => (status === 'error' ? countStepErrors(state, step) : 0));
  const { color, icon = stepIcons[step] } = statusAppearances[status];
  return {
    status,
    color,
    icon,
    statusText: t(`wizard.stepStatus.${status}`, { count: errorCount }),
  };
}
