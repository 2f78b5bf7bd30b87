import { sortBy } from 'es-toolkit/array';
import type { ScheduleItem } from '@/shared/contract/schedule';
import { addCalendarDays } from '@/shared/time/calendarDate';
import { getStartOfDay } from '@/shared/time/zonedTime';
import type { ServiceQuery } from '../auth/access';

async function listItemsOfType(
  services: ServiceQuery,
  type: ScheduleItem['type'],
  start: Date,
  end: Date,
): Promise<ScheduleItem[]> {
  const rows = await services
    .select([
      'id as serviceRemoteId',
      'version as serviceVersion',
      'deceasedName',
      `${type}At as dateTime`,
      `${type}Place as place`,
    ])
    .where(`${type}At`, '>=', start)
    .where(`${type}At`, '<', end)
    .$narrowType<{ dateTime: Date }>()
    .execute();
  return rows.map((row) => ({
    ...row,
    id: `${row.serviceRemoteId}:${type}`,
    type,
    dateTime: row.dateTime.toISOString(),
  }));
}

/** Returns the transfers and funerals of `services`, in order. `from` and `to` are inclusive. */
export async function listSchedule(
  services: ServiceQuery,
  { from, to, timeZone }: { from: string; to: string; timeZone: string },
): Promise<ScheduleItem[]> {
  const start = getStartOfDay(from, timeZone);
  const end = getStartOfDay(addCalendarDays(to, 1), timeZone);
  const items = await Promise.all([
    listItemsOfType(services, 'transfer', start, end),
    listItemsOfType(services, 'funeral', start, end),
  ]);
  return sortBy(items.flat(), ['dateTime', 'id']);
}
