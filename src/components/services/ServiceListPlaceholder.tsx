import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/startup/runtimeHooks';
import { includesOfficeServices, type ServiceListState } from '@/stores/serviceListStore';
import { EmptyState } from '../EmptyState';
import { LoadingState } from '../LoadingState';

/** Says why the list has no rows. */
export function ServiceListPlaceholder({ list }: { list: ServiceListState }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { filter, loadState, officeState } = list;
  const retryAction = { label: t('common.retry'), onPress: list.refreshOffice };
  const reason = list.search.trim() ? 'search' : (filter ?? 'all');

  if (loadState === 'loading') return <LoadingState />;
  if (loadState === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('serviceList.failed.title')}
        message={t('serviceList.failed.message')}
        action={retryAction}
      />
    );
  }
  if (includesOfficeServices(filter) && (!isOnline || officeState === 'failed')) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('serviceList.nothingOnDevice')}
        message={t(isOnline ? 'serviceList.unreachableMessage' : 'serviceList.offlineMessage')}
        action={isOnline ? retryAction : undefined}
      />
    );
  }
  if (includesOfficeServices(filter) && officeState === 'loading') return <LoadingState />;
  return (
    <EmptyState
      icon={reason === 'search' ? 'search-outline' : 'folder-open-outline'}
      title={t(`serviceList.empty.${reason}.title`)}
      message={t(`serviceList.empty.${reason}.message`)}
    />
  );
}
