import { millisecondsInDay } from 'date-fns/constants';

// Every `date` here is `YYYY-MM-DD`. JavaScript parses that form as UTC midnight, so the
// arithmetic is independent of the device's time zone.

/** Returns the date, or null when the parts name a day that does not exist. */
export function createCalendarDate(year: number, month: number, day: number): string | null {
  const instant = new Date(Date.UTC(year, month - 1, day));
  const isExistingDay =
    instant.getUTCFullYear() === year &&
    instant.getUTCMonth() === month - 1 &&
    instant.getUTCDate() === day;
  return isExistingDay ? instant.toISOString().slice(0, 10) : null;
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Returns the completed years on `referenceDate`; negative when `birthDate` is later. */
export function computeAge(birthDate: string, referenceDate: string): number {
  const yearCount = Number(referenceDate.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return referenceDate.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}

/** Returns `DD/MM/YYYY`. */
export function formatNumericDate(date: string): string {
  return date.split('-').reverse().join('/');
}
