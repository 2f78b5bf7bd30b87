import { uniq } from 'es-toolkit/array';
import { parseMonthName } from '@/lib/calendarNames';
import { parseDateInput } from '@/lib/parseDateInput';
import { convertToDigits, convertToLetters } from './lookAlikes';

const DIGIT = '[\\dOoQIlSBZ]';
const PUNCTUATION = ' ?[./,:-]{1,2} ?';
/** Between two-digit parts, a separator can also be missing, or be a slash read as 1, 7 or I. */
const ANY_SEPARATOR = `(?:${PUNCTUATION}|[ 17Il|]?)`;
const YEAR = `([12Il]${DIGIT}{3})(?!\\d)`;

const NUMERIC_DATE_PATTERNS = [
  new RegExp(`(?<!\\d)(${DIGIT}{2})${ANY_SEPARATOR}(${DIGIT}{2})${ANY_SEPARATOR}${YEAR}`, 'g'),
  new RegExp(`(?<!${DIGIT})(\\d\\d?)${PUNCTUATION}(\\d\\d?)${PUNCTUATION}${YEAR}`, 'g'),
];
const NAMED_MONTH_DATE_PATTERN = new RegExp(
  `(?<!\\w)(${DIGIT}{1,2}) ?([\\p{L}0][\\p{L}015/|. ]{2,18}?) ?${YEAR}`,
  'gu',
);
/** One of its two slashes can be misread or missing. */
const SHORT_DATE_PATTERN = new RegExp(
  `(?<![\\d/])(?=.{2,6}/)(${DIGIT}{2}) ?[/17Il|]? ?(${DIGIT}{2}) ?[/17Il|]? ?(${DIGIT}{2})(?![\\d/])`,
);

/** A passport names the month twice, as in `LUG/JUL`, and its slash is often read as a letter. */
function parseBilingualMonth(text: string): number | null {
  const letters = convertToLetters(text).replace(/[. ]/g, '');
  return parseMonthName(letters.slice(0, 3)) ?? parseMonthName(letters.slice(-3));
}

/** Lists, as `YYYY-MM-DD`, the distinct dates with a four-digit year in `texts`. */
export function findDates(texts: string[]): string[] {
  const matches = texts.flatMap((text) => [
    ...NUMERIC_DATE_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]),
    ...text.matchAll(NAMED_MONTH_DATE_PATTERN),
  ]);
  const dates = matches.map(([, day = '', month = '', year = '']) => {
    const monthNumber = month.length > 2 ? parseBilingualMonth(month) : convertToDigits(month);
    return parseDateInput([convertToDigits(day), monthNumber, convertToDigits(year)].join('/'));
  });
  return uniq(dates.filter((date) => date !== null));
}

export function parseDate(text = ''): string | undefined {
  return findDates([text])[0];
}

/** Returns a `DD/MM/YY` date as `YYMMDD`. */
export function parseShortDate(text: string): string | undefined {
  const match = SHORT_DATE_PATTERN.exec(text);
  return match ? convertToDigits(match.slice(1).reverse().join('')) : undefined;
}

/** Returns `YYMMDD`, the form in which sources with and without a century are compared. */
export function removeCentury(date: string): string {
  return date.replaceAll('-', '').slice(-6);
}

/** `shortDate` is `YYMMDD`. */
export function splitShortDate(
  shortDate: string,
): Record<'twoDigitYear' | 'month' | 'day', number> {
  return {
    twoDigitYear: Number(shortDate.slice(0, 2)),
    month: Number(shortDate.slice(2, 4)),
    day: Number(shortDate.slice(4)),
  };
}
