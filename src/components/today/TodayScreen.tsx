import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme';
import { AppText } from '../AppText';
import { readableColumn } from '../readableColumn';
import { ScreenFrame } from '../ScreenFrame';
import { ScreenTitle } from '../ScreenTitle';
import { ContinueDraftBar } from '../shell/ContinueDraftBar';
import { CurrentHomeLabel } from '../shell/CurrentHomeLabel';
import { SessionWarnings } from '../shell/SessionWarnings';
import { useRefreshControl } from '../shell/useRefreshControl';
import { RefreshBanner } from './RefreshBanner';
import { ScheduleDaySection } from './ScheduleDaySection';
import { SchedulePlaceholder } from './SchedulePlaceholder';
import { useSchedule } from './useSchedule';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const schedule = useSchedule();
  const { days, today, timeZone, firstUncoveredDate } = schedule;
  const { formatLongDate, formatWeekdayDate } = useFormatters(timeZone);
  const refreshControl = useRefreshControl(schedule.refreshSchedule);

  return (
    <ScreenFrame>
      <FlashList
        data={days}
        keyExtractor={(day) => day.date}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle eyebrow={formatWeekdayDate(today)} title={t('shell.tabs.index')} />
            <CurrentHomeLabel />
            <RefreshBanner schedule={schedule} />
            <SessionWarnings />
          </View>
        }
        renderItem={({ item }) => <ScheduleDaySection day={item} schedule={schedule} />}
        ListEmptyComponent={<SchedulePlaceholder schedule={schedule} />}
        ListFooterComponent={
          firstUncoveredDate ? (
            <AppText variant="caption" color="textMuted" align="center" style={styles.footer}>
              {t('today.uncoveredDays', { date: formatLongDate(firstUncoveredDate) })}
            </AppText>
          ) : null
        }
      />
      <ContinueDraftBar />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...readableColumn, flexGrow: 1, paddingBottom: spacing.xl },
  header: { gap: spacing.sm },
  footer: { padding: spacing.lg },
});
