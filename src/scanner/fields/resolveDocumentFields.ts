import { addCalendarDays, createCalendarDate } from '@/shared/time/calendarDate';
import { type Reading, resolveReadings } from '../confidence';
import { findValidNumber, type Mrz } from '../mrz/readMrz';
import type { Side } from '../readSide';
import type { ScannedField, ScannedFields } from '../scannedDocument';
import { findDates, removeCentury, splitShortDate } from '../text/printedDates';
import { resolvePlace } from './resolvePlace';

/** Machine-readable documents date from 1980, so a year from 80 on can be in either century. */
const FIRST_AMBIGUOUS_YEAR = 80;
const PASSPORT_VALIDITY_YEARS = 10;

/** A foreign number has no known shape or position, so it is looked for in all of the print. */
function isPrinted(sides: Side[], documentNumber: string): boolean {
  const pattern = new RegExp(
    `\\b${Array.from(documentNumber.replaceAll(' ', '')).join('[ .-]?')}\\b`,
  );
  return sides.some(({ texts }) => texts.some((text) => pattern.test(text)));
}

function resolveNumber(sides: Side[], mrz: Mrz | undefined): ScannedField | undefined {
  const printedNumber = sides.find(({ printed }) => printed.documentNumber)?.printed.documentNumber;
  const mrzNumber = mrz?.documentNumber.value;
  if (mrzNumber) {
    return resolveReadings([
      { value: isPrinted(sides, mrzNumber) ? mrzNumber : printedNumber },
      mrz.documentNumber,
    ]);
  }
  const isChecked = Boolean(
    printedNumber &&
    mrz?.numberCheckDigit &&
    findValidNumber([printedNumber + mrz.numberCheckDigit]),
  );
  return resolveReadings([{ value: printedNumber, isChecked }]);
}

function readMrzExpiryDate({ type, expiryDate }: Mrz): Reading {
  if (!expiryDate) return { value: undefined };
  const { twoDigitYear, month, day } = splitShortDate(expiryDate);
  const isCenturyKnown = twoDigitYear < FIRST_AMBIGUOUS_YEAR;
  // An old person's card can be valid for life. A passport cannot.
  const century = isCenturyKnown || type !== 'passport' ? 2000 : 1900;
  return {
    value: createCalendarDate(century + twoDigitYear, month, day) ?? undefined,
    isChecked: isCenturyKnown,
  };
}

function resolveExpiryDate(sides: Side[], mrz: Mrz | undefined): ScannedField | undefined {
  return resolveReadings([
    ...sides.map(({ printed, texts }) => ({
      value:
        printed.expiryDate ??
        findDates(texts).find((date) => removeCentury(date) === mrz?.expiryDate),
    })),
    ...(mrz ? [readMrzExpiryDate(mrz)] : []),
  ]);
}

/** An adult's passport expires on the tenth anniversary of its issue, or on the day before. */
function isFullValidityPeriod(issueDate: string, expiryDate: string): boolean {
  const anniversary = `${Number(issueDate.slice(0, 4)) + PASSPORT_VALIDITY_YEARS}${issueDate.slice(4)}`;
  return [expiryDate, addCalendarDays(expiryDate, 1)].includes(anniversary);
}

function resolveIssueDate(
  sides: Side[],
  expiryDate: string | undefined,
  currentDate: string,
): ScannedField | undefined {
  return resolveReadings(
    sides.flatMap(({ type, printed: { issueDate } }) => {
      if (!issueDate || issueDate > currentDate) return [];
      const isChecked =
        type === 'passport' &&
        expiryDate !== undefined &&
        isFullValidityPeriod(issueDate, expiryDate);
      return [{ value: issueDate, isChecked }];
    }),
  );
}

export function resolveDocumentFields(sides: Side[], currentDate: string): ScannedFields {
  const mrz = sides.find((side) => side.mrz)?.mrz;
  const expiryDate = resolveExpiryDate(sides, mrz);
  return {
    documentNumber: resolveNumber(sides, mrz),
    issuer: resolvePlace(sides, 'issuer'),
    issueDate: resolveIssueDate(sides, expiryDate?.value, currentDate),
    expiryDate,
  };
}
