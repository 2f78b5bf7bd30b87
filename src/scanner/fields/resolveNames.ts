import { compact, maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { deburr } from 'es-toolkit/string';
import { confidenceLevels, limitConfidence, resolveReadings } from '../confidence';
import { type FullName, isMrzSpelling, listMrzNames } from '../mrz/mrzNames';
import type { Side } from '../readSide';
import type { ScannedField, ScannedFields } from '../scannedDocument';
import { parseName } from '../text/printedNames';
import { findValidTaxCode, matchesTaxCode } from './resolveTaxCode';

const NAME_FIELDS = ['lastName', 'firstName'] as const;
/** The shortest MRZ name field. A name that fills it may be truncated. */
const MRZ_NAME_LENGTH = 30;
/** Names that may have lost an apostrophe, such as DANGELO, and common ones that end in an accent. */
const LOST_MARK_PATTERNS = {
  lastName:
    /\bD(?![AE]LL[AEO]?\b|EGLI\b)[AEIOU]\w{2}|\b(?:CAL[IO]|CANTU|LAGANA|MACRI|PATANE|PATERNO|SPANO|VADALA|VIGANO|ZAPPALA)\b(?!')/,
  firstName: /\b(?:NICC?OLO|GIOSUE|MOSE|NOE|JOSE|RENE|ANDRE)\b(?!')/,
};

/** Finds the name anywhere in the print, so that it needs no label and keeps its accents. */
function findPrintedSpelling(
  sides: Side[],
  field: keyof FullName,
  mrzName: string,
): string | undefined {
  const printedNames = compact([
    ...sides.map(({ printed }) => printed[field]),
    ...sides.flatMap(({ texts }) => texts.map((text) => parseName(text.toUpperCase()))),
  ]);
  return printedNames.find((printedName) => isMrzSpelling(mrzName, printedName));
}

function chooseMrzName(sides: Side[]): FullName | undefined {
  const taxCode = findValidTaxCode(sides)?.value;
  const candidates = sides.flatMap(({ mrz }) => (mrz ? listMrzNames(mrz.nameText) : []));
  return maxBy(candidates, (name) =>
    sumBy(
      NAME_FIELDS,
      (field) =>
        (findPrintedSpelling(sides, field, name[field]) ? 2 : 0) +
        (matchesTaxCode(taxCode, field, name[field]) ? 1 : 0),
    ),
  );
}

function resolveName(sides: Side[], field: keyof FullName, mrzName = ''): ScannedField | undefined {
  const labelled = resolveReadings(sides.map(({ printed }) => ({ value: printed[field] })));
  if (mrzName === '') return labelled;

  const spelling = findPrintedSpelling(sides, field, mrzName);
  const printedName = labelled?.value ?? spelling;
  if (!printedName) return { value: mrzName, confidence: confidenceLevels.unverified };
  if (printedName === spelling) return { value: spelling, confidence: confidenceLevels.confirmed };

  const taxCode = findValidTaxCode(sides)?.value;
  const value = [printedName, spelling ?? mrzName].find((name) =>
    matchesTaxCode(taxCode, field, name),
  );
  return { value: value ?? printedName, confidence: confidenceLevels.disputed };
}

/** Returns the highest confidence that `name` can have, whichever sources agree on it. */
function getMaxConfidence(sides: Side[], field: keyof FullName, name: string): number {
  const taxCode = findValidTaxCode(sides)?.value;
  if (taxCode && !matchesTaxCode(taxCode, field, name)) return confidenceLevels.disputed;
  // Only the print has accents and apostrophes, so no other source verifies one or shows its loss.
  const isUnverifiable = deburr(name) !== name || LOST_MARK_PATTERNS[field].test(name);
  return isUnverifiable ? confidenceLevels.unverified : confidenceLevels.confirmed;
}

export function resolveNames(sides: Side[]): ScannedFields {
  const mrzName = chooseMrzName(sides);
  const [lastName, firstName] = NAME_FIELDS.map((field) => {
    const name = resolveName(sides, field, mrzName?.[field]);
    return name && limitConfidence(name, getMaxConfidence(sides, field, name.value));
  });
  const isMrzFull =
    mrzName && `${mrzName.lastName}<<${mrzName.firstName}<`.length >= MRZ_NAME_LENGTH;
  return {
    lastName,
    firstName:
      firstName && isMrzFull ? limitConfidence(firstName, confidenceLevels.unverified) : firstName,
  };
}
