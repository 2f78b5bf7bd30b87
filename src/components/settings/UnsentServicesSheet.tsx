import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CurrentHomeContext, useHomes, useIsOnline, useUserRuntime } from '@/startup/runtimeHooks';
import { spacing } from '@/theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { useConfirm } from '../dialog/useConfirm';
import { Notice } from '../Notice';
import { openWizard } from '../queue/openWizard';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { StatusBadge } from '../StatusBadge';

interface UnsentServicesSheetProps {
  onSignOut: (options: { discardUnsent: boolean }) => Promise<void>;
  onClose: () => void;
}

/** Lists what blocks sign-out, in all of the user's homes, until it is sent or discarded. */
export function UnsentServicesSheet({ onSignOut, onClose }: UnsentServicesSheetProps): ReactNode {
  const { t } = useTranslation();
  const { queueStore, worker } = useUserRuntime();
  const { services, drafts } = useStore(queueStore);
  const homes = useHomes();
  // The wizard's route is unavailable until a home is selected.
  const canOpenServices = use(CurrentHomeContext) !== null;
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const unsentServices = [...services, ...drafts];
  const count = unsentServices.length;
  const canSend = isOnline && services.some(({ status }) => status !== 'to_correct');

  function openService(localId: string): void {
    onClose();
    openWizard(localId);
  }

  async function discardAndSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.signOut.discardTitle', { count }),
      message: t('settings.signOut.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await onSignOut({ discardUnsent: true });
  }

  const actions =
    count === 0 ? (
      <Button
        label={t('settings.signOut.action')}
        onPress={() => onSignOut({ discardUnsent: false })}
      />
    ) : (
      <>
        {canSend ? (
          <Button
            label={t('settings.signOut.sendNow')}
            icon="paper-plane-outline"
            onPress={() => worker.run({ skipBackoff: true })}
          />
        ) : (
          <Button label={t('settings.signOut.stay')} onPress={onClose} />
        )}
        <Button
          variant="danger"
          label={t('settings.signOut.discard')}
          onPress={() => void discardAndSignOut()}
        />
      </>
    );

  return (
    <Sheet
      visible
      title={t('settings.signOut.guardTitle')}
      onClose={onClose}
      footer={<View style={styles.actions}>{actions}</View>}
    >
      {count === 0 ? (
        <Notice tone="success" message={t('settings.signOut.allSent')} />
      ) : (
        <>
          <Notice tone="warning" message={t('settings.signOut.guardMessage', { count })} />
          <Card>
            {unsentServices.map(({ localId, homeId, displayName, status }) => (
              <Row
                key={localId}
                strong
                title={displayName || t('common.unnamedService')}
                subtitle={homes.length > 1 && homes.find(({ id }) => id === homeId)?.name}
                trailing={<StatusBadge status={status} />}
                hasChevron={canOpenServices}
                onPress={canOpenServices ? () => openService(localId) : undefined}
              />
            ))}
          </Card>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { flex: 1, gap: spacing.sm } });
