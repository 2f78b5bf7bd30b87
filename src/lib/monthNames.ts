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
const MIN_ABBREVIATION_LENGTH = 3;

/** Returns 1 to 12 for an English or Italian month name or its abbreviation, and null otherwise. */
export function parseMonthName(word: string): number | null {
  if (word.length < MIN_ABBREVIATION_LENGTH) return null;
  const prefix = word.toLowerCase();
  const monthIndex = monthNames.findIndex((names) => names.some((name) => name.startsWith(prefix)));
  return monthIndex === -1 ? null : monthIndex + 1;
}
