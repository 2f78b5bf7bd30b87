import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { memoize } from 'es-toolkit/function';

// The date-fns time zone packages build a Date in the device's zone, which shifts times that the
// device's own daylight saving skips. Intl has no such step.

/** What a clock and a calendar show in some time zone: `YYYY-MM-DD` and `HH:mm`. */
interface WallTime {
  date: string;
  time: string;
}

const getFormatter = memoize(
  (timeZone: string): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
);

export function isValidTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/**
 * Reads the numbers of "08/01/2027, 00:30" in order. Hermes on iOS derives `formatToParts` from the
 * system's pattern, and mislabels the parts when that pattern has a word such as "at".
 */
export function toWallTime(instant: Date | string | number, timeZone: string): WallTime {
  const text = getFormatter(timeZone).format(new Date(instant));
  const [day, month, year, hour, minute] = text.match(/\d+/g) ?? [];
  const hourOfDay = String(toHourOfDay(Number(hour), text)).padStart(2, '0');
  return { date: `${year?.padStart(4, '0')}-${month}-${day}`, time: `${hourOfDay}:${minute}` };
}

/** On a phone `hourCycle` is only a request to the system, which can apply a 12-hour clock. */
function toHourOfDay(hour: number, formattedText: string): number {
  if (/am/i.test(formattedText)) return hour % 12;
  if (/pm/i.test(formattedText)) return (hour % 12) + 12;
  return hour % 24;
}

function parseAsUtcMs({ date, time }: WallTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

function getOffsetMs(instantMs: number, timeZone: string): number {
  const minuteStartMs = Math.floor(instantMs / millisecondsInMinute) * millisecondsInMinute;
  return parseAsUtcMs(toWallTime(minuteStartMs, timeZone)) - minuteStartMs;
}

function listCandidateInstantsMs(wallTime: WallTime, timeZone: string): [number, number] {
  const utcMs = parseAsUtcMs(wallTime);
  return [
    utcMs - getOffsetMs(utcMs - millisecondsInDay, timeZone),
    utcMs - getOffsetMs(utcMs + millisecondsInDay, timeZone),
  ];
}

/**
 * Returns the instant at which `timeZone` shows `wallTime`: null for a time that daylight saving
 * skips, and the first occurrence of one that it repeats.
 */
export function toInstant(wallTime: WallTime, timeZone: string): string | null {
  const instantMs = listCandidateInstantsMs(wallTime, timeZone).find(
    (candidateMs) => parseAsUtcMs(toWallTime(candidateMs, timeZone)) === parseAsUtcMs(wallTime),
  );
  return instantMs === undefined ? null : new Date(instantMs).toISOString();
}

/** Returns the first instant of `date` in `timeZone`, also where daylight saving skips midnight. */
export function getStartOfDay(date: string, timeZone: string): Date {
  const midnight = { date, time: '00:00' };
  return new Date(toInstant(midnight, timeZone) ?? listCandidateInstantsMs(midnight, timeZone)[0]);
}
