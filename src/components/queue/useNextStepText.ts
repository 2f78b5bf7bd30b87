import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import type { Formatters } from '@/i18n/formatters';
import { useFormatters } from '@/i18n/useFormatters';
import { useCurrentHome, useIsOnline, useRuleSet } from '@/startup/runtimeHooks';
import { getNextStep, type NextStep } from '@/sync/nextStep';
import { useSendQueue } from './useSendQueue';

interface NextStepText {
  icon: IconName;
  /** A few words, for a list row. */
  short: string;
  /** Whole sentences. */
  long: string;
}

const stepIcons: Record<NextStep['kind'], IconName> = {
  waitForConnection: 'cloud-offline-outline',
  waitForTurn: 'hourglass-outline',
  signIn: 'key-outline',
  retry: 'refresh-outline',
  upload: 'cloud-upload-outline',
  waitForReceipt: 'business-outline',
  correct: 'create-outline',
  readMessage: 'information-circle-outline',
  reapply: 'git-compare-outline',
};

function getPlaceholderValues(
  step: NextStep,
  t: TFunction,
  { formatTime }: Formatters,
): Record<string, string | number> {
  switch (step.kind) {
    case 'retry':
      return { time: formatTime(step.nextAttemptAt), cause: t(`queue.failures.${step.failure}`) };
    case 'upload':
      return { uploadNumber: step.uploadNumber, uploadCount: step.uploadCount };
    case 'correct':
      return { count: step.errorCount };
    default:
      return {};
  }
}

/** Returns what happens next to a service, or null unless it is in the Send Queue. */
export function useNextStepText(localId: string | null): NextStepText | null {
  const { t } = useTranslation();
  const formatters = useFormatters(useRuleSet(useCurrentHome().id).timeZone);
  const isOnline = useIsOnline();
  const service = useSendQueue(({ services }) => services.find((item) => item.localId === localId));
  const progress = useSendQueue((state) =>
    state.progress?.localId === localId ? state.progress : null,
  );

  const step = service && getNextStep(service, { isOnline, progress });
  if (!step) return null;
  const values = getPlaceholderValues(step, t, formatters);
  return {
    icon: stepIcons[step.kind],
    short: t(`queue.nextStep.${step.kind}.short`, values),
    long: t(`queue.nextStep.${step.kind}.long`, values),
  };
}
