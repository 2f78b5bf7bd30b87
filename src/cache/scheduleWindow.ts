import { groupBy, sortBy } from 'es-toolkit/array';
import type { ScheduleItem } from '@/shared/contract/schedule';
import { addCalendarDays } from '@/shared/time/calendarDate';
import { toWallTime } from '@/shared/time/zonedTime';

const SCHEDULE_DAY_COUNT = 7;

export interface ScheduleDay {
  date: string;
  items: ScheduleItem[];
}

/** Returns today and day +6 in the funeral home's `timeZone`. */
export function getScheduleWindow(now: Date, timeZone: string): { from: string; to: string } {
  const from = toWallTime(now, timeZone).date;
  return { from, to: addCalendarDays(from, SCHEDULE_DAY_COUNT - 1) };
}

/** Returns the days of the current window that have an item, in time order. */
export function groupScheduleByDay(
  items: ScheduleItem[],
  now: Date,
  timeZone: string,
): ScheduleDay[] {
  const { from, to } = getScheduleWindow(now, timeZone);
  const itemsByDate = groupBy(
    sortBy(items, ['dateTime']),
    (item) => toWallTime(item.dateTime, timeZone).date,
  );
  return Object.entries(itemsByDate)
    .filter(([date]) => from <= date && date <= to)
    .map(([date, dayItems]) => ({ date, items: dayItems }));
}
