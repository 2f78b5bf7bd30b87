import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';
import { LoadingState } from '../LoadingState';
import { useNewServiceAction } from '../services/useNewServiceAction';
import type { ScheduleView } from './useSchedule';

/** Says why Today lists nothing. */
export function SchedulePlaceholder({ schedule }: { schedule: ScheduleView }): ReactNode {
  const { t } = useTranslation();
  const newServiceAction = useNewServiceAction();
  const { fetchedAt, connection, refreshSchedule } = schedule;

  if (fetchedAt) {
    return (
      <EmptyState icon="calendar-outline" title={t('today.empty')} action={newServiceAction} />
    );
  }
  if (connection === 'online') return <LoadingState label={t('today.loading')} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t(connection === 'offline' ? 'common.availableOnceOnline' : 'today.failed')}
      message={t('today.unavailableMessage')}
      action={
        connection === 'offline'
          ? newServiceAction
          : { label: t('common.retry'), onPress: refreshSchedule }
      }
    />
  );
}
