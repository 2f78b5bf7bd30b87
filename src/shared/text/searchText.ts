import { deburr } from 'es-toolkit/string';
import { normalizeSymbols } from './sanitizeText';

/** Folds case, accents, apostrophes and spacing, so that "D’Àngelo" equals "dangelo". */
export function foldText(text: string): string {
  // `deburr` removes the accents of other scripts than Latin only when they are decomposed.
  const decomposedText = normalizeSymbols(text.replace(/['’‘`´ʼ]/g, '')).normalize('NFD');
  return deburr(decomposedText)
    .toLowerCase()
    .replace(/[ ,.]+/g, ' ')
    .trim();
}

/** Splits a query into terms. A row matches when its search text contains every term. */
export function splitSearchTerms(query: string): string[] {
  // A hyphen before a digit is part of a reference, such as 2027-14.
  return foldText(query)
    .split(/ |-(?!\d)/)
    .filter(Boolean);
}

/** The name has no spaces, so that "Deluca" finds De Luca and "Annamaria" finds Anna Maria. */
export function buildSearchText(deceasedName: string, reference: string): string {
  return `${splitSearchTerms(deceasedName).join('')} ${foldText(reference)}`;
}
