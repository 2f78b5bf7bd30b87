import { formatNumericDate } from '@/shared/time/calendarDate';
import {
  createLabel,
  createLine,
  type DocumentData,
  type DocumentLines,
  formatBirthPlace,
} from './documentData';

/** Lays `data` out as an open paper identity card: the inside pages, then the outside pages. */
export function createPaperIdCardLines(data: DocumentData): DocumentLines {
  const documentNumber = `${data.documentNumber.slice(0, 2)} ${data.documentNumber.slice(2)}`;
  return {
    frontLines: [
      createLine(`Cognome.....${data.lastName}.......`, 40, 40),
      createLine(`Nome......${data.firstName}........`, 40, 85),
      createLine(`nato il.....${formatNumericDate(data.birthDate)}`, 40, 130),
      createLine('(atto n....214 P...1 S...A)', 40, 175),
      createLine(`a.....${formatBirthPlace(data)}`, 40, 220),
      createLine('Cittadinanza....ITALIANA', 40, 265),
      createLine(`Residenza....${data.issuer}`, 40, 310),
      createLine('Via....DEI FABBRI 12', 40, 355),
      createLine('Stato civile....-----', 40, 400),
      createLine('Professione....PENSIONATA', 40, 445),
      createLine('CONNOTATI E CONTRASSEGNI SALIENTI', 40, 510),
      createLine('Statura....1,60', 40, 560),
      createLabel('Firma del titolare', 700, 470),
      createLine(`${data.issuer} li ${formatNumericDate(data.issueDate)}`, 700, 520),
      createLine('IL SINDACO', 980, 580),
    ],
    backLines: [
      createLine(`SCADENZA ${formatNumericDate(data.expiryDate)}`, 100, 120),
      createLine(documentNumber, 180, 600),
      createLine('REPUBBLICA ITALIANA', 800, 70),
      createLine('COMUNE DI', 880, 300),
      createLine(data.issuer, 890, 345),
      createLine("CARTA D'IDENTITA'", 810, 430),
      createLine(`N. ${documentNumber}`, 850, 490),
      createLine('DI', 940, 560),
      createLine(data.lastName, 880, 610),
      createLine(data.firstName, 880, 660),
    ],
  };
}
