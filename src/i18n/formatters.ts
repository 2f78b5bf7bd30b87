import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { it } from 'date-fns/locale/it';
import { upperFirst } from 'es-toolkit/string';
import type { TFunction } from 'i18next';
import type { Language } from '@/shared/model/primitives';
import { countDaysBetween, formatNumericDate } from '@/shared/time/calendarDate';
import { toWallTime } from '@/shared/time/zonedTime';

type Instant = Date | string | number;

/** A `date` is `YYYY-MM-DD`. An `instant` is shown in the funeral home's time zone. */
export interface Formatters {
  /** "14 March 1931" */
  formatLongDate(date: string): string;
  /** "14 Mar", with a no-break space */
  formatDayAndMonth(date: string): string;
  /** "Friday 8 January" */
  formatWeekdayDate(date: string): string;
  /** "Yesterday", "Today", "Tomorrow" or "Monday 11 January" */
  formatRelativeDay(date: string, now: Date): string;
  /** "Yesterday", "Today", "Tomorrow" or "Monday" */
  formatDayName(date: string, now: Date): string;
  /** "Yesterday", "Today", "Tomorrow" or "Mon 11" */
  formatShortDay(date: string, currentDate: string): string;
  /** "09:38" */
  formatTime(instant: Instant): string;
  /** "8 January 2027, 09:38" */
  formatDateTime(instant: Instant): string;
  /** "Friday 8 January 2027, 09:38" */
  formatWeekdayDateTime(instant: Instant): string;
  /** "Today, 07:12" or "Monday 11 January, 15:00" */
  formatDayAndTime(instant: Instant, now: Date): string;
  /** "just now", "08:55", "yesterday", "Wednesday" or "28/12/2026" */
  formatRecentTime(instant: Instant, now: Date): string;
  /** "just now" or "2 hours ago" */
  formatTimeAgo(instant: Instant, now: Date): string;
  /** "2.4 MB" */
  formatByteSize(byteCount: number): string;
}

const dateLocales = { en: enGB, it };
const DAYS_IN_WEEK = 7;
const KILOBYTE = { symbol: 'kB', byteCount: 1e3 };
const largeByteUnits = [
  { symbol: 'GB', byteCount: 1e9 },
  { symbol: 'MB', byteCount: 1e6 },
];

function computeElapsedMs(instant: Instant, now: Date): number {
  return now.getTime() - new Date(instant).getTime();
}

export function createFormatters(t: TFunction, language: Language, timeZone: string): Formatters {
  function formatDate(date: string, pattern: string): string {
    // date-fns formats in the device's zone, where daylight saving can skip midnight but not noon.
    return format(new Date(`${date}T12:00:00`), pattern, { locale: dateLocales[language] });
  }

  function countDaysFromToday(date: string, now: Date): number {
    return countDaysBetween(toWallTime(now, timeZone).date, date);
  }

  function formatLongDate(date: string): string {
    return formatDate(date, 'd MMMM yyyy');
  }

  function formatWeekdayDate(date: string): string {
    return upperFirst(formatDate(date, 'EEEE d MMMM'));
  }

  function findDayName(dayOffset: number): string | null {
    if (dayOffset === -1) return t('common.yesterday');
    if (dayOffset === 0) return t('common.today');
    return dayOffset === 1 ? t('common.tomorrow') : null;
  }

  function formatRelativeDay(date: string, now: Date): string {
    return findDayName(countDaysFromToday(date, now)) ?? formatWeekdayDate(date);
  }

  return {
    formatLongDate,
    formatWeekdayDate,
    formatRelativeDay,

    formatDayName: (date, now) =>
      findDayName(countDaysFromToday(date, now)) ?? upperFirst(formatDate(date, 'EEEE')),

    formatShortDay: (date, currentDate) =>
      findDayName(countDaysBetween(currentDate, date)) ?? upperFirst(formatDate(date, 'EEE d')),

    formatDayAndMonth: (date) => formatDate(date, 'd\u00A0MMM'),

    formatTime: (instant) => toWallTime(instant, timeZone).time,

    formatDateTime(instant) {
      const { date, time } = toWallTime(instant, timeZone);
      return `${formatLongDate(date)}, ${time}`;
    },

    formatWeekdayDateTime(instant) {
      const { date, time } = toWallTime(instant, timeZone);
      return `${upperFirst(formatDate(date, 'EEEE d MMMM yyyy'))}, ${time}`;
    },

    formatDayAndTime(instant, now) {
      const { date, time } = toWallTime(instant, timeZone);
      return `${formatRelativeDay(date, now)}, ${time}`;
    },

    formatRecentTime(instant, now) {
      if (Math.abs(computeElapsedMs(instant, now)) < millisecondsInMinute) {
        return t('common.timeAgo.justNow');
      }
      const { date, time } = toWallTime(instant, timeZone);
      const elapsedDays = -countDaysFromToday(date, now);
      if (elapsedDays === 0) return time;
      if (elapsedDays === 1) return t('common.yesterday').toLowerCase();
      return elapsedDays > 1 && elapsedDays < DAYS_IN_WEEK
        ? formatDate(date, 'EEEE')
        : formatNumericDate(date);
    },

    formatTimeAgo(instant, now) {
      const elapsedMs = computeElapsedMs(instant, now);
      if (elapsedMs < millisecondsInMinute) return t('common.timeAgo.justNow');
      if (elapsedMs < millisecondsInHour) {
        return t('common.timeAgo.minutes', { count: Math.floor(elapsedMs / millisecondsInMinute) });
      }
      if (elapsedMs < millisecondsInDay) {
        return t('common.timeAgo.hours', { count: Math.floor(elapsedMs / millisecondsInHour) });
      }
      return t('common.timeAgo.days', { count: Math.floor(elapsedMs / millisecondsInDay) });
    },

    formatByteSize(byteCount) {
      const unit = largeByteUnits.find((candidate) => byteCount >= candidate.byteCount) ?? KILOBYTE;
      const amount = (byteCount / unit.byteCount).toLocaleString(language, {
        maximumFractionDigits: unit === KILOBYTE ? 0 : 1,
      });
      return `${amount} ${unit.symbol}`;
    },
  };
}
