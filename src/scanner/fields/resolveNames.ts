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
/** Common names that have probably lost an accent or an apostrophe. */
const MISSING_MARK_PATTERN =
  /\b(?:NICC?OLO|GIOSUE|MOSE|NOE|JOSE|RENE|ANDRE|D[AE]LL[AEIOU]\w+|D(?:AGOSTINO|ALESS\w+|AMATO|AMBROSIO|AMICO|AMORE|ANDREA|ANGELO|ANNA|ONOFRIO|URSO))\b(?!')/;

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
  const printed = resolveReadings(sides.map((side) => ({ value: side.printed[field] })));
  if (mrzName === '') return printed;

  const spelling = findPrintedSpelling(sides, field, mrzName);
  if (spelling) return { value: spelling, confidence: confidenceLevels.confirmed };
  if (!printed) return { value: mrzName, confidence: confidenceLevels.unverified };

  const taxCode = findValidTaxCode(sides)?.value;
  const value = [printed.value, mrzName].find((name) => matchesTaxCode(taxCode, field, name));
  return { value: value ?? printed.value, confidence: confidenceLevels.disputed };
}

/** Returns the highest confidence that `name` can have, whichever sources agree on it. */
function getMaxConfidence(sides: Side[], field: keyof FullName, name: string): number {
  const taxCode = findValidTaxCode(sides)?.value;
  if (taxCode && !matchesTaxCode(taxCode, field, name)) return confidenceLevels.disputed;
  // Only the print has accents, so nothing verifies one or shows that one is lost.
  const isUnverifiable = deburr(name) !== name || MISSING_MARK_PATTERN.test(name);
  return isUnverifiable ? confidenceLevels.unverified : confidenceLevels.confirmed;
}

export function resolveNames(sides: Side[]): ScannedFields {
  const mrzName = chooseMrzName(sides);
  const [lastName, firstName] = NAME_FIELDS.map((field) => {
    const name = resolveName(sides, field, mrzName?.[field]);
    return name && limitConfidence(name, getMaxConfidence(sides, field, name.value));
  });
  return { lastName, firstName };
}
