import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '@/startup/runtimeHooks';
import { MessageScreen } from './MessageScreen';

export function ErrorScreen(): ReactNode {
  const { t } = useTranslation();
  const { restartApp } = useDependencies();
  return (
    <MessageScreen
      icon="alert-circle-outline"
      title={t('shell.error.title')}
      message={t('shell.error.message')}
      action={{ label: t('shell.error.restart'), icon: 'refresh-outline', onPress: restartApp }}
    />
  );
}
