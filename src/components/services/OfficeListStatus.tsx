import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/startup/runtimeHooks';
import { includesOfficeServices, type ServiceListState } from '@/stores/serviceListStore';
import { spacing } from '@/theme';
import { LoadingState } from '../LoadingState';
import { Notice } from '../Notice';

/** Ends a list to which the office could still add services. */
export function OfficeListStatus({ list }: { list: ServiceListState }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!includesOfficeServices(list.filter)) return null;
  if (isOnline && list.officeState === 'loaded') return null;
  if (isOnline && list.officeState === 'loading') return <LoadingState />;
  return (
    <View style={styles.notice}>
      <Notice
        icon="cloud-offline-outline"
        message={t(isOnline ? 'serviceList.unreachableMessage' : 'serviceList.offlineMessage')}
        action={isOnline ? { label: t('common.retry'), onPress: list.refreshOffice } : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: spacing.md } });
