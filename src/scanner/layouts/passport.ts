import type { RecognizedLine } from '@/device/textRecognizer';
import { listTextsBelow } from '../geometry/labels';
import { findPassportNumber } from '../text/printedCodes';
import { parseDate } from '../text/printedDates';
import { parseName, parsePlace, parseSex } from '../text/printedNames';
import { assignDatesByOrder, type Layout, type PrintedFields } from './layout';

// Every state repeats its labels in English or French, so these also read foreign documents.
const labels = {
  lastName: /COGNOME|SURNAME/,
  firstName: /^NOME(?:GIV|$)|GIVENNAME|FIRSTNAME|PRENOM/,
  birthDate: /DATADINASCITA|DATEOFBIRTH|DATEDENAISSANCE/,
  sex: /^SESSO|SEX.?SEX|^SEXE?$/,
  birthPlace: /LUOGODI|PLACEOFBIRTH|LIEUDENAISSANCE/,
  issueDate: /RILASCIO|DATEOFISSUE|DELIVRANCE/,
  issuer: /AUTORIT|AUTHORITY/,
  expiryDate: /SCADENZA|EXPIR/,
};
const allLabels = [...Object.values(labels), /CITTADINANZA|NATIONALIT|FIRMADEL|SIGNATURE/];
const KEYWORDS = [/GIVENNAME/, /DATEOFISSUE/, /DATEOFEXPIRY/, /AUTHORITY/];

function readFields(lines: RecognizedLine[]): PrintedFields {
  const texts = lines.map(({ text }) => text);
  const listValues = (label: RegExp): string[] => listTextsBelow(lines, label, allLabels);
  const isItalian = texts.some((text) => /PASSAPORTO|ITALIANA/i.test(text));
  const issuerLines = listValues(labels.issuer).slice(0, 2).filter(parseName);
  return {
    lastName: parseName(listValues(labels.lastName)[0]),
    firstName: parseName(listValues(labels.firstName)[0]),
    sex: parseSex(listValues(labels.sex)[0]),
    birthPlace: parsePlace(
      listValues(labels.birthPlace)[0] ?? texts.find((text) => /\([A-Z]{2}\)$/.test(text)),
    ),
    documentNumber: isItalian ? findPassportNumber(texts) : undefined,
    issuer: parseName(issuerLines.join(' ')),
    birthDate: parseDate(listValues(labels.birthDate)[0]),
    issueDate: parseDate(listValues(labels.issueDate)[0]),
    expiryDate: parseDate(listValues(labels.expiryDate)[0]),
    ...assignDatesByOrder(texts),
  };
}

export const passport: Layout = {
  type: 'passport',
  keywords: [/PASSAPORTO/, /PASSE?PORT/, /CODICEPAESE/, ...KEYWORDS],
  readFields,
};

/** A foreign identity card or a residence permit has a passport's labels, and its MRZ overleaf. */
export const foreignCardFront: Layout = {
  type: 'id_card',
  keywords: [/IDENTITYCARD|RESIDENCEPERMIT|PERMESSODISOGGIORNO/, ...KEYWORDS],
  readFields,
};
