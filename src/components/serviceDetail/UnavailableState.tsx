import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfficeCopyResult } from '@/cache/officeCopies';
import { useIsOnline } from '@/startup/runtimeHooks';
import { EmptyState } from '../EmptyState';
import { LoadingState } from '../LoadingState';
import type { AsyncValue } from '../useAsyncValue';

/** Says why there is no office copy to show. */
export function UnavailableState({
  officeCopy: { status, value, reloadValue },
}: {
  officeCopy: AsyncValue<OfficeCopyResult>;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retryAction = { label: t('common.retry'), onPress: reloadValue };

  if (status === 'loading') return <LoadingState label={t('serviceDetail.loading')} />;
  if (value?.kind === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.availableOnceOnline')}
        message={t(isOnline ? 'serviceDetail.unreachableMessage' : 'serviceDetail.offlineMessage')}
        action={retryAction}
      />
    );
  }
  if (value?.kind === 'gone') {
    return (
      <EmptyState
        icon="folder-open-outline"
        title={t('serviceDetail.goneTitle')}
        message={t('serviceDetail.goneMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('serviceDetail.failedTitle')}
      message={t('serviceDetail.failedMessage')}
      action={retryAction}
    />
  );
}
