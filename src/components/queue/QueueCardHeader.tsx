import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { StatusBadge } from '@/components/StatusBadge';
import type { ServiceRecord } from '@/db/serviceRecord';
import { useRuleSet } from '@/startup/runtimeHooks';
import { useNow } from '@/startup/useNow';
import { formatNumericDate } from '@/shared/time/calendarDate';
import { toWallTime } from '@/shared/time/zonedTime';
import { openWizard } from './openWizard';

export function QueueCardHeader({ service }: { service: ServiceRecord }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useRuleSet(service.homeId);
  const today = toWallTime(useNow(), timeZone).date;
  const { date, time } = toWallTime(service.updatedAt, timeZone);
  const event = service.status === 'to_correct' ? 'returned' : 'queued';
  const day = date === today ? 'today' : 'earlier';

  return (
    <Row
      strong
      title={service.displayName || t('common.unnamedService')}
      subtitle={t(`queue.${event}.${day}`, { date: formatNumericDate(date), time })}
      trailing={<StatusBadge status={service.status} />}
      onPress={() => openWizard(service.localId, service.errors[0])}
    />
  );
}
