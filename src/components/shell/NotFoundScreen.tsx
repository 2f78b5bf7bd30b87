import { Redirect } from 'expo-router';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrentHomeContext } from '@/startup/runtimeHooks';
import { MessageScreen } from './MessageScreen';
import { returnToTabs } from './returnToTabs';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  if (!use(CurrentHomeContext)) return <Redirect href="/sign-in" />;
  return (
    <MessageScreen
      icon="compass-outline"
      title={t('shell.notFound.title')}
      message={t('shell.notFound.message')}
      action={{ label: t('shell.notFound.action'), onPress: () => returnToTabs('/') }}
    />
  );
}
