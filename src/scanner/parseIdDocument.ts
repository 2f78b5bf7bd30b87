import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { mapValues, pickBy } from 'es-toolkit/object';
import { areDifferentPeople, isSameSide } from './compareSides';
import { confidenceLevels, limitConfidence, resolveReadings } from './confidence';
import { resolveBirthDate } from './fields/resolveBirthDate';
import { resolveDocumentFields } from './fields/resolveDocumentFields';
import { resolveNames } from './fields/resolveNames';
import { resolvePlace } from './fields/resolvePlace';
import { findValidTaxCode, resolveTaxCode } from './fields/resolveTaxCode';
import { readSide, type Side } from './readSide';
import type { ScanInput, ScannedDocument } from './scannedDocument';

function combineSides(sides: Side[], currentDate: string): ScannedDocument {
  const types = sides.flatMap((side) => side.type ?? []);
  const type = types.find((sideType) => sideType !== 'health_card') ?? types[0];
  if (!type) return { type: null, fields: {} };

  // A side of the holder's other document adds personal details only.
  const documentSides = sides.filter((side) => (side.type ?? type) === type);
  const documentFields = resolveDocumentFields(documentSides, currentDate);
  const names = resolveNames(sides);
  const fields = {
    ...names,
    sex: resolveReadings([
      { value: findValidTaxCode(sides)?.decoded?.sex, isChecked: true },
      ...sides.flatMap(({ mrz }) => mrz?.sex ?? []),
      ...sides.map(({ printed }) => ({ value: printed.sex })),
    ]),
    birthDate: resolveBirthDate(sides, { type, fields: documentFields }, currentDate),
    birthPlace: resolvePlace(sides, 'birthPlace'),
    taxCode: resolveTaxCode(sides, names),
    address: resolveReadings(sides.map(({ printed }) => ({ value: printed.address }))),
    ...documentFields,
  };
  return { type, fields: pickBy(fields, (field) => field !== undefined) };
}

function sumConfidence({ fields }: ScannedDocument): number {
  return sumBy(Object.values(fields), ({ confidence }) => confidence);
}

/**
 * Reads a document from the recognised lines of its sides, given in either order. A field that is
 * unread or incomplete is absent. Sides of two people give the first one's fields, all disputed.
 */
export function parseIdDocument({
  frontLines,
  backLines,
  currentDate,
}: ScanInput): ScannedDocument {
  const front = readSide(frontLines, currentDate);
  const back = readSide(backLines, currentDate);

  if (areDifferentPeople(front, back)) {
    const { type, fields } = combineSides([front], currentDate);
    return {
      type,
      fields: mapValues(
        fields,
        (field) => field && limitConfidence(field, confidenceLevels.disputed),
      ),
    };
  }
  // Two photos of one side repeat each other's errors, so neither confirms the other.
  if (isSameSide(front, back)) {
    return maxBy(
      [combineSides([front], currentDate), combineSides([back], currentDate)],
      sumConfidence,
    );
  }
  return combineSides([front, back], currentDate);
}
