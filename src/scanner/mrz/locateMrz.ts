import { maxBy } from 'es-toolkit/array';
import { states } from 'mrz';
import { convertToDigits, convertToLetters, countDigits } from '../text/lookAlikes';

/** The parts of a machine-readable zone as they were recognised, before any check. */
export interface MrzParts {
  /** The first letter of the zone, or '' when its row is missing. */
  documentCode: string;
  rowCount: 2 | 3;
  issuingState: string;
  /** The number, its check digit and what follows them: a long number continues there. */
  numberText: string;
  /** `YYMMDD` and a check digit. */
  birthText: string;
  expiryText: string;
  sex: string;
  nameText: string;
}

/** The row of the dates, split at the sex. */
interface DateRow {
  rowIndex: number;
  before: string;
  sex: string;
  after: string;
}

const DATE_LENGTH = 7;
const STATE_LENGTH = 3;
const STATE_INDEX = 2;
/** The index of the sex is 7 in a zone of three rows and 20 in one of two, give or take errors. */
const SEX_INDEXES = [7, 20, 6, 8, 9, 10, 18, 19, 21, 22, 23];
const MAX_THREE_ROW_SEX_INDEX = 10;
/** One whole date and the sex: fillers can stand for an unknown birth date, or for no expiry. */
const MIN_DATE_ROW_SCORE = 10;

/** A row can lack fillers: it is full, or they are lost or misread as letters. */
export function isMrzRow(text: string): boolean {
  const hasFillers = /[<‹].*[<‹]|«|^\w<\w{12}/.test(text);
  const hasDatesAndSex = /\d{5} ?[MF] ?\d{5}/.test(text);
  const isLongCode = /^[\w<]{26,}$/.test(text.replace(' ', '')) && /[\d<]|(\w)\1\1/.test(text);
  return hasFillers || hasDatesAndSex || isLongCode;
}

/**
 * `«` stands for two fillers, unless the row has another separator between its names. A space can
 * stand for a filler only between two letters.
 */
function normalizeRow(text: string): string {
  const hasNameSeparator = /[A-Z][<«]{2}[A-Z]{2}/.test(text);
  return text
    .toUpperCase()
    .replaceAll('«', hasNameSeparator ? '<' : '<<')
    .replaceAll('‹', '<')
    .replace(/^[^\w<]+|(?<![A-Z]) | (?![A-Z])/g, '');
}

/** Removes spaces, and the punctuation that a speck is read as. */
function removeNoise(text: string): string {
  return text.replace(/[ .,:;'"()-]/g, '');
}

/** Counts the digits where the dates belong. An M or an F between them counts as three more. */
function scoreDateRow({ before, sex, after }: DateRow): number {
  if (!/\D/.test(sex)) return 0;
  const dateText = before.slice(-DATE_LENGTH) + after.slice(0, DATE_LENGTH);
  return countDigits(dateText.replaceAll('O', '0')) + (/[MF]/.test(sex) ? 3 : 0);
}

/** Finds the one pattern that every format has: birth date, sex and expiry date. */
function findDateRow(rows: string[]): DateRow | undefined {
  const candidates = rows.map(removeNoise).flatMap((row, rowIndex) =>
    SEX_INDEXES.map((sexIndex) => ({
      rowIndex,
      before: row.slice(0, sexIndex),
      sex: row.charAt(sexIndex),
      after: row.slice(sexIndex + 1),
    })),
  );
  return maxBy(
    candidates.filter((row) => scoreDateRow(row) >= MIN_DATE_ROW_SCORE),
    scoreDateRow,
  );
}

/** Splits the first row after its issuing state, which a lost or added character can shift. */
function splitFirstRow(
  row: string,
  nationality: string,
): { issuingState: string; remainder: string } {
  const text = removeNoise(row.slice(0, 7)) + row.slice(7);
  const getState = (index: number): string =>
    convertToLetters(text.slice(index, index + STATE_LENGTH));
  const stateIndex =
    getState(STATE_INDEX) in states
      ? STATE_INDEX
      : ([2, 3, 1, 4].find((index) => getState(index) === nationality) ?? STATE_INDEX);
  return { issuingState: getState(stateIndex), remainder: text.slice(stateIndex + STATE_LENGTH) };
}

/** A zone with no other text around it is not straightened, so its rows can come in reverse. */
function getAdjacentRows(
  rows: string[],
  dateRowIndex: number,
  hasThreeRows: boolean,
): [firstRow: string, lastRow: string] {
  const rowAbove = rows[dateRowIndex - 1] ?? '';
  const rowBelow = rows[dateRowIndex + 1] ?? '';
  const isReversed = hasThreeRows
    ? countDigits(rowBelow) > countDigits(rowAbove) + 2
    : rowAbove === '' && /^[ACIP]/.test(rowBelow);
  return isReversed ? [rowBelow, rowAbove] : [rowAbove, rowBelow];
}

/** Finds the zone among the rows of a side, whatever the length of its rows. */
export function locateMrz(sideRows: string[]): MrzParts | undefined {
  const rows = sideRows
    .filter(isMrzRow)
    .map(normalizeRow)
    .filter((row) => /\w.*\w/.test(row));
  const dateRow = findDateRow(rows);
  if (!dateRow || !rows.some((row) => row.includes('<'))) return undefined;

  const { rowIndex, before, sex, after } = dateRow;
  const hasThreeRows = before.length <= MAX_THREE_ROW_SEX_INDEX;
  const beforeBirth = before.slice(0, -DATE_LENGTH);
  const afterExpiry = after.slice(DATE_LENGTH);
  const nationality = hasThreeRows
    ? afterExpiry.slice(0, STATE_LENGTH)
    : beforeBirth.slice(-STATE_LENGTH);
  const [firstRow, lastRow] = getAdjacentRows(rows, rowIndex, hasThreeRows);
  const { issuingState, remainder } = splitFirstRow(firstRow, convertToLetters(nationality));
  return {
    documentCode: convertToLetters(firstRow.charAt(0)),
    rowCount: hasThreeRows ? 3 : 2,
    issuingState,
    numberText: hasThreeRows
      ? removeNoise(remainder)
      : beforeBirth.slice(0, Math.max(10, beforeBirth.length - STATE_LENGTH)) + afterExpiry,
    birthText: convertToDigits(before.slice(-DATE_LENGTH)),
    expiryText: convertToDigits(after.slice(0, DATE_LENGTH)),
    sex,
    nameText: hasThreeRows ? lastRow : remainder,
  };
}
