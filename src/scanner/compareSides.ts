import { compact, intersection, zip } from 'es-toolkit/array';
import { encodeFirstName, encodeLastName } from '@/shared/rules/taxCode';
import { listBirthDateReadings } from './fields/resolveBirthDate';
import { listMrzNames } from './mrz/mrzNames';
import type { Side } from './readSide';
import { splitShortDate } from './text/printedDates';

/** What the sources of one side give for each identifier, in a fixed order. */
type Identifiers = (string | number)[][];

/** Names are compared by their three tax-code letters, which every source can give. */
function listNameCodes({ printed, mrz, taxCode }: Side): Identifiers {
  const names = [printed, ...listMrzNames(mrz?.nameText ?? '')];
  const code = taxCode?.decoded ? taxCode.value : '';
  return [
    compact([
      ...names.map(({ lastName }) => lastName && encodeLastName(lastName)),
      code.slice(0, 3),
    ]),
    compact([
      ...names.map(({ firstName }) => firstName && encodeFirstName(firstName)),
      code.slice(3, 6),
    ]),
  ];
}

function listDateAndNumber(side: Side): Identifiers {
  const dates = compact(listBirthDateReadings([side]).map(({ value }) => value)).map(
    splitShortDate,
  );
  return [
    dates.map(({ twoDigitYear }) => twoDigitYear),
    dates.map(({ month }) => month),
    dates.map(({ day }) => day),
    compact([side.printed.documentNumber, side.mrz?.documentNumber.value]),
  ];
}

/** Returns null when no identifier is known on both sides. */
function countDifferences(identifiers: Identifiers, otherIdentifiers: Identifiers): number | null {
  const knownPairs = zip(identifiers, otherIdentifiers).filter((pair) =>
    pair.every((values) => values.length > 0),
  );
  if (knownPairs.length === 0) return null;
  return knownPairs.filter((pair) => intersection(...pair).length === 0).length;
}

/** One difference is a recognition error, and two are another person. */
export function areDifferentPeople(side: Side, otherSide: Side): boolean {
  const codeDifferenceCount = countDifferences(
    listDateAndNumber(side),
    listDateAndNumber(otherSide),
  );
  // Names do not outweigh an equal date or number: one blurred MRZ row corrupts both at once.
  if (codeDifferenceCount === 0) return false;
  const nameDifferenceCount = countDifferences(listNameCodes(side), listNameCodes(otherSide));
  return (codeDifferenceCount ?? 0) + (nameDifferenceCount ?? 0) >= 2;
}

export function isSameSide(side: Side, otherSide: Side): boolean {
  return (
    Boolean(side.mrz && otherSide.mrz) ||
    (side.layout !== undefined && side.layout === otherSide.layout)
  );
}
