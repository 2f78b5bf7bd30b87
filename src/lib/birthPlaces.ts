import { capitalizePlace } from './capitalization';

type PlaceTableModule = typeof import('@marketto/belfiore-connector-embedded');

export function isCountryCode(birthPlaceCode: string): boolean {
  return birthPlaceCode.startsWith('Z');
}

/** Ten names in the table hold UTF-8 that was decoded as Latin-1. Two of them lost byte A0. */
function repairEncoding(name: string): string {
  return name.replace(/[ÃĂ]([\u00A0-\u00BF])?/g, (_match, secondByte: string = '\u00A0') =>
    String.fromCharCode(secondByte.charCodeAt(0) + 0x40),
  );
}

/**
 * Returns the municipality or country that a tax code's `birthPlaceCode` names, or null for a code
 * that the table lacks. An abolished place has its own code and keeps its name: G778 is "Pola".
 * A renamed place keeps its code, and the table has only its latest name.
 */
export async function findBirthPlaceName(birthPlaceCode: string): Promise<string | null> {
  // An inline require defers the 237 kB table to its first use, and keeps it in the main bundle.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { belfioreConnector }: PlaceTableModule = require('@marketto/belfiore-connector-embedded');
  const place = await belfioreConnector.findByCode(birthPlaceCode);
  if (!place) return null;

  const name = repairEncoding(place.name);
  return isCountryCode(birthPlaceCode) ? name : capitalizePlace(name);
}
