import { pick, pickBy } from 'es-toolkit/object';
import { findBirthPlaceName, isCountryCode } from '@/lib/birthPlaces';
import type { FieldPath } from '@/shared/model/fields';
import type { PersonRole } from '@/shared/model/serviceContent';
import type { DraftFields } from '@/shared/model/serviceDraft';
import { type DecodedTaxCode, decodeTaxCode, normalizeTaxCode } from '@/shared/rules/taxCode';
import { computeAge, formatNumericDate } from '@/shared/time/calendarDate';
import { createEmptyDraft } from '../draft/createDraft';

export const ADULT_AGE_YEARS = 18;
const emptyFields = createEmptyDraft().fields;

export interface TaxCodeDetails extends Pick<DecodedTaxCode, 'sex' | 'birthDates'> {
  /** Null for a place code that the table lacks. */
  birthPlace: string | null;
  /** When true, `birthPlace` is a country. */
  isBornAbroad: boolean;
}

/** Returns null for an invalid code. A principal is an adult, which rules out the later century. */
export async function readTaxCodeDetails(
  taxCode: string,
  person: PersonRole,
  currentDate: string,
): Promise<TaxCodeDetails | null> {
  const decoded = decodeTaxCode(taxCode, currentDate);
  if (!decoded) return null;
  return {
    sex: decoded.sex,
    birthDates: decoded.birthDates.filter(
      (date) => person === 'deceased' || computeAge(date, currentDate) >= ADULT_AGE_YEARS,
    ),
    birthPlace: await findBirthPlaceName(decoded.birthPlaceCode),
    isBornAbroad: isCountryCode(decoded.birthPlaceCode),
  };
}

/** Returns the details whose fields are empty. A birth date in either century fills nothing. */
export function getAutofillValues(
  fields: DraftFields,
  person: PersonRole,
  { sex, birthDates, birthPlace }: TaxCodeDetails,
): Partial<DraftFields> {
  const [birthDate, otherBirthDate] = birthDates;
  const values: Partial<DraftFields> = {};
  if (person === 'deceased') values['deceased.sex'] = sex;
  if (birthDate && !otherBirthDate) values[`${person}.birthDate`] = formatNumericDate(birthDate);
  if (birthPlace) values[`${person}.birthPlace`] = birthPlace;
  return pickBy(values, (_value, path) => fields[path] === emptyFields[path]);
}

function getEffectiveTaxCode(fields: DraftFields, person: PersonRole): string {
  return fields[`${person}.hasNoTaxCode`] ? '' : normalizeTaxCode(fields[`${person}.taxCode`]);
}

/**
 * Returns empty values for the `autofilledFields` of each person whose tax code `changes` alters,
 * so that no value of the previous code remains.
 */
export function getAutofillResetValues(
  fields: DraftFields,
  changes: Partial<DraftFields>,
  autofilledFields: FieldPath[],
): Partial<DraftFields> {
  const nextFields = { ...fields, ...changes };
  const staleFields = autofilledFields.filter((path) => {
    const person = path.startsWith('principal.') ? 'principal' : 'deceased';
    return getEffectiveTaxCode(fields, person) !== getEffectiveTaxCode(nextFields, person);
  });
  return pick(emptyFields, staleFields);
}
