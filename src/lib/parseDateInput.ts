import { createCalendarDate } from '@/shared/time/calendarDate';
import { parseMonthName } from './monthNames';

const YEAR_PATTERN = /^(18|19|20|21)\d\d$/;
const DAY_OR_MONTH_PATTERN = /^\d\d?$/;
const ORDINAL_SUFFIX_PATTERN = /(\d)(?:(?:st|nd|rd|th)\b(?:\s+of\b)?|[°º])/g;
const SEPARATOR_PATTERN = /[\s/\\.,_\-–—]+|(?<=\d)(?=[a-z])|(?<=[a-z])(?=\d)/;

function buildDate(day: string, month: string, year: string): string | null {
  const monthNumber = DAY_OR_MONTH_PATTERN.test(month) ? Number(month) : parseMonthName(month);
  if (monthNumber === null || !DAY_OR_MONTH_PATTERN.test(day) || !YEAR_PATTERN.test(year))
    return null;
  return createCalendarDate(Number(year), monthNumber, Number(day));
}

/** The two orders cannot both be valid: a month is at most 12 and a century at least 18. */
function parseEightDigits(digits: string): string | null {
  return (
    buildDate(digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)) ??
    buildDate(digits.slice(6), digits.slice(4, 6), digits.slice(0, 4))
  );
}

/**
 * Parses a typed date, day first or in ISO order, into `YYYY-MM-DD`. Returns null for an
 * impossible or incomplete date. A two-digit year is incomplete: it could be in either century.
 */
export function parseDateInput(text: string): string | null {
  const tokens = text
    .toLowerCase()
    .replace(ORDINAL_SUFFIX_PATTERN, '$1 ')
    .split(SEPARATOR_PATTERN)
    .filter(Boolean);
  const [first = '', second = '', third = ''] = tokens;

  if (tokens.length === 1 && /^\d{8}$/.test(first)) return parseEightDigits(first);
  if (tokens.length !== 3) return null;
  if (YEAR_PATTERN.test(first)) return buildDate(third, second, first);
  if (parseMonthName(first) !== null) return buildDate(second, first, third);
  return buildDate(first, second, third);
}
