import {
  createLabel,
  createLine,
  type DocumentData,
  type DocumentLines,
  formatBirthPlace,
} from './documentData';
import { createMrzLines, encodePassportMrz } from './mrzLines';

const MONTHS =
  'GEN/JAN FEB/FEB MAR/MAR APR/APR MAG/MAY GIU/JUN LUG/JUL AGO/AUG SET/SEP OTT/OCT NOV/NOV DIC/DEC';

function formatDate(date: string): string {
  const [year, month, day] = date.split('-');
  return `${day} ${MONTHS.split(' ')[Number(month) - 1]} ${year}`;
}

/** Lays `data` out as the data page of an Italian passport. */
export function createPassportLines(data: DocumentData): DocumentLines {
  return {
    frontLines: [
      createLine('PASSAPORTO', 45, 45),
      createLabel('Tipo. Type. Type.', 405, 35),
      createLine('P', 405, 63),
      createLabel('Codice Paese', 645, 35),
      createLine('ITA', 645, 63),
      createLabel('Passaporto N. Passport No.', 950, 35),
      createLine(data.documentNumber, 950, 63),
      createLabel('Cognome. Surname. Nom. (1)', 405, 115),
      createLine(data.lastName, 405, 143),
      createLabel('Nome. Given Names. Prénoms. (2)', 405, 190),
      createLine(data.firstName, 405, 218),
      createLabel('Cittadinanza. Nationality. Nationalité. (3)', 405, 265),
      createLine('ITALIANA', 405, 293),
      createLabel('Data di nascita. Date of birth. Date de naissance. (4)', 405, 340),
      createLine(formatDate(data.birthDate), 405, 368),
      createLabel('Sesso. Sex. Sexe. (5)', 405, 415),
      createLine(data.sex, 405, 443),
      createLabel('Luogo di nascita. Place of birth. Lieu de naissance. (6)', 730, 415),
      createLine(formatBirthPlace(data), 730, 443),
      createLabel('Data di rilascio. Date of issue. (7)', 405, 490),
      createLine(formatDate(data.issueDate), 405, 518),
      createLabel('Autorità. Authority. Autorité. (9)', 830, 490),
      createLine('MINISTRO AFFARI ESTERI E', 830, 518),
      createLine('COOPERAZIONE INTERNAZIONALE', 830, 550),
      createLabel('Data di scadenza. Date of expiry. (8)', 405, 595),
      createLine(formatDate(data.expiryDate), 405, 623),
      createLabel("Firma del titolare. Holder's signature. (10)", 830, 595),
      ...createMrzLines(encodePassportMrz(data)),
    ],
    backLines: [],
  };
}
