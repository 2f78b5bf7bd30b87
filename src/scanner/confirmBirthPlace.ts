import { findBirthPlaceName } from '@/lib/birthPlaces';
import { decodeTaxCode } from '@/shared/rules/taxCode';
import { foldText } from '@/shared/text/searchText';
import { confidenceLevels } from './confidence';
import type { ScannedFields } from './scannedDocument';

/**
 * Confirms a printed birth place that the tax code also names. The place table is asynchronous,
 * so this follows `parseIdDocument`.
 */
export async function confirmBirthPlace(
  fields: ScannedFields,
  currentDate: string,
): Promise<ScannedFields> {
  const decoded = decodeTaxCode(fields.taxCode?.value ?? '', currentDate);
  const placeName = decoded && (await findBirthPlaceName(decoded.birthPlaceCode));
  if (!placeName || foldText(placeName) !== foldText(fields.birthPlace?.value ?? '')) return fields;
  return {
    ...fields,
    birthPlace: { value: placeName.toUpperCase(), confidence: confidenceLevels.confirmed },
  };
}
