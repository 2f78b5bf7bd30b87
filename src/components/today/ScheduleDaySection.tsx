import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScheduleDay } from '@/cache/scheduleWindow';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing, useLayout } from '@/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SectionLabel } from '../SectionLabel';
import { ScheduleRow } from './ScheduleRow';
import type { ScheduleView } from './useSchedule';

interface ScheduleDaySectionProps {
  day: ScheduleDay;
  schedule: ScheduleView;
}

/** The date is above the items, or beside them in a wide window. */
export function ScheduleDaySection({ day, schedule }: ScheduleDaySectionProps): ReactNode {
  const { isWide } = useLayout();
  const { now, today, timeZone } = schedule;
  const { formatDayAndMonth, formatDayName, formatRelativeDay, formatTime } =
    useFormatters(timeZone);
  const rows = day.items.map((item) => (
    <ScheduleRow key={item.id} item={item} time={formatTime(item.dateTime)} />
  ));

  if (!isWide) {
    return (
      <View style={styles.section}>
        <SectionLabel>{formatRelativeDay(day.date, now)}</SectionLabel>
        <Card>{rows}</Card>
      </View>
    );
  }
  return (
    <View style={styles.wideSection}>
      <View accessible role="heading" style={styles.date}>
        <AppText variant="bodyStrong" color={day.date === today ? 'accent' : 'text'}>
          {formatDayName(day.date, now)}
        </AppText>
        <AppText variant="eyebrow">{formatDayAndMonth(day.date)}</AppText>
      </View>
      <Card style={styles.wideCard}>{rows}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, paddingTop: 10 },
  wideSection: { flexDirection: 'row', gap: spacing.lg, paddingTop: spacing.lg },
  date: { minWidth: 112, gap: spacing.xs, paddingTop: spacing.md },
  wideCard: { flex: 1 },
});
