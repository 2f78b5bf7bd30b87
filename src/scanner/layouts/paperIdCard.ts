import { without } from 'es-toolkit/array';
import type { RecognizedLine } from '@/device/textRecognizer';
import { findTextBeside, toLabelKey } from '../geometry/labels';
import { findPassportNumber } from '../text/printedCodes';
import { findDates, parseDate } from '../text/printedDates';
import { parseAddress, parseName, parsePlace } from '../text/printedNames';
import type { Layout } from './layout';

const TITLE_PATTERN = /CARTADIDENTITA/;
/** In full, or abbreviated as in `P.ZZA` and `LOC.`. */
const STREET_TYPE_PATTERN =
  /^(?:VIA|VIALE|VICOLO|PIAZZA|PIAZZALE|CORSO|LARGO|STRADA|LOCALIT\S+|CONTRADA|[CLPV]\.\w{2,3}|LOC\.|FRAZ\.) /;
/** `TRIESTE li 09/10/2013`, under the photo. */
const ISSUE_LINE_PATTERN = /^(.+?)[, .]+[l1I][iì][, .]+\d/m;

/** Values are typed on dotted lines, and some municipalities type them in lower case. */
function findValue(lines: RecognizedLine[], prefix: RegExp): string | undefined {
  return findTextBeside(lines, prefix)
    ?.replace(/[._…]{2,}|^\W+/g, ' ')
    .replace(/ +/g, ' ')
    .trim()
    .toUpperCase();
}

function readAddress(lines: RecognizedLine[]): string | undefined {
  const street = findValue(lines, /^Via\b/);
  const town = parsePlace(findValue(lines, /^Residenza/i));
  if (!street || !town) return undefined;
  return parseAddress(`${STREET_TYPE_PATTERN.test(street) ? '' : 'VIA '}${street}, ${town}`);
}

export const paperIdCardInside: Layout = {
  type: 'id_card',
  // Registry certificates have the first four labels too, so together they count as one.
  keywords: [
    /^NAT[OA]IL|^ATTON|^STATOCIVILE|^PROFESSIONE/,
    /CONNOTATI/,
    /^CAPELLI/,
    /^SEGNIPARTICOLARI/,
    /FIRMADELTITOLARE/,
  ],
  readFields(lines) {
    const texts = lines.map(({ text }) => text).filter((text) => !/SCADE/i.test(text));
    const birthDate = parseDate(findValue(lines, /^nat[oa] ?i[l1]/i));
    const [issueDate] = without(findDates(texts), birthDate).sort();
    return {
      lastName: parseName(findValue(lines, /^Cognome/i)),
      firstName: parseName(findValue(lines, /^Nome/i)),
      birthDate,
      birthPlace: parsePlace(findValue(lines, /^a\b/)),
      address: readAddress(lines),
      issuer: parsePlace(ISSUE_LINE_PATTERN.exec(texts.join('\n'))?.[1]?.toUpperCase()),
      issueDate: birthDate && issueDate,
    };
  },
};

/** Returns the centred column of the front cover, without the back cover beside it. */
function getCoverText(lines: RecognizedLine[]): string {
  const title = lines.find(({ text }) => TITLE_PATTERN.test(toLabelKey(text)));
  const coverLines = lines.filter(
    ({ frame }) => title && frame.left < title.frame.right && frame.right > title.frame.left,
  );
  return coverLines.map(({ text }) => text.toUpperCase()).join('\n');
}

export const paperIdCardOutside: Layout = {
  type: 'id_card',
  keywords: [TITLE_PATTERN, /^COMUNEDI(?!.*MUNICIPAL)|^SCADENZA(?!.*EXPIRY)|^SCADEIL/],
  readFields(lines) {
    const texts = lines.map(({ text }) => text);
    const coverText = getCoverText(lines);
    const [, lastName, firstName] = /\nDI\n(.+)\n(.+)$/.exec(coverText) ?? [];
    return {
      lastName: parseName(lastName),
      firstName: parseName(firstName),
      documentNumber: findPassportNumber(texts),
      // The municipality is under its label, or follows it on the same line.
      issuer: parsePlace(/^COMUNE DI\s(?!CARTA)(.+)/m.exec(coverText)?.[1]),
      expiryDate: findDates(texts).sort().at(-1),
    };
  },
};
