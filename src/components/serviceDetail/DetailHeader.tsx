import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ServiceRecord } from '@/db/serviceRecord';
import { useFormatters } from '@/i18n/useFormatters';
import type { OfficeCopy } from '@/shared/contract/services';
import { formatFullName } from '@/shared/model/serviceContent';
import type { DisplayStatus } from '@/shared/model/status';
import { useRuleSet } from '@/startup/runtimeHooks';
import { useNow } from '@/startup/useNow';
import { spacing } from '@/theme';
import { AppText } from '../AppText';
import { Notice } from '../Notice';
import { NextStepLine } from '../queue/NextStepLine';
import { ScreenTitle } from '../ScreenTitle';
import { StatusBadge } from '../StatusBadge';

export interface DetailHeaderProps {
  copy: OfficeCopy;
  isCached: boolean;
  status: DisplayStatus;
  unsentEdit: ServiceRecord | null;
}

export function DetailHeader({ copy, isCached, status, unsentEdit }: DetailHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters(useRuleSet(copy.homeId).timeZone);
  const now = useNow();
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
      {unsentEdit && (
        <>
          <NextStepLine localId={unsentEdit.localId} variant="long" />
          <Notice tone="accent" message={t('serviceDetail.unsentEdit')} />
        </>
      )}
      {isCached && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t('serviceDetail.cachedTitle')}
          message={t('serviceDetail.cachedMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  statusLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  updateTime: { flexShrink: 1 },
});
