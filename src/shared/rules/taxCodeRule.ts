import type { PersonRole, ServiceContent } from '../model/serviceContent';
import type { IssueDetail } from './issue';
import { decodeTaxCode, encodeFirstName, encodeLastName } from './taxCode';

/** Compares a person's tax code with those of their other details that are present. */
export function checkTaxCodeConsistency(
  content: ServiceContent,
  role: PersonRole,
  currentDate: string,
): IssueDetail | null {
  const { taxCode, firstName, lastName, birthDate } = content[role];
  if (taxCode === '') return null;
  // The same card, scanned on both steps, passes every other check.
  if (role === 'deceased' && taxCode === content.principal.taxCode) {
    return { code: 'tax_code_same_as_principal' };
  }

  const decoded = decodeTaxCode(taxCode, currentDate);
  if (!decoded) return { code: 'tax_code_check_failed' };

  const isLastNameDifferent = lastName !== '' && encodeLastName(lastName) !== taxCode.slice(0, 3);
  const isFirstNameDifferent =
    firstName !== '' && encodeFirstName(firstName) !== taxCode.slice(3, 6);
  if (isLastNameDifferent || isFirstNameDifferent) return { code: 'tax_code_name_mismatch' };

  const sex = role === 'deceased' ? content.deceased.sex : null;
  if (sex !== null && sex !== 'X' && sex !== decoded.sex) return { code: 'tax_code_sex_mismatch' };

  if (birthDate !== null && !decoded.birthDates.includes(birthDate)) {
    return { code: 'tax_code_birth_date_mismatch' };
  }
  return null;
}
