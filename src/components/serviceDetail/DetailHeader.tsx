import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/i18n/useFormatters';
import type { OfficeCopy } from '@/shared/contract/services';
import { formatFullName } from '@/shared/model/serviceContent';
import type { DisplayStatus } from '@/shared/model/status';
import { useIsOnline, useRuleSet } from '@/startup/runtimeHooks';
import { useNow } from '@/startup/useNow';
import { spacing } from '@/theme';
import { AppText } from '../AppText';
import { Notice } from '../Notice';
import { useNextStepText } from '../queue/useNextStepText';
import { ScreenTitle } from '../ScreenTitle';
import { StatusBadge } from '../StatusBadge';

export interface DetailHeaderProps {
  copy: OfficeCopy;
  isCached: boolean;
  status: DisplayStatus;
  /** The `localId` of this device's unsent edit. */
  unsentEditId: string | null;
  onReload: () => Promise<void>;
}

export function DetailHeader({
  copy,
  isCached,
  status,
  unsentEditId,
  onReload,
}: DetailHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters(useRuleSet(copy.homeId).timeZone);
  const isOnline = useIsOnline();
  const now = useNow();
  const nextStep = useNextStepText(unsentEditId);
  return (
    <>
      <ScreenTitle
        eyebrow={t('serviceDetail.reference', { reference: copy.reference })}
        title={formatFullName(copy.content.deceased) || t('common.unnamedService')}
      />
      <View style={styles.statusLine}>
        <StatusBadge status={status} />
        <AppText variant="caption" color="textMuted" style={styles.updateTime}>
          {t('serviceDetail.updated', { timeAgo: formatTimeAgo(copy.updatedAt, now) })}
        </AppText>
      </View>
      {unsentEditId !== null && (
        <Notice
          tone="accent"
          icon={nextStep?.icon}
          title={t('serviceDetail.unsentEditTitle')}
          message={nextStep?.long ?? t('serviceDetail.unsentEditMessage')}
        />
      )}
      {isCached && (
        <Notice
          icon="cloud-offline-outline"
          title={t('serviceDetail.cachedTitle')}
          message={t('serviceDetail.cachedMessage')}
          action={isOnline ? { label: t('common.retry'), onPress: onReload } : undefined}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  statusLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  updateTime: { flexShrink: 1 },
});
