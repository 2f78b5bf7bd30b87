import { computeAge, createCalendarDate } from './calendarDate';

const MAX_AGE_YEARS = 120;

/** Returns, oldest first, each date with this two-digit year that gives an age from 0 to 120. */
export function listPlausibleBirthDates(
  { twoDigitYear, month, day }: { twoDigitYear: number; month: number; day: number },
  currentDate: string,
): string[] {
  const currentCentury = Number(currentDate.slice(0, 2)) * 100;
  return [currentCentury - 200, currentCentury - 100, currentCentury]
    .map((century) => createCalendarDate(century + twoDigitYear, month, day))
    .filter((date) => date !== null)
    .filter((date) => date <= currentDate && computeAge(date, currentDate) <= MAX_AGE_YEARS);
}
