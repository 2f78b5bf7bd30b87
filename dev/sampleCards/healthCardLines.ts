import { formatNumericDate } from '@/shared/time/calendarDate';
import { createLabel, createLine, type DocumentData, type DocumentLines } from './documentData';

/** Lays `data` out as an Italian health card. */
export function createHealthCardLines(data: DocumentData): DocumentLines {
  return {
    frontLines: [
      createLine('REPUBBLICA ITALIANA', 420, 40),
      createLine('TESSERA SANITARIA', 420, 85),
      createLabel('Codice', 270, 225),
      createLabel('Fiscale', 270, 245),
      createLine(data.taxCode, 420, 230),
      createLabel('Sesso', 1050, 235),
      createLine(data.sex, 1150, 230),
      createLabel('Cognome', 270, 325),
      createLine(data.lastName, 420, 320),
      createLabel('Nome', 270, 395),
      createLine(data.firstName, 420, 390),
      createLabel('Luogo', 270, 455),
      createLabel('di nascita', 270, 475),
      createLine(data.birthPlace, 420, 460),
      createLabel('Provincia', 270, 545),
      createLine(data.birthProvince, 420, 540),
      createLabel('Data', 270, 605),
      createLabel('di nascita', 270, 625),
      createLine(formatNumericDate(data.birthDate), 420, 610),
      createLabel('Data di scadenza', 40, 540),
      createLine(formatNumericDate(data.expiryDate), 40, 568),
    ],
    backLines: [
      createLine('TESSERA EUROPEA DI ASSICURAZIONE MALATTIA', 200, 30),
      createLabel('3 Cognome', 40, 420),
      createLine(data.lastName, 40, 445),
      createLabel('4 Nome', 40, 505),
      createLine(data.firstName, 40, 530),
      createLabel('5 Data di nascita', 1050, 505),
      createLine(formatNumericDate(data.birthDate), 1060, 530),
      createLabel('6 Numero di identificazione personale', 40, 590),
      createLine(data.taxCode, 40, 615),
      createLine('SSN-MIN SALUTE - 500001', 850, 615),
      createLabel('8 Numero di identificazione della tessera', 40, 675),
      createLine('80380000600000000017', 40, 700),
      createLabel('9 Scadenza', 1120, 675),
      createLine(formatNumericDate(data.expiryDate), 1060, 700),
    ],
  };
}
