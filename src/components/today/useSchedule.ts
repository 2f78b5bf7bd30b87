import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { getScheduleWindow, groupScheduleByDay, type ScheduleDay } from '@/cache/scheduleWindow';
import { addCalendarDays } from '@/shared/time/calendarDate';
import { useCurrentHome, useIsOnline, useRuleSet, useUserRuntime } from '@/startup/runtimeHooks';
import { useNow } from '@/startup/useNow';

export interface ScheduleView {
  now: Date;
  today: string;
  timeZone: string;
  days: ScheduleDay[];
  /** Null while no schedule is cached. */
  fetchedAt: string | null;
  /** Set when the window has moved past the last day that the cached schedule covers. */
  firstUncoveredDate: string | null;
  connection: 'online' | 'offline' | 'unreachable';
  refreshSchedule: () => Promise<void>;
}

/** Returns the current home's schedule. Its window follows the clock, with or without a refresh. */
export function useSchedule(): ScheduleView {
  const home = useCurrentHome();
  const { timeZone } = useRuleSet(home.id);
  const now = useNow();
  const isOnline = useIsOnline();
  const { schedules, failedHomeIds, refreshCache } = useStore(useUserRuntime().cacheStore);
  const schedule = schedules[home.id];
  const { from, to } = getScheduleWindow(now, timeZone);
  const days = useMemo(
    () => groupScheduleByDay(schedule?.items ?? [], now, timeZone),
    [schedule, now, timeZone],
  );
  const onlineState = failedHomeIds.includes(home.id) ? 'unreachable' : 'online';
  const firstUncoveredDate =
    schedule && schedule.lastDate < to ? addCalendarDays(schedule.lastDate, 1) : null;

  useEffect(() => {
    if (firstUncoveredDate && isOnline) void refreshCache();
  }, [firstUncoveredDate, isOnline, refreshCache]);

  return {
    now,
    today: from,
    timeZone,
    days,
    fetchedAt: schedule?.fetchedAt ?? null,
    firstUncoveredDate,
    connection: isOnline ? onlineState : 'offline',
    refreshSchedule: refreshCache,
  };
}
