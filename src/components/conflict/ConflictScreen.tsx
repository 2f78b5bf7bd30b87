import { router } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { LoadingState } from '@/components/LoadingState';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StatusBadge } from '@/components/StatusBadge';
import { TopBar } from '@/components/TopBar';
import { type ConflictResult, loadConflict } from '@/intake/merge/loadConflict';
import { useDependencies, useUserRuntime } from '@/startup/runtimeHooks';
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
  const runtime = useUserRuntime();
  const { crashReporter } = useDependencies();
  const [result, setResult] = useState<LoadResult | null>(null);
  const service = result?.kind === 'available' ? result.conflict.service : null;

  const reloadConflict = useCallback(
    () =>
      loadConflict(localId, runtime).then(setResult, (error: unknown) => {
        crashReporter.reportError(error, 'loadConflict');
        setResult({ kind: 'failed' });
      }),
    [localId, runtime, crashReporter],
  );
  useEffect(() => void reloadConflict(), [reloadConflict]);

  function renderContent(): ReactNode {
    if (!result) return <LoadingState label={t('conflict.loading')} />;
    if (result.kind === 'available') return <ConflictReview conflict={result.conflict} />;
    const retryAction = { label: t('common.retry'), onPress: reloadConflict };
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
      <TopBar title={service?.displayName} navigation="close" onNavigate={() => router.back()}>
        {service && <StatusBadge status={service.status} />}
      </TopBar>
      {renderContent()}
    </ScreenFrame>
  );
}
