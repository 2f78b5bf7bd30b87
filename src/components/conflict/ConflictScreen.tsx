import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { LoadingState } from '@/components/LoadingState';
import { useSendQueue } from '@/components/queue/useSendQueue';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StatusBadge } from '@/components/StatusBadge';
import { TopBar } from '@/components/TopBar';
import { useAsyncValue } from '@/components/useAsyncValue';
import { useCloseScreen } from '@/components/useCloseScreen';
import { useOnReconnect } from '@/components/useOnReconnect';
import { type ConflictResult, loadConflict } from '@/intake/merge/loadConflict';
import { useUserRuntime } from '@/startup/runtimeHooks';
import { ConflictReview } from './ConflictReview';

type LoadResult = ConflictResult | { kind: 'failed' };

const unavailableIcons: Record<Exclude<LoadResult['kind'], 'available'>, IconName> = {
  offline: 'cloud-offline-outline',
  gone: 'business-outline',
  otherEdit: 'create-outline',
  resolved: 'checkmark-done-outline',
  failed: 'alert-circle-outline',
};

export function ConflictScreen({ localId }: { localId: string }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const runtime = useUserRuntime();
  const { status, value, reloadValue } = useAsyncValue(
    useCallback(() => loadConflict(localId, runtime), [localId, runtime]),
  );
  const result: LoadResult = value ?? { kind: 'failed' };
  const service = useSendQueue(({ services, drafts }) =>
    [...services, ...drafts].find((item) => item.localId === localId),
  );
  useOnReconnect(result.kind === 'offline' ? reloadValue : null);

  function renderContent(): ReactNode {
    if (status === 'loading') return <LoadingState label={t('conflict.loading')} />;
    if (result.kind === 'available') return <ConflictReview conflict={result.conflict} />;
    const retryAction = { label: t('common.retry'), onPress: reloadValue };
    return (
      <ScreenScrollView>
        <EmptyState
          icon={unavailableIcons[result.kind]}
          title={t(`conflict.unavailable.${result.kind}.title`)}
          message={t(`conflict.unavailable.${result.kind}.message`)}
          action={result.kind === 'resolved' ? undefined : retryAction}
        />
      </ScreenScrollView>
    );
  }

  return (
    <ScreenFrame>
      <TopBar title={service?.displayName} navigation="close" onNavigate={closeScreen}>
        {service && <StatusBadge status={service.status} />}
      </TopBar>
      {renderContent()}
    </ScreenFrame>
  );
}
