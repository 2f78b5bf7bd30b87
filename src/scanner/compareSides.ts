import { compact, intersection } from 'es-toolkit/array';
import { encodeFirstName, encodeLastName } from '@/shared/rules/taxCode';
import { listBirthDateReadings } from './fields/resolveBirthDate';
import { listMrzNames } from './mrz/mrzNames';
import type { Side } from './readSide';

type Comparison = 'equal' | 'different' | 'unknown';

/** Names are compared by their three tax-code letters, which every source can give. */
function listIdentifiers(
  side: Side,
): Record<'lastName' | 'firstName' | 'birthDate' | 'number', string[]> {
  const { printed, mrz } = side;
  const names = [printed, ...listMrzNames(mrz?.nameText ?? '')];
  const taxCode = side.taxCode?.decoded ? side.taxCode.value : '';
  return {
    lastName: compact([
      ...names.map(({ lastName }) => lastName && encodeLastName(lastName)),
      taxCode.slice(0, 3),
    ]),
    firstName: compact([
      ...names.map(({ firstName }) => firstName && encodeFirstName(firstName)),
      taxCode.slice(3, 6),
    ]),
    birthDate: compact(listBirthDateReadings([side]).map(({ value }) => value)),
    number: compact([printed.documentNumber, mrz?.documentNumber.value]),
  };
}

function compareValues(values: string[], otherValues: string[]): Comparison {
  if (values.length === 0 || otherValues.length === 0) return 'unknown';
  return intersection(values, otherValues).length > 0 ? 'equal' : 'different';
}

/**
 * One difference is a recognition error, and two are another person. The exception is both names
 * while the rest agrees, because one blurred MRZ row garbles them together.
 */
export function areDifferentPeople(side: Side, otherSide: Side): boolean {
  const first = listIdentifiers(side);
  const second = listIdentifiers(otherSide);
  const names = [
    compareValues(first.lastName, second.lastName),
    compareValues(first.firstName, second.firstName),
  ];
  const codes = [
    compareValues(first.birthDate, second.birthDate),
    compareValues(first.number, second.number),
  ];
  const differenceCount = [...names, ...codes].filter((result) => result === 'different').length;
  return differenceCount >= 2 && (codes.includes('different') || !codes.includes('equal'));
}

export function isSameSide(side: Side, otherSide: Side): boolean {
  return (
    Boolean(side.mrz && otherSide.mrz) ||
    (side.layout !== undefined && side.layout === otherSide.layout)
  );
}
