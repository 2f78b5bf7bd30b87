import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatters } from '@/i18n/useFormatters';
import {
  useCurrentHome,
  useDependencies,
  useRuleSet,
  useUserRuntime,
} from '@/startup/runtimeHooks';
import { useNow } from '@/startup/useNow';
import { Card } from '../Card';
import { useSendQueue } from '../queue/useSendQueue';
import { Row } from '../Row';
import { useDeviceStatus } from './useDeviceStatus';

export function DeviceCard(): ReactNode {
  const { t } = useTranslation();
  const { notifier, systemLinks } = useDependencies();
  const homeId = useCurrentHome().id;
  const { formatByteSize, formatDayAndTime } = useFormatters(useRuleSet(homeId).timeZone);
  const now = useNow();
  const syncedAt = useStore(
    useUserRuntime().cacheStore,
    ({ schedules }) => schedules[homeId]?.fetchedAt,
  );
  const unsentCount = useSendQueue(({ services, drafts }) => services.length + drafts.length);
  const { value: device, reload } = useDeviceStatus();

  async function changeNotificationPermission(): Promise<void> {
    if (device?.notificationStatus === 'askable') await notifier.permission.request();
    else await systemLinks.openAppSettings();
    reload();
  }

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
        value={device && formatByteSize(device.storageBytes)}
      />
      <Row
        icon="paper-plane-outline"
        title={t('settings.unsent')}
        value={unsentCount ? t('shell.serviceCount', { count: unsentCount }) : t('settings.none')}
      />
      <Row
        hasChevron
        icon="notifications-outline"
        title={t('settings.notifications')}
        value={device && t(`settings.notificationStatus.${device.notificationStatus}`)}
        onPress={changeNotificationPermission}
      />
    </Card>
  );
}
