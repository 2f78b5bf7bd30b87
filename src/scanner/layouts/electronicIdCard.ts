import { listRows } from '../geometry/joinLines';
import { listTextsBelow } from '../geometry/labels';
import { findCodes, ID_CARD_NUMBER_SHAPE } from '../text/printedCodes';
import { parseDate } from '../text/printedDates';
import { parseAddress, parseName, parsePlace, parseSex } from '../text/printedNames';
import { assignDatesByOrder, type Layout } from './layout';

const labels = {
  issuer: /COMUNEDI|MUNICIPAL/,
  lastName: /COGNOME|SURNAME/,
  firstName: /^NOME(?:.?NA|.*NAME$)|OME.?NAME$|^N[OA]ME$/,
  birth: /LUOGOEDATA|PLACEANDDATE/,
  sex: /^SESSO|^SEX(?:HEIGHT|$)/,
  issueDate: /EMISSION|ISSUING$/,
  expiryDate: /SCADENZA|EXPIRY/,
  address: /INDIRIZZO|RESIDENZA.?RESID/,
};
const allLabels = [...Object.values(labels), /NASCITA|BIRTH/];
/** `ROMA (RM) 30.12.1964` */
const BIRTH_LINE_PATTERN = /\(.+\).*\d{4}/;

export const electronicIdCardFront: Layout = {
  type: 'id_card',
  keywords: [
    /CARTADIIDENTITA/,
    /MINISTERODELLINTERNO/,
    /MUNICIPALITY/,
    /COGNOME.?SURNAME$/,
    /^NOME.?NAME$/,
    labels.birth,
    labels.issueDate,
  ],
  readFields(lines) {
    const texts = lines.map(({ text }) => text);
    const findValue = (label: RegExp): string | undefined =>
      listTextsBelow(lines, label, allLabels)[0];
    const birthText =
      texts.find((text) => BIRTH_LINE_PATTERN.test(text)) ?? findValue(labels.birth);
    return {
      lastName: parseName(findValue(labels.lastName)),
      firstName: parseName(findValue(labels.firstName)),
      sex: parseSex(findValue(labels.sex)),
      birthPlace: parsePlace(birthText?.replace(/ \S?\d.*/, '')),
      documentNumber: findCodes(listRows(lines), ID_CARD_NUMBER_SHAPE).find((code) =>
        code.startsWith('C'),
      ),
      issuer: parsePlace(findValue(labels.issuer)),
      birthDate: parseDate(birthText),
      issueDate: parseDate(findValue(labels.issueDate)),
      expiryDate: parseDate(findValue(labels.expiryDate)),
      ...assignDatesByOrder(texts),
    };
  },
};

/** The names on this side are those of the holder's parents. */
export const electronicIdCardBack: Layout = {
  type: 'id_card',
  keywords: [/CODICEFISCALE/, /FISCALCODE/, /ESTREMIATTO/, /DIRESIDENZA.?RESID/, /NEFALEVECI/],
  readFields(lines) {
    const [firstLine = '', secondLine = ''] = listTextsBelow(lines, labels.address, allLabels);
    const isWrapped = !firstLine.endsWith(')') && secondLine.endsWith(')');
    return { address: parseAddress(isWrapped ? `${firstLine} ${secondLine}` : firstLine) };
  },
};
