import type { RecognizedLine } from '@/device/textRecognizer';
import { findTextBeside } from '../geometry/labels';
import { findCodes, PASSPORT_NUMBER_SHAPE } from '../text/printedCodes';
import { findDates, parseDate } from '../text/printedDates';
import { parseAddress, parseName, parsePlace } from '../text/printedNames';
import type { Layout } from './layout';

const STREET_TYPE_PATTERN =
  /^(?:VIA|VIALE|VICOLO|PIAZZA|PIAZZALE|CORSO|LARGO|STRADA|LOCALIT.|CONTRADA) /;
/** `TRIESTE li 09/10/2013`, under the photo. */
const ISSUE_LINE_PATTERN = /^(.+?)[, .]+[l1I][iì][, .]+\d/;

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
  keywords: [
    /^NAT[OA]IL/,
    /^ATTON/,
    /^STATOCIVILE/,
    /^PROFESSIONE/,
    /CONNOTATI/,
    /^SEGNIPARTICOLARI/,
  ],
  readFields(lines) {
    const texts = lines.map(({ text }) => text);
    const birthDate = parseDate(findValue(lines, /^nat[oa] ?i[l1]/i));
    const otherDates = findDates(texts)
      .filter((date) => date !== birthDate)
      .sort();
    return {
      lastName: parseName(findValue(lines, /^Cognome/i)),
      firstName: parseName(findValue(lines, /^Nome/i)),
      birthDate,
      birthPlace: parsePlace(findValue(lines, /^a\b/)),
      address: readAddress(lines),
      issuer: parsePlace(
        texts
          .map((text) => ISSUE_LINE_PATTERN.exec(text)?.[1])
          .find(Boolean)
          ?.toUpperCase(),
      ),
      issueDate: birthDate && otherDates[0],
    };
  },
};

export const paperIdCardOutside: Layout = {
  type: 'id_card',
  keywords: [/CARTADIDENTITA/, /^COMUNEDI(?!.*MUNICIPAL)/, /^SCADENZA(?!.*EXPIRY)|^SCADEIL/],
  readFields(lines) {
    const texts = lines.map(({ text }) => text);
    // The municipality is centred under its label, or follows it on the same line.
    const issuer = /^COMUNE DI\s(?!CARTA)(.+)/m.exec(texts.join('\n').toUpperCase())?.[1];
    return {
      documentNumber: findCodes(
        texts.filter((text) => !parseDate(text)),
        PASSPORT_NUMBER_SHAPE,
      )[0],
      issuer: parsePlace(issuer),
      expiryDate: findDates(texts).sort().at(-1),
    };
  },
};
