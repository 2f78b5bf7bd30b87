import { convertToLetters, countDigits } from './lookAlikes';

const NAME_PATTERN = /^\p{L}[\p{L}' .-]*[\p{L}']$/u;
/** A province or a country in brackets, one of which can be lost or misread. */
const PROVINCE_PATTERN = /\s*[({[].*|\s\S{2,3}[)}\]].*/;
const ADDRESS_PATTERN = /^(.+?)[,. ]+N[.,°]? ?(\d\S*(?: [A-Z](?= ))?|SNC)[, ]+(.+)$/;

/**
 * Returns the name of a person or a place without the specks and dotted lines around it, or
 * undefined when `text` is not one. Values are printed in capitals, unlike most labels.
 */
export function parseName(text = ''): string | undefined {
  const name = text
    .replace(/['’‘`´"]+/g, "'")
    .replace(/^[^\p{L}\d]+|[^\p{L}\d']+$/gu, '')
    .replace(/^[\p{Ll}\d] | [\p{Ll}\d']$/gu, '')
    .replace(/,/g, '')
    .replace(/(?<![a-z])l(?![a-z])|\|/g, 'I');
  const lowerCaseCount = name.match(/\p{Ll}/gu)?.length ?? 0;
  if (lowerCaseCount + countDigits(name) > name.length / 2) return undefined;

  const repairedName = convertToLetters(name);
  return NAME_PATTERN.test(repairedName) ? repairedName : undefined;
}

/** Returns a place without its province, and in its first language only: `BOLZANO/BOZEN (BZ)`. */
export function parsePlace(text = ''): string | undefined {
  return parseName(text.replace(PROVINCE_PATTERN, '').split('/')[0]);
}

export function parseSex(text = ''): string | undefined {
  return /^\W*([MF])\b/.exec(text)?.[1];
}

/** Rewrites `VIA ROMA, N. 7 TRIESTE (TS)` as `VIA ROMA 7, TRIESTE`. */
export function parseAddress(text = ''): string | undefined {
  const address = text.toUpperCase().replace(PROVINCE_PATTERN, '').trim();
  if (!/^\p{L}[^<«]+ [^<«]+$/u.test(address)) return undefined;
  return address.replace(ADDRESS_PATTERN, '$1 $2, $3');
}
