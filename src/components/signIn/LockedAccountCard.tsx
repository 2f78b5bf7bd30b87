import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LockedAccount } from '@/auth/lockedAccounts';
import { useRuntime } from '@/startup/runtimeHooks';
import { Card } from '../Card';
import { useConfirm } from '../dialog/useConfirm';
import { Row } from '../Row';
import { useFailureDialog } from '../shell/useFailureDialog';

export function LockedAccountCard({ account }: { account: LockedAccount }): ReactNode {
  const { t } = useTranslation();
  const { accounts } = useRuntime();
  const confirm = useConfirm();
  const showFailure = useFailureDialog('removeAccount');
  const { userId, displayName: name, reason, unsentCount: count } = account;
  const isReadable = reason === 'session_ended';

  async function removeAccount(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signIn.removal.title', { name }),
      message: isReadable ? t('signIn.removal.message', { count }) : t('signIn.removal.unreadable'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await accounts.removeLockedAccount(userId).catch(showFailure);
  }

  return (
    <Card tone={isReadable ? undefined : 'warning'}>
      <Row
        strong
        icon={isReadable ? 'shield-checkmark-outline' : 'warning-outline'}
        iconColor={isReadable ? 'success' : 'warning'}
        title={name}
        subtitle={
          isReadable ? t('signIn.sessionEnded', { count }) : t(`signIn.databaseFailures.${reason}`)
        }
      />
      <Row
        icon="trash-outline"
        iconColor="textMuted"
        titleColor="textMuted"
        title={t('signIn.removal.action')}
        accessibilityHint={name}
        onPress={removeAccount}
      />
    </Card>
  );
}
