import { compact } from 'es-toolkit/array';
import { listPlausibleBirthDates } from '@/shared/time/birthDates';
import { computeAge } from '@/shared/time/calendarDate';
import { confidenceLevels, limitConfidence, type Reading, resolveReadings } from '../confidence';
import type { Side } from '../readSide';
import type { ScannedDocument, ScannedField } from '../scannedDocument';
import { removeCentury, splitShortDate } from '../text/printedDates';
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

/** Rules out a birth after the document's own dates, and a driver who is a child. */
function canHoldDocument(
  birthDate: string,
  { type, fields }: ScannedDocument,
  currentDate: string,
): boolean {
  const minAgeYears = type === 'licence' ? MIN_DRIVER_AGE_YEARS : 0;
  return compact([fields.issueDate?.value, fields.expiryDate?.value, currentDate]).every(
    (date) => birthDate < date && computeAge(birthDate, date) >= minAgeYears,
  );
}

/** `document` holds the fields of `resolveDocumentFields`. */
export function resolveBirthDate(
  sides: Side[],
  document: ScannedDocument,
  currentDate: string,
): ScannedField | undefined {
  const shortDate = resolveReadings(listBirthDateReadings(sides));
  if (!shortDate) return undefined;
  const plausibleDates = listPlausibleBirthDates(splitShortDate(shortDate.value), currentDate);

  // No other printed date tells the century: a card can expire on its holder's hundredth birthday.
  const printedDate = sides
    .map(({ printed }) => printed.birthDate ?? '')
    .find((date) => date.includes('-') && removeCentury(date) === shortDate.value);
  if (printedDate) {
    const isPlausible = plausibleDates.includes(printedDate);
    return {
      value: printedDate,
      confidence: isPlausible ? shortDate.confidence : confidenceLevels.disputed,
    };
  }

  const [value, alternativeValue] = plausibleDates;
  if (!value) return undefined;
  if (!alternativeValue) return { ...shortDate, value };
  return canHoldDocument(alternativeValue, document, currentDate)
    ? { value, alternativeValue, confidence: confidenceLevels.disputed }
    : limitConfidence({ ...shortDate, value }, confidenceLevels.unverified);
}
