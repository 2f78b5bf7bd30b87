import { uniq } from 'es-toolkit/array';
import { deburr } from 'es-toolkit/string';
import { convertToLetters } from '../text/lookAlikes';

export interface FullName {
  lastName: string;
  firstName: string;
}

/** The letters that recognition returns for the filler `<`. */
const FILLER_LETTERS = 'KSCELQUX';
const MIN_PADDING_FILLER_RATIO = 0.8;
/** No name follows four fillers, or three and a single letter. */
const PADDING_PATTERN = /<<<[A-Z]?</;
const TRAILING_FILLERS_PATTERN = new RegExp(`(?:<|[KCQ]{3}|EEE|SSS|LLL)[<${FILLER_LETTERS}]*$`);
/** The first filler, read as K. ERIK, JACK, FRANK and MARK end in a K of their own. */
const FILLER_K_PATTERN = /(?<![ICNR])K$/;
/** What `<<` becomes with a filler misread, added or lost, likeliest first. `?` is a misread one. */
const DAMAGED_SEPARATORS = ['<?', '<?<', '<??', '<?<?', '?<', '??', '?<?', '?<?<', '<'].map(
  (separator) => new RegExp(`(?=(${separator.replaceAll('?', '[KSCE]')}))`, 'g'),
);
/** ICAO lets a state write these letters with one character or with two. */
const TRANSLITERATIONS: Record<string, string> = { Ä: 'AE', Å: 'AA', Ö: 'OE', Ø: 'OE', Ü: 'UE' };

function isPadding(text: string): boolean {
  const fillerCount = Array.from(text).filter((character) =>
    `<${FILLER_LETTERS}`.includes(character),
  ).length;
  return fillerCount >= MIN_PADDING_FILLER_RATIO * text.length;
}

function splitAtDamagedSeparators(text: string): FullName[] {
  return DAMAGED_SEPARATORS.flatMap((pattern) => [...text.matchAll(pattern)]).map(
    ({ index, 1: separator = '' }) => ({
      lastName: text.slice(0, index),
      firstName: text.slice(index + separator.length),
    }),
  );
}

function listInterpretations(nameText: string): FullName[] {
  const [beforePadding = ''] = nameText.split(PADDING_PATTERN);
  const [lastName = '', firstName = ''] = beforePadding.split(/<{2,}/);
  const names = [
    { lastName, firstName },
    ...(isPadding(firstName) ? splitAtDamagedSeparators(lastName) : []),
  ];

  // A final `<E` is an initial in a clean row, and a misread filler in a row that has others.
  const isPaddingClean =
    !/[A-Z]/.test(nameText.slice(lastName.length + firstName.length + 2)) &&
    !/([A-Z])\1\1|<K+\b/.test(nameText);
  return names.flatMap((name) => {
    const trimmed = { ...name, firstName: name.firstName.replace(TRAILING_FILLERS_PATTERN, '') };
    const withoutFinalK = { ...name, firstName: trimmed.firstName.replace(FILLER_K_PATTERN, '') };
    return isPaddingClean ? [name, trimmed] : [trimmed, name, withoutFinalK];
  });
}

function replaceFillers(text: string): string {
  return text.replaceAll('<', ' ').trim();
}

/**
 * Lists the names that an MRZ name field can stand for, the most literal first. No check digit
 * covers names, so only the print or the tax code can tell a misread filler from a letter.
 */
export function listMrzNames(nameText: string): FullName[] {
  const text = convertToLetters(deburr(nameText)).replace(/[^A-Z ]/g, '<');
  return uniq([text.replaceAll(' ', '<'), text.replaceAll(' ', '')])
    .flatMap(listInterpretations)
    .map((name) => ({
      lastName: replaceFillers(name.lastName),
      firstName: replaceFillers(name.firstName),
    }));
}

/** Returns whether `mrzName` is a way to write `printedName` without accents and punctuation. */
export function isMrzSpelling(mrzName: string, printedName: string): boolean {
  const transliteratedName = Array.from(
    printedName,
    (letter) => TRANSLITERATIONS[letter] ?? letter,
  ).join('');
  return [printedName, transliteratedName]
    .map((name) => deburr(name).toUpperCase())
    .flatMap((name) => [name.replaceAll("'", ''), name])
    .some((name) => replaceFillers(name.replace(/[' .-]+/g, '<')) === mrzName);
}
