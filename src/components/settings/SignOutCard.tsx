import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useIsOnline, useRuntime, useUserRuntime } from '@/startup/runtimeHooks';
import { usePalette } from '@/theme';
import { Card } from '../Card';
import { useConfirm } from '../dialog/useConfirm';
import { Row } from '../Row';
import { useFailureDialog } from '../shell/useFailureDialog';
import { UnsentServicesSheet } from './UnsentServicesSheet';

export function SignOutCard(): ReactNode {
  const { t } = useTranslation();
  const colors = usePalette();
  const { accounts } = useRuntime();
  const { queueStore } = useUserRuntime();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const showFailure = useFailureDialog('signOut');
  const [phase, setPhase] = useState<'idle' | 'signing_out' | 'refused'>('idle');

  async function signOut(options: { discardUnsent: boolean }): Promise<void> {
    setPhase('signing_out');
    try {
      setPhase((await accounts.signOut(options)) ? 'idle' : 'refused');
    } catch (error) {
      setPhase('idle');
      showFailure(error);
    }
  }

  async function requestSignOut(): Promise<void> {
    const { services, drafts } = queueStore.getState();
    if (services.length + drafts.length > 0) return setPhase('refused');
    const isConfirmed = await confirm({
      title: t('settings.signOut.title'),
      message: t(isOnline ? 'settings.signOut.message' : 'settings.signOut.offlineMessage'),
      confirmLabel: t('settings.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut({ discardUnsent: false });
  }

  return (
    <>
      <Card>
        <Row
          strong
          icon="log-out-outline"
          iconColor="danger"
          title={t('settings.signOut.action')}
          titleColor="danger"
          aria-busy={phase === 'signing_out'}
          trailing={phase === 'signing_out' && <ActivityIndicator color={colors.danger} />}
          onPress={requestSignOut}
        />
      </Card>
      {phase === 'refused' && (
        <UnsentServicesSheet onSignOut={signOut} onClose={() => setPhase('idle')} />
      )}
    </>
  );
}
