import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomes } from '@/startup/runtimeHooks';
import { Notice } from '../Notice';
import { SignOutCard } from '../settings/SignOutCard';
import { HomeList } from '../shell/HomeList';
import { SignInFrame } from './SignInFrame';

export function HomeChoice(): ReactNode {
  const { t } = useTranslation();
  const hasHomes = useHomes().length > 0;
  return (
    <SignInFrame prompt={t('signIn.chooseHome')}>
      {hasHomes ? <HomeList /> : <Notice tone="warning" message={t('signIn.failures.no_home')} />}
      <SignOutCard />
    </SignInFrame>
  );
}
