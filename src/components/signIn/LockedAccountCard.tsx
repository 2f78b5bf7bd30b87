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
  const { userId, displayName: name, unsentCount: count } = account;
  const isKeyLost = account.reason === 'key_lost';

  async function removeAccount(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signIn.removal.title', { name }),
      message: isKeyLost ? t('signIn.removal.keyLost') : t('signIn.removal.message', { count }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await accounts.removeLockedAccount(userId).catch(showFailure);
  }

  return (
    <Card tone={isKeyLost ? 'warning' : undefined}>
      <Row
        strong
        icon={isKeyLost ? 'warning-outline' : 'shield-checkmark-outline'}
        iconColor={isKeyLost ? 'warning' : 'success'}
        title={name}
        subtitle={isKeyLost ? t('signIn.keyLost') : t('signIn.sessionEnded', { count })}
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
