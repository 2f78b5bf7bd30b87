import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getDatabaseName } from '@/auth/userDatabases';
import { useFormatters } from '@/i18n/useFormatters';
import {
  useCurrentHome,
  useDependencies,
  useRuleSet,
  useSession,
  useUserRuntime,
} from '@/startup/runtimeHooks';
import { useNow } from '@/startup/useNow';
import { Card } from '../Card';
import { useSendQueue } from '../queue/useSendQueue';
import { Row } from '../Row';
import { useAsyncValue } from '../useAsyncValue';
import { NotificationsRow } from './NotificationsRow';

export function DeviceCard(): ReactNode {
  const { t } = useTranslation();
  const { sqlDriver } = useDependencies();
  const homeId = useCurrentHome().id;
  const { formatByteSize, formatDayAndTime } = useFormatters(useRuleSet(homeId).timeZone);
  const now = useNow();
  const syncedAt = useStore(
    useUserRuntime().cacheStore,
    ({ schedules }) => schedules[homeId]?.fetchedAt,
  );
  const unsentCount = useSendQueue(({ services, drafts }) => services.length + drafts.length);
  const databaseName = getDatabaseName(useSession().user.id);
  const storage = useAsyncValue(
    useCallback(() => sqlDriver.getDatabaseSizeBytes(databaseName), [sqlDriver, databaseName]),
  );

  return (
    <Card>
      <Row
        icon="sync-outline"
        title={t('settings.lastSync')}
        value={syncedAt ? formatDayAndTime(syncedAt, now) : t('settings.notSynced')}
      />
      <Row
        icon="archive-outline"
        title={t('settings.storage')}
        value={storage.status === 'loaded' ? formatByteSize(storage.value) : undefined}
      />
      <Row
        icon="paper-plane-outline"
        title={t('settings.unsent')}
        value={unsentCount ? t('shell.serviceCount', { count: unsentCount }) : t('settings.none')}
      />
      <NotificationsRow />
    </Card>
  );
}
