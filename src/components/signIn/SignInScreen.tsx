import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '@/startup/runtimeHooks';
import { HomeChoice } from './HomeChoice';
import { LockedAccountCard } from './LockedAccountCard';
import { SignInForm } from './SignInForm';
import { SignInFrame } from './SignInFrame';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useStore(useRuntime().accounts.store);

  if (account.status !== 'signed_out') return <HomeChoice />;
  return (
    <SignInFrame prompt={t('signIn.prompt')}>
      {account.lockedAccounts.map((lockedAccount) => (
        <LockedAccountCard key={lockedAccount.userId} account={lockedAccount} />
      ))}
      <SignInForm previousEmail={account.lockedAccounts[0]?.email} />
    </SignInFrame>
  );
}
