import { addCalendarDays, createCalendarDate } from '@/shared/time/calendarDate';
import { type Reading, resolveReadings } from '../confidence';
import { findValidNumber } from '../mrz/readMrz';
import type { Side } from '../readSide';
import type { ScannedField, ScannedFields } from '../scannedDocument';
import { findDates, removeCentury } from '../text/printedDates';
import { resolvePlace } from './resolvePlace';

/** Machine-readable documents date from 1980, so a year from 80 on can be in either century. */
const FIRST_AMBIGUOUS_YEAR = 80;
const MAX_VALIDITY_YEARS = 60;
const PASSPORT_VALIDITY_YEARS = 10;

/** A foreign number has no known shape or position, so it is looked for in all of the print. */
function isPrinted(sides: Side[], documentNumber: string): boolean {
  const pattern = new RegExp(
    `\\b${Array.from(documentNumber.replaceAll(' ', '')).join('[ .-]?')}\\b`,
  );
  return sides.some(({ texts }) => texts.some((text) => pattern.test(text)));
}

function resolveNumber(sides: Side[]): ScannedField | undefined {
  const mrz = sides.find((side) => side.mrz)?.mrz;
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

function expandExpiryDate(shortDate: string, currentDate: string): Reading {
  const twoDigitYear = Number(shortDate.slice(0, 2));
  const isTooDistant = 2000 + twoDigitYear > Number(currentDate.slice(0, 4)) + MAX_VALIDITY_YEARS;
  const year = (isTooDistant ? 1900 : 2000) + twoDigitYear;
  return {
    value:
      createCalendarDate(year, Number(shortDate.slice(2, 4)), Number(shortDate.slice(4))) ??
      undefined,
    isChecked: twoDigitYear < FIRST_AMBIGUOUS_YEAR,
  };
}

function resolveExpiryDate(sides: Side[], currentDate: string): ScannedField | undefined {
  const shortDate = sides.find(({ mrz }) => mrz)?.mrz?.expiryDate;
  return resolveReadings([
    ...sides.map(({ printed, texts }) => ({
      value:
        printed.expiryDate ?? findDates(texts).find((date) => removeCentury(date) === shortDate),
    })),
    ...(shortDate ? [expandExpiryDate(shortDate, currentDate)] : []),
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
  const expiryDate = resolveExpiryDate(sides, currentDate);
  return {
    documentNumber: resolveNumber(sides),
    issuer: resolvePlace(sides, 'issuer'),
    issueDate: resolveIssueDate(sides, expiryDate?.value, currentDate),
    expiryDate,
  };
}
