import type { RecognizedLine } from '@/device/textRecognizer';
import { findTextBeside, listTextsBelow } from '../geometry/labels';
import { findDates, parseDate } from '../text/printedDates';
import { parseName, parsePlace, parseSex } from '../text/printedNames';
import type { Layout } from './layout';

const backLabels = [/^NOME$/, /NUMERO/, /NASCITA/];

/** The labels move between editions, but the card's only other date is its expiry. */
function readBirthDate(lines: RecognizedLine[]): string | undefined {
  const dates = findDates(lines.map(({ text }) => text)).sort();
  return dates.length === 2 ? dates[0] : parseDate(findTextBeside(lines, /^Data di nascita/i));
}

/** Bolzano's cards add a German label after a slash. One edition has the sex after the name. */
export const healthCardFront: Layout = {
  type: 'health_card',
  keywords: [/TESSERASANITARIA/, /REPUBBLICAITALIANA/, /DEISERVIZI/, /^PROVINCIA(?!DI)/],
  readFields: (lines) => ({
    lastName: parseName(findTextBeside(lines, /^Cognome(?: ?\/ ?\w+)?/i)),
    firstName: parseName(findTextBeside(lines, /^Nome\b(?: ?\/ ?\w+)?/i)?.replace(/ Sesso.*/, '')),
    sex: parseSex(findTextBeside(lines, /^.*Sesso/i)),
    birthDate: readBirthDate(lines),
    birthPlace:
      parsePlace(findTextBeside(lines, /^Luogo(?: di)?(?: nascita)?/i)) ??
      parsePlace(findTextBeside(lines, /^(?:di )?nascita/i)),
  }),
};

export const healthCardBack: Layout = {
  type: 'health_card',
  keywords: [/TESSERAEUROPEA/, /ASSICURAZIONEMALATTIA/, /IDENTIFICAZIONE/, /MINSALUTE/],
  readFields: (lines) => ({
    lastName: parseName(listTextsBelow(lines, /^COGNOME/, backLabels)[0]),
    firstName: parseName(listTextsBelow(lines, /^NOME$/, backLabels)[0]),
    birthDate: readBirthDate(lines),
  }),
};
