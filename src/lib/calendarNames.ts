import { foldText } from '@/shared/text/searchText';

const monthNames = [
  ['january', 'gennaio'],
  ['february', 'febbraio'],
  ['march', 'marzo'],
  ['april', 'aprile'],
  ['may', 'maggio'],
  ['june', 'giugno'],
  ['july', 'luglio'],
  ['august', 'agosto'],
  ['september', 'settembre'],
  ['october', 'ottobre'],
  ['november', 'novembre'],
  ['december', 'dicembre'],
];
const weekdayNames = [
  ['sunday', 'domenica'],
  ['monday', 'lunedi'],
  ['tuesday', 'martedi'],
  ['wednesday', 'mercoledi'],
  ['thursday', 'giovedi'],
  ['friday', 'venerdi'],
  ['saturday', 'sabato'],
];
const MIN_ABBREVIATION_LENGTH = 3;

function findNameIndex(nameLists: string[][], word: string): number | null {
  const prefix = foldText(word);
  if (prefix.length < MIN_ABBREVIATION_LENGTH) return null;
  const index = nameLists.findIndex((names) => names.some((name) => name.startsWith(prefix)));
  return index === -1 ? null : index;
}

/** Returns 1 to 12 for an English or Italian month name or its abbreviation, and null otherwise. */
export function parseMonthName(word: string): number | null {
  const monthIndex = findNameIndex(monthNames, word);
  return monthIndex === null ? null : monthIndex + 1;
}

/** Returns 0 for Sunday to 6 for Saturday, and null for any other word. */
export function parseWeekdayName(word: string): number | null {
  return findNameIndex(weekdayNames, word);
}
