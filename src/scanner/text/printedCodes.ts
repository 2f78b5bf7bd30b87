import { windowed } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { deburr } from 'es-toolkit/string';
import { type DecodedTaxCode, decodeTaxCode } from '@/shared/rules/taxCode';
import { countDigits, fitShape } from './lookAlikes';
import { parseDate } from './printedDates';

export const ID_CARD_NUMBER_SHAPE = 'AA99999AA';
/** Paper identity cards share it. */
export const PASSPORT_NUMBER_SHAPE = 'AA9999999';
/** Omocodia turns digits into letters from the last on. Rarer forms are taken only unrepaired. */
const TAX_CODE_SHAPE = 'AAAAAA99A99A99*A';
const MIN_DIGIT_COUNT = 3;
/** Look-alikes can turn `nato il 14/03/1931` into a valid code, so prose and dates are left out. */
const PROSE_OR_DATE_PATTERN = /[a-z]{3}|\/.*\//;
/** A tax code is sometimes printed in four groups. */
const MAX_WORD_COUNT = 4;
/** Each candidate can have hundreds of repairs, so this bounds the work on a page of codes. */
const MAX_CANDIDATE_COUNT = 10;

export interface PrintedTaxCode {
  value: string;
  /** Null when the check character or the date is wrong. */
  decoded: DecodedTaxCode | null;
}

/** Lists each word, then each run of adjacent words, with its spaces removed. */
function listPhrases(texts: string[]): string[] {
  const wordLists = texts
    .flatMap((text) => deburr(text).split(/[^\w|/$ ]+/))
    .map((run) => run.trim().split(' '));
  return range(1, MAX_WORD_COUNT + 1)
    .flatMap((wordCount) => wordLists.flatMap((words) => windowed(words, wordCount)))
    .map((words) => words.join(''));
}

/** Lists the codes of `shape` in `texts`. A code in one word comes before one with spaces. */
export function findCodes(texts: string[], shape: string): string[] {
  return listPhrases(texts)
    .filter((phrase) => phrase.length === shape.length && countDigits(phrase) >= MIN_DIGIT_COUNT)
    .filter((phrase) => !PROSE_OR_DATE_PATTERN.test(phrase))
    .slice(0, MAX_CANDIDATE_COUNT)
    .flatMap((phrase) => fitShape(phrase, shape));
}

/** A line with a date is left out, because look-alikes can make the date fit the shape. */
export function findPassportNumber(texts: string[]): string | undefined {
  const undatedTexts = texts.filter((text) => !parseDate(text));
  return findCodes(undatedTexts, PASSPORT_NUMBER_SHAPE)[0];
}

export function findTaxCode(texts: string[], currentDate: string): PrintedTaxCode | undefined {
  const literalCodes = texts.flatMap((text) => text.match(/\b[A-Z\d]{16}\b/g) ?? []);
  // The check character J is often read as a closing bracket.
  const repairedTexts = texts.map((text) => text.replace(/[)\]]$/, 'J'));
  const candidates = [...literalCodes, ...findCodes(repairedTexts, TAX_CODE_SHAPE)].map(
    (value) => ({
      value,
      decoded: decodeTaxCode(value, currentDate),
    }),
  );
  return (
    candidates.find(({ decoded }) => decoded) ??
    candidates.find(({ value }) => /^[A-Z]{6}\d\d[A-Z]\d\d[A-Z]\d{3}[A-Z]$/.test(value))
  );
}
