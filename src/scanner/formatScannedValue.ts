import { capitalizeName, capitalizePlace } from '@/lib/capitalization';
import { formatNumericDate } from '@/shared/time/calendarDate';
import type { ScannedDocument, ScannedFieldName } from './scannedDocument';

/** A licence's issuer, such as MIT-UCO or MC-TS. */
const ACRONYM_PATTERN = /^M[A-Z]{1,3}-/;
/** Electronic or paper. Both print the municipality's name alone. */
const ITALIAN_CARD_NUMBER_PATTERN = /^(?:C[A-Z]\d{5}[A-Z]{2}|A[A-Z]\d{7})$/;
const AUTHORITY_PATTERN = /\b(?:COMUNE|CONSOLATO|AMBASCIATA|MINISTE?RO)\b/;

function formatIssuer(issuer: string, { type, fields }: ScannedDocument): string {
  if (ACRONYM_PATTERN.test(issuer)) return issuer;
  const isMunicipality =
    type === 'id_card' &&
    ITALIAN_CARD_NUMBER_PATTERN.test(fields.documentNumber?.value ?? '') &&
    !AUTHORITY_PATTERN.test(issuer);
  return `${isMunicipality ? 'Comune di ' : ''}${capitalizePlace(issuer)}`;
}

/** Writes a scanned value as a user would type it. */
export function formatScannedValue(
  name: ScannedFieldName,
  value: string,
  scan: ScannedDocument,
): string {
  switch (name) {
    case 'lastName':
    case 'firstName':
      return capitalizeName(value);
    case 'birthPlace':
    case 'address':
      return value.split(', ').map(capitalizePlace).join(', ');
    case 'issuer':
      return formatIssuer(value, scan);
    case 'birthDate':
    case 'issueDate':
    case 'expiryDate':
      return formatNumericDate(value);
    default:
      return value;
  }
}
