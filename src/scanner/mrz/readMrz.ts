import { type FieldRecords, parse } from 'mrz';
import type { IdDocumentType } from '@/shared/model/options';
import type { Reading } from '../confidence';
import { fitShape } from '../text/lookAlikes';
import { ID_CARD_NUMBER_SHAPE, PASSPORT_NUMBER_SHAPE } from '../text/printedCodes';
import { locateMrz, type MrzParts } from './locateMrz';

/** A machine-readable zone. A number or a date that fails its check digit is left out. */
export interface Mrz {
  /** Undefined when the row that tells is unread. */
  type: IdDocumentType | undefined;
  documentNumber: Reading;
  /** It can verify the printed number when the number before it is illegible. */
  numberCheckDigit: string | undefined;
  /** `YYMMDD`. */
  birthDate: string | undefined;
  expiryDate: string | undefined;
  sex: Reading;
  nameText: string;
}

const SEX_BY_CHARACTER: Record<string, string> = { M: 'M', F: 'F', X: 'X', '<': 'X' };

function fitLength(text: string, length: number): string {
  return text
    .replace(/[^A-Z\d<]/g, 'X')
    .padEnd(length, '<')
    .slice(0, length);
}

/** `mrz` takes rows of exact length only. The fields are the same in each format, so TD1 serves. */
function parseParts({
  numberText = '',
  birthText = '',
  expiryText = '',
}: Partial<MrzParts>): FieldRecords {
  const rows = [`I<UTO${numberText}`, `${fitLength(birthText, 7)}<${expiryText}`, ''];
  return parse(
    rows.map((row) => fitLength(row, 30)),
    { autocorrect: true },
  ).fields;
}

/** Each text is a number and its check digit. Returns the number of the first that is valid. */
export function findValidNumber(numberTexts: string[]): string | undefined {
  const validFields = numberTexts
    .map((numberText) => parseParts({ numberText }))
    .find(({ documentNumberCheckDigit }) => documentNumberCheckDigit);
  return validFields?.documentNumber ?? undefined;
}

/**
 * A check digit misses some confusions, such as G for 6, K for a filler, or two Os for zeros. So a
 * number counts as checked only when it also fits a known shape without repair.
 */
function readNumber(parts: MrzParts): Reading {
  const { issuingState, numberText, rowCount } = parts;
  const isItalianCard = rowCount === 3 && numberText.startsWith('C');
  if (issuingState === 'ITA' && (isItalianCard || rowCount === 2)) {
    const shape = `${isItalianCard ? ID_CARD_NUMBER_SHAPE : PASSPORT_NUMBER_SHAPE}9`;
    const value = findValidNumber(fitShape(numberText.slice(0, shape.length), shape).slice(0, 1));
    if (value) return { value, isChecked: numberText.startsWith(value) };
  }
  // An O after a digit is more likely a zero, even where the check digit accepts both.
  const variants = [
    numberText.replace(/(?<=\d.*)O/g, '0'),
    numberText,
    numberText.replaceAll('O', '0'),
  ];
  return { value: findValidNumber(variants) };
}

function getType({ documentCode, rowCount }: MrzParts): IdDocumentType | undefined {
  if (rowCount === 3 || /[ACI]/.test(documentCode)) return 'id_card';
  return documentCode === 'P' ? 'passport' : undefined;
}

export function readMrz(rows: string[]): Mrz | undefined {
  const parts = locateMrz(rows);
  if (!parts) return undefined;

  const fields = parseParts(parts);
  const birthDate = fields.birthDateCheckDigit ? fields.birthDate : undefined;
  const expiryDate = fields.expirationDateCheckDigit ? fields.expirationDate : undefined;
  return {
    type: getType(parts),
    documentNumber: readNumber(parts),
    numberCheckDigit: /^.{9,11}?(\d)[A-Z]?(?:<|$)/.exec(parts.numberText)?.[1],
    birthDate: birthDate?.match(/\d{6}/)?.[0],
    expiryDate: expiryDate?.match(/\d{6}/)?.[0],
    // No check digit covers the sex, but a valid date beside it proves its position.
    sex: {
      value: SEX_BY_CHARACTER[parts.sex],
      isChecked: /[MF]/.test(parts.sex) && Boolean(birthDate ?? expiryDate),
    },
    nameText: parts.nameText,
  };
}
