/** The characters that recognition confuses with each digit, from 0 to 9, likeliest first. */
const LOOK_ALIKES = ['OQD', 'IL|', 'Z', 'J', 'A', 'S$', 'G', 'T/', 'B', ''];
/** A text that needs a larger share of its characters replaced to fit a shape is some other text. */
const MAX_SUBSTITUTION_RATIO = 0.45;

function findSimilarDigit(character: string): string | undefined {
  const digit = LOOK_ALIKES.findIndex((characters) => characters.includes(character));
  return digit === -1 ? undefined : String(digit);
}

function listSimilarLetters(digit: string | undefined): string[] {
  return LOOK_ALIKES[Number(digit)]?.match(/[A-Z]/g) ?? [];
}

export function convertToDigits(text: string): string {
  return text.toUpperCase().replace(/\D/g, (character) => findSimilarDigit(character) ?? character);
}

export function convertToLetters(text: string): string {
  return text.toUpperCase().replace(/\d/g, (digit) => listSimilarLetters(digit)[0] ?? digit);
}

export function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

function listOptions(character: string, slot: string): string[] {
  const digit = /\d/.test(character) ? character : findSimilarDigit(character);
  const digits = digit ? [digit] : [];
  const isLetter = /[A-Z]/.test(character);
  if (slot === 'A') return isLetter ? [character] : listSimilarLetters(digit);
  return slot === '*' && isLetter ? [character, ...digits] : digits;
}

/**
 * Lists the codes of the given shape that `text` can be a misreading of, likeliest first. In
 * `shape`, `A` is a letter, `9` a digit and `*` either.
 */
export function fitShape(text: string, shape: string): string[] {
  const code = text.replaceAll('l', '1').toUpperCase();
  if (code.length !== shape.length) return [];

  const options = Array.from(shape, (slot, index) => listOptions(code.charAt(index), slot));
  const substitutions = options.filter((list, index) => !list.includes(code.charAt(index)));
  if (substitutions.length > MAX_SUBSTITUTION_RATIO * shape.length) return [];
  return options.reduce(
    (prefixes, list) => prefixes.flatMap((prefix) => list.map((option) => prefix + option)),
    [''],
  );
}
