import { findBirthPlaceName, isCountryCode } from '@/lib/birthPlaces';
import { decodeTaxCode } from '@/shared/rules/taxCode';
import { foldText } from '@/shared/text/searchText';
import { confidenceLevels, limitConfidence } from './confidence';
import type { ScannedFields } from './scannedDocument';

/**
 * Compares the printed birth place with the tax code's. The place table is asynchronous,
 * so this follows `parseIdDocument`.
 */
export async function verifyBirthPlace(
  fields: ScannedFields,
  currentDate: string,
): Promise<ScannedFields> {
  const decoded = decodeTaxCode(fields.taxCode?.value ?? '', currentDate);
  const placeName = decoded && (await findBirthPlaceName(decoded.birthPlaceCode));
  if (!placeName || !fields.birthPlace) return fields;

  if (foldText(placeName) === foldText(fields.birthPlace.value)) {
    return {
      ...fields,
      birthPlace: { value: placeName.toUpperCase(), confidence: confidenceLevels.confirmed },
    };
  }
  // For a birth abroad, the code names the country and the document can name the town.
  if (isCountryCode(decoded.birthPlaceCode)) return fields;
  return { ...fields, birthPlace: limitConfidence(fields.birthPlace, confidenceLevels.disputed) };
}
