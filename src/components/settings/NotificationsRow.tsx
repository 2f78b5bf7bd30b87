import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '@/startup/runtimeHooks';
import { Row } from '../Row';
import { usePermission } from '../usePermission';

export function NotificationsRow(): ReactNode {
  const { t } = useTranslation();
  const { notifier, systemLinks } = useDependencies();
  const { state, requestPermission } = usePermission(notifier.permission);
  return (
    <Row
      hasChevron
      icon="notifications-outline"
      title={t('settings.notifications')}
      value={state === 'checking' ? undefined : t(`settings.notificationStatus.${state}`)}
      onPress={state === 'askable' ? requestPermission : systemLinks.openAppSettings}
    />
  );
}
