import { deburr } from 'es-toolkit/string';

/** Folds case, accents, apostrophes and spacing, so that "D’Àngelo" equals "dangelo". */
export function foldText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/['’‘`´ʼ]/g, '')
    .replace(/[\s,.]+/g, ' ')
    .trim();
}

/** Splits a query into terms. A row matches when its search text contains every term. */
export function splitSearchTerms(query: string): string[] {
  return foldText(query).split(' ').filter(Boolean);
}

export function buildSearchText(deceasedName: string, reference: string): string {
  return foldText(`${deceasedName} ${reference}`);
}
