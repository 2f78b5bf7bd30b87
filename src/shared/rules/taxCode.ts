import { sum } from 'es-toolkit/math';
import { deburr } from 'es-toolkit/string';
import { normalizeSymbols } from '../text/sanitizeText';
import { listPlausibleBirthDates } from '../time/birthDates';

export interface DecodedTaxCode {
  sex: 'M' | 'F';
  /** Every date, oldest first, that gives an age from 0 to 120: the code has no century. */
  birthDates: string[];
  birthPlaceCode: string;
}

const MONTH_LETTERS = 'ABCDEHLMPRST';
const FEMALE_DAY_OFFSET = 40;
/** When two people would share a code (omocodia), these letters replace the digits 0 to 9. */
const OMOCODIA_LETTERS = 'LMNPQRSTUV';
const TAX_CODE_PATTERN = /^[A-Z]{6}[\dL-NP-V]{2}[A-EHLMPR-T][\dL-NP-V]{2}[A-Z][\dL-NP-V]{3}[A-Z]$/;
/** The value of A to Z, and of 0 to 9, at the 1st, 3rd, … 15th position. */
const ODD_POSITION_VALUES = [
  1, 0, 5, 7, 9, 13, 15, 17, 19, 21, 2, 4, 18, 20, 11, 3, 6, 8, 12, 14, 16, 10, 22, 25, 24, 23,
];

export function normalizeTaxCode(text: string): string {
  return normalizeSymbols(text).replace(/[ .-]/g, '').toUpperCase();
}

/** Returns the 16th character for the first 15 characters of `taxCode`. */
export function computeCheckCharacter(taxCode: string): string {
  const values = Array.from(taxCode.slice(0, 15), (character, index) => {
    const base36Value = parseInt(character, 36);
    const ordinal = base36Value < 10 ? base36Value : base36Value - 10;
    return index % 2 === 0 ? (ODD_POSITION_VALUES[ordinal] ?? 0) : ordinal;
  });
  return String.fromCharCode('A'.charCodeAt(0) + (sum(values) % 26));
}

function restoreDigits(text: string): string {
  return text.replace(/[A-Z]/g, (letter) => String(OMOCODIA_LETTERS.indexOf(letter)));
}

/**
 * Returns null for a wrong shape, a wrong check character or an impossible date.
 * `currentDate` is `YYYY-MM-DD`.
 */
export function decodeTaxCode(taxCode: string, currentDate: string): DecodedTaxCode | null {
  const code = normalizeTaxCode(taxCode);
  if (!TAX_CODE_PATTERN.test(code) || code.charAt(15) !== computeCheckCharacter(code)) return null;

  const encodedDay = Number(restoreDigits(code.slice(9, 11)));
  const isFemale = encodedDay > FEMALE_DAY_OFFSET;
  const birthDates = listPlausibleBirthDates(
    {
      twoDigitYear: Number(restoreDigits(code.slice(6, 8))),
      month: MONTH_LETTERS.indexOf(code.charAt(8)) + 1,
      day: isFemale ? encodedDay - FEMALE_DAY_OFFSET : encodedDay,
    },
    currentDate,
  );
  if (birthDates.length === 0) return null;
  return {
    sex: isFemale ? 'F' : 'M',
    birthDates,
    birthPlaceCode: code.charAt(11) + restoreDigits(code.slice(12, 15)),
  };
}

function splitNameLetters(name: string): { consonants: string; vowels: string } {
  const letters = deburr(name)
    .toUpperCase()
    .replace(/[^A-Z]/g, '');
  return { consonants: letters.replace(/[AEIOU]/g, ''), vowels: letters.replace(/[^AEIOU]/g, '') };
}

/** Returns characters 1 to 3 of the tax code. */
export function encodeLastName(lastName: string): string {
  const { consonants, vowels } = splitNameLetters(lastName);
  return `${consonants}${vowels}XXX`.slice(0, 3);
}

/** Returns characters 4 to 6. A name with four consonants or more loses its second. */
export function encodeFirstName(firstName: string): string {
  const { consonants, vowels } = splitNameLetters(firstName);
  const usedConsonants =
    consonants.length >= 4 ? consonants.charAt(0) + consonants.slice(2) : consonants;
  return `${usedConsonants}${vowels}XXX`.slice(0, 3);
}
