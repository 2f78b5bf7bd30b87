import { computeCheckCharacter, encodeFirstName, encodeLastName } from '@/shared/rules/taxCode';
import { confidenceLevels } from '../confidence';
import type { FullName } from '../mrz/mrzNames';
import type { Side } from '../readSide';
import type { ScannedField, ScannedFields } from '../scannedDocument';
import type { PrintedTaxCode } from '../text/printedCodes';
import { removeCentury } from '../text/printedDates';

export function findValidTaxCode(sides: Side[]): PrintedTaxCode | undefined {
  return sides.find(({ taxCode }) => taxCode?.decoded)?.taxCode;
}

export function matchesTaxCode(
  taxCode: string | undefined,
  field: keyof FullName,
  name: string,
): boolean {
  return field === 'lastName'
    ? taxCode?.slice(0, 3) === encodeLastName(name)
    : taxCode?.slice(3, 6) === encodeFirstName(name);
}

/** The names give the first six letters, so they can correct a code that fails its check. */
function repairTaxCode(value: string, lastName = '', firstName = ''): ScannedField {
  const repairedValue = encodeLastName(lastName) + encodeFirstName(firstName) + value.slice(6);
  const isRepaired =
    lastName && firstName && repairedValue.endsWith(computeCheckCharacter(repairedValue));
  return { value: isRepaired ? repairedValue : value, confidence: confidenceLevels.disputed };
}

export function resolveTaxCode(
  sides: Side[],
  { lastName, firstName }: ScannedFields,
): ScannedField | undefined {
  const taxCode = findValidTaxCode(sides) ?? sides.find((side) => side.taxCode)?.taxCode;
  if (!taxCode) return undefined;
  const { value, decoded } = taxCode;
  if (!decoded) return repairTaxCode(value, lastName?.value, firstName?.value);

  const birthDates = sides
    .flatMap(({ printed, mrz }) => [printed.birthDate, mrz?.birthDate])
    .filter((date) => date !== undefined)
    .map(removeCentury);
  // An entry is undefined where there is nothing to compare with.
  const agreements = [
    lastName && matchesTaxCode(value, 'lastName', lastName.value),
    firstName && matchesTaxCode(value, 'firstName', firstName.value),
    birthDates.length > 0
      ? decoded.birthDates.some((date) => birthDates.includes(removeCentury(date)))
      : undefined,
  ];
  if (agreements.includes(false)) return { value, confidence: confidenceLevels.disputed };
  return {
    value,
    confidence: agreements.every(Boolean) ? confidenceLevels.confirmed : confidenceLevels.checked,
  };
}
