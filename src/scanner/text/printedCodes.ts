import { sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { deburr } from 'es-toolkit/string';
import { type DecodedTaxCode, decodeTaxCode } from '@/shared/rules/taxCode';
import { countDigits, fitShape } from './lookAlikes';

export const ID_CARD_NUMBER_SHAPE = 'AA99999AA';
/** Paper identity cards share it. */
export const PASSPORT_NUMBER_SHAPE = 'AA9999999';
const TAX_CODE_SHAPE = 'AAAAAA**A**A***A';
/** Keeps words such as "CASSIOPEA" from being repaired into a code. */
const MIN_DIGIT_COUNT = 3;
/** A tax code is sometimes printed in four groups. */
const MAX_WORD_COUNT = 4;

export interface PrintedTaxCode {
  value: string;
  /** Null when the check character or the date is wrong. */
  decoded: DecodedTaxCode | null;
}

/** Lists the codes of `shape` in `texts`. A code in one word comes before one with spaces. */
export function findCodes(texts: string[], shape: string): string[] {
  const wordLists = texts.map((text) => deburr(text).split(/[^\w|/$]+/));
  const phrases = wordLists.flatMap((words) =>
    words.flatMap((_word, index) =>
      range(1, MAX_WORD_COUNT + 1).map((wordCount) => words.slice(index, index + wordCount)),
    ),
  );
  return sortBy(phrases, [(words) => words.length])
    .map((words) => words.join(''))
    .filter((phrase) => countDigits(phrase) >= MIN_DIGIT_COUNT)
    .flatMap((phrase) => fitShape(phrase, shape));
}

export function findTaxCode(texts: string[], currentDate: string): PrintedTaxCode | undefined {
  const candidates = findCodes(texts, TAX_CODE_SHAPE).map((value) => ({
    value,
    decoded: decodeTaxCode(value, currentDate),
  }));
  return (
    candidates.find(({ decoded }) => decoded) ??
    candidates.find(({ value }) => /^[A-Z]{6}\d\d[A-Z]\d\d[A-Z]\d{3}/.test(value))
  );
}
