import { describe, expect, it } from 'vitest';
import type { ScheduleItem } from '@/shared/contract/schedule';
import { getScheduleWindow, groupScheduleByDay } from './scheduleWindow';

const TIME_ZONE = 'Europe/Rome';

function groupInstants(instants: string[], now: string) {
  const items = instants.map((dateTime) => ({ dateTime }) as ScheduleItem);
  return groupScheduleByDay(items, new Date(now), TIME_ZONE).map((day) => [
    day.date,
    ...day.items.map((item) => item.dateTime),
  ]);
}

describe('getScheduleWindow', () => {
  it.each([
    ['2027-01-08T22:59Z', '2027-01-08', '2027-01-14'],
    ['2027-01-08T23:00Z', '2027-01-09', '2027-01-15'],
    ['2027-03-28T22:00Z', '2027-03-29', '2027-04-04'],
  ])("at %s runs from %s to %s in the home's zone", (now, from, to) => {
    expect(getScheduleWindow(new Date(now), TIME_ZONE)).toEqual({ from, to });
  });
});

describe('groupScheduleByDay', () => {
  it('orders days and items by time', () => {
    const instants = ['2027-01-09T08:00Z', '2027-01-08T14:00Z', '2027-01-08T09:30Z'];
    expect(groupInstants(instants, '2027-01-08T03:00Z')).toEqual([
      ['2027-01-08', '2027-01-08T09:30Z', '2027-01-08T14:00Z'],
      ['2027-01-09', '2027-01-09T08:00Z'],
    ]);
  });

  it("keeps today's past items and hides yesterday's", () => {
    const instants = ['2027-01-07T22:59Z', '2027-01-07T23:00Z'];
    expect(groupInstants(instants, '2027-01-08T20:00Z')).toEqual([['2027-01-08', instants[1]]]);
  });

  it('ends with the last minute of day +6, also across the end of daylight saving', () => {
    const instants = ['2027-10-31T22:59Z', '2027-10-31T23:00Z'];
    expect(groupInstants(instants, '2027-10-24T22:00Z')).toEqual([['2027-10-31', instants[0]]]);
  });
});
