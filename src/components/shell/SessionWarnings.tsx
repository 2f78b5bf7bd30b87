import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getExpiryWarningDayCount, isClockWrong } from '@/auth/session';
import { useRuntime, useSession } from '@/startup/runtimeHooks';
import { useNow } from '@/startup/useNow';
import { Notice } from '../Notice';

/** Warns of a sign-in that is about to expire and of a wrong device clock. */
export function SessionWarnings(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const now = useNow();
  const clockOffsetMs = useStore(useRuntime().connectionStore, (state) => state.clockOffsetMs);
  const remainingDayCount = getExpiryWarningDayCount(session, now);

  return (
    <>
      {remainingDayCount !== null && (
        <Notice
          tone="warning"
          icon="hourglass-outline"
          title={t('shell.expiryWarning.title', { count: remainingDayCount })}
          message={t('shell.expiryWarning.message')}
        />
      )}
      {isClockWrong(session, now, clockOffsetMs) && (
        <Notice
          tone="warning"
          icon="time-outline"
          title={t('shell.clockWarning.title')}
          message={t('shell.clockWarning.message')}
        />
      )}
    </>
  );
}
