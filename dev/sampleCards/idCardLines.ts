import { formatNumericDate } from '@/shared/time/calendarDate';
import {
  createLabel,
  createLine,
  type DocumentData,
  type DocumentLines,
  formatBirthPlace,
} from './documentData';
import { createMrzLines, encodeCardMrz } from './mrzLines';

function formatDate(date: string): string {
  return formatNumericDate(date).replaceAll('/', '.');
}

/** Lays `data` out as an Italian electronic identity card. */
export function createIdCardLines(data: DocumentData): DocumentLines {
  return {
    frontLines: [
      createLine('REPUBBLICA ITALIANA', 310, 40),
      createLine(data.documentNumber, 990, 50),
      createLine("MINISTERO DELL'INTERNO", 310, 90),
      createLine('CARTA DI IDENTITÀ / IDENTITY CARD', 310, 130),
      createLabel('COMUNE DI / MUNICIPALITY', 445, 190),
      createLine(data.issuer, 445, 218),
      createLabel('COGNOME / SURNAME', 445, 270),
      createLine(data.lastName, 445, 298),
      createLabel('NOME / NAME', 445, 345),
      createLine(data.firstName, 445, 373),
      createLabel('LUOGO E DATA DI NASCITA', 445, 422),
      createLabel('PLACE AND DATE OF BIRTH', 445, 445),
      createLine(`${formatBirthPlace(data)} ${formatDate(data.birthDate)}`, 445, 473),
      createLabel('SESSO', 445, 527),
      createLabel('SEX', 445, 550),
      createLine(data.sex, 445, 578),
      createLabel('STATURA', 665, 527),
      createLabel('HEIGHT', 665, 550),
      createLine('170', 665, 578),
      createLabel('CITTADINANZA', 925, 527),
      createLabel('NATIONALITY', 925, 550),
      createLine('ITA', 925, 578),
      createLabel('EMISSIONE / ISSUING', 445, 632),
      createLine(formatDate(data.issueDate), 445, 660),
      createLabel('SCADENZA / EXPIRY', 925, 632),
      createLine(formatDate(data.expiryDate), 925, 660),
      createLabel('FIRMA DEL TITOLARE', 445, 717),
      createLabel("HOLDER'S SIGNATURE", 445, 740),
      createLine('204817', 1045, 738),
    ],
    backLines: [
      createLabel('COGNOME E NOME DEL PADRE E DELLA MADRE O DI CHI NE FA LE VECI/', 60, 30),
      createLabel("FATHER AND MOTHER'S-TUTOR'S NAME", 60, 53),
      createLabel('CODICE FISCALE', 60, 135),
      createLabel('FISCAL CODE', 60, 158),
      createLine(data.taxCode, 60, 186),
      createLabel('ESTREMI ATTO DI NASCITA', 720, 135),
      createLine(`214 p1 sA-${data.birthDate.slice(0, 4)}`, 720, 163),
      createLabel('INDIRIZZO DI RESIDENZA / RESIDENCE', 60, 260),
      createLine(data.address, 60, 288),
      ...createMrzLines(encodeCardMrz(data)),
    ],
  };
}
