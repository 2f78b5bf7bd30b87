import { listPlausibleBirthDates } from '@/shared/time/birthDates';
import { computeAge } from '@/shared/time/calendarDate';
import { confidenceLevels, type Reading, resolveReadings } from '../confidence';
import type { Side } from '../readSide';
import type { ScannedField } from '../scannedDocument';
import { findDates, removeCentury } from '../text/printedDates';
import { findValidTaxCode } from './resolveTaxCode';

const MIN_DRIVER_AGE_YEARS = 14;

/** Each value is `YYMMDD`. */
export function listBirthDateReadings(sides: Side[]): Reading[] {
  const readings = [
    ...sides.map(({ printed }) => ({ value: printed.birthDate })),
    { value: findValidTaxCode(sides)?.decoded?.birthDates[0], isChecked: true },
    ...sides.map(({ mrz }) => ({ value: mrz?.birthDate, isChecked: true })),
  ];
  return readings.map((reading) => ({
    ...reading,
    value: reading.value && removeCentury(reading.value),
  }));
}

/** Lists, oldest first, the dates that `shortDate` can stand for on this document. */
function listPossibleDates(shortDate: string, sides: Side[], currentDate: string): string[] {
  const dates = listPlausibleBirthDates(
    {
      twoDigitYear: Number(shortDate.slice(0, 2)),
      month: Number(shortDate.slice(2, 4)),
      day: Number(shortDate.slice(4)),
    },
    currentDate,
  );
  const printedDates = findDates(sides.flatMap(({ texts }) => texts));
  const printedDate = dates.find((date) => printedDates.includes(date));
  if (printedDate) return [printedDate];

  const licence = sides.find(({ type, printed }) => type === 'licence' && printed.birthDate);
  if (!licence) return dates;
  const issueDate = licence.printed.issueDate ?? currentDate;
  return dates.filter((date) => computeAge(date, issueDate) >= MIN_DRIVER_AGE_YEARS);
}

export function resolveBirthDate(sides: Side[], currentDate: string): ScannedField | undefined {
  const shortDate = resolveReadings(listBirthDateReadings(sides));
  if (!shortDate) return undefined;

  const [value, alternativeValue] = listPossibleDates(shortDate.value, sides, currentDate);
  if (!value) return undefined;
  return alternativeValue
    ? { value, alternativeValue, confidence: confidenceLevels.disputed }
    : { value, confidence: shortDate.confidence };
}
