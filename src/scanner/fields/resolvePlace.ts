import { resolveReadings } from '../confidence';
import type { Side } from '../readSide';
import type { ScannedField } from '../scannedDocument';
import { PROVINCIAL_CAPITALS } from './provincialCapitals';

/** The province after the name shows that it is whole: MASSA can be what remains of MASSA LUBRENSE. */
function isProvincialCapital(place: string, texts: string[]): boolean {
  return PROVINCIAL_CAPITALS.has(place) && texts.some((text) => text.includes(`${place} (`));
}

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
    sides.map(({ printed: { [field]: value = '' }, texts }) => ({
      value,
      isChecked:
        isProvincialCapital(value, texts) || places.filter((place) => place === value).length > 1,
    })),
  );
}
