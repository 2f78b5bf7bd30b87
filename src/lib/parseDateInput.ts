import { normalizeSymbols } from '@/shared/text/sanitizeText';
import { createCalendarDate } from '@/shared/time/calendarDate';
import { parseMonthName, parseWeekdayName } from './calendarNames';

type DateErrorCode = 'invalid_date' | 'year_incomplete' | 'date_nonexistent' | 'weekday_mismatch';
type DateParts = [day?: string, month?: string, year?: string];

interface ParsedDate {
  /** `YYYY-MM-DD`, or null with an `error`. */
  value: string | null;
  error?: { code: DateErrorCode };
}

const YEAR_PATTERN = /^(?:18|19|20|21)\d\d$/;
const DAY_OR_MONTH_PATTERN = /^\d\d?$/;
/** Other software exports a date with a time of zero. Any other time is not part of a date. */
const ZERO_TIME_PATTERN = /[t ]00?:00(?::00(?:\.0+)?)?(?:z|[+-]\d\d:?\d\d)?$/;
/** `normalizeSymbols` turns the ordinal indicator `º` into `o`. */
const ORDINAL_SUFFIX_PATTERN = /(?<=\d)(?:(?:st|nd|rd|th|o)\b|°)/g;
const SEPARATOR_PATTERN = /[ /\\.,_-]+|(?<=\d)(?=[a-z])|(?<=[a-z])(?=\d)/;
const IGNORED_WORDS = ['', 'the', 'of', 'il', 'del'];

function splitTokens(text: string): string[] {
  return normalizeSymbols(text)
    .toLowerCase()
    .replace(ZERO_TIME_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, ' ')
    .split(SEPARATOR_PATTERN)
    .filter((token) => !IGNORED_WORDS.includes(token));
}

/** The two orders cannot both match: a month is at most 12 and a century at least 18. */
function splitEightDigits(text: string): DateParts {
  const [day, month, year] =
    /^(\d\d) ?(\d\d) ?((?:18|19|20|21)\d\d)$/.exec(text)?.slice(1) ??
    /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1).reverse() ??
    [];
  return [day, month, year];
}

function getDateParts(tokens: string[]): DateParts {
  if (tokens.length !== 3) return splitEightDigits(tokens.join(' '));
  const [first = '', second, third] = tokens;
  if (YEAR_PATTERN.test(first)) return [third, second, first];
  return parseMonthName(first) === null ? [first, second, third] : [second, first, third];
}

function createFailure(code: DateErrorCode): ParsedDate {
  return { value: null, error: { code } };
}

function buildDate([day = '', month = '', year = '']: DateParts): ParsedDate {
  const monthNumber = DAY_OR_MONTH_PATTERN.test(month) ? Number(month) : parseMonthName(month);
  if (monthNumber === null || !DAY_OR_MONTH_PATTERN.test(day)) return createFailure('invalid_date');
  if (!YEAR_PATTERN.test(year)) {
    return createFailure(/^\d{1,3}$/.test(year) ? 'year_incomplete' : 'invalid_date');
  }
  const value = createCalendarDate(Number(year), monthNumber, Number(day));
  return value ? { value } : createFailure('date_nonexistent');
}

/** Like `parseDateInput`, with the cause of a failure. */
export function safeParseDateInput(text: string): ParsedDate {
  const tokens = splitTokens(text);
  // Only the token count tells `mar` for martedì from `mar` for March.
  const weekday = tokens.length === 4 ? parseWeekdayName(tokens[0] ?? '') : null;
  if (weekday === null) return buildDate(getDateParts(tokens));

  const date = buildDate(getDateParts(tokens.slice(1)));
  const isOtherWeekday = date.value !== null && new Date(date.value).getUTCDay() !== weekday;
  return isOtherWeekday ? createFailure('weekday_mismatch') : date;
}

/**
 * Parses a typed date, day first or in ISO order, into `YYYY-MM-DD`. Returns null for an
 * impossible or incomplete date. A two-digit year is incomplete: it could be in either century.
 */
export function parseDateInput(text: string): string | null {
  return safeParseDateInput(text).value;
}
