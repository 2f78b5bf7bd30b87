import { resolveReadings } from '../confidence';
import type { Side } from '../readSide';
import type { ScannedField } from '../scannedDocument';
import { PROVINCIAL_CAPITALS } from './provincialCapitals';

/** A misread place neither spells a provincial capital nor recurs in another field. */
export function resolvePlace(
  sides: Side[],
  field: 'birthPlace' | 'issuer',
): ScannedField | undefined {
  const places = sides.flatMap(({ printed }) => [
    printed.birthPlace,
    printed.issuer,
    printed.address?.split(', ').at(-1),
  ]);
  return resolveReadings(
    sides.map(({ printed: { [field]: value = '' } }) => ({
      value,
      isChecked:
        PROVINCIAL_CAPITALS.has(value) || places.filter((place) => place === value).length > 1,
    })),
  );
}
