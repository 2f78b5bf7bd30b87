import { formatNumericDate } from '@/shared/time/calendarDate';
import {
  createLabel,
  createLine,
  type DocumentData,
  type DocumentLines,
  formatBirthPlace,
} from './documentData';

function formatShortDate(date: string): string {
  return formatNumericDate(date.slice(2));
}

/** Lays `data` out as an Italian driving licence. */
export function createLicenceLines(data: DocumentData): DocumentLines {
  return {
    frontLines: [
      createLine('PATENTE DI GUIDA', 270, 70),
      createLine('REPUBBLICA ITALIANA', 810, 70),
      createLine(`1. ${data.lastName}`, 440, 168),
      createLine(`2. ${data.firstName}`, 440, 232),
      createLine(`3. ${formatShortDate(data.birthDate)} ${formatBirthPlace(data)}`, 440, 296),
      createLine(`4a. ${formatNumericDate(data.issueDate)}`, 440, 360),
      createLine('4c. MIT-UCO', 740, 360),
      createLine(`4b. ${formatNumericDate(data.expiryDate)}`, 440, 424),
      createLine(`5. ${data.documentNumber}`, 440, 488),
      createLine('7.', 440, 552),
      createLine('9. B', 70, 760),
    ],
    backLines: [
      createLine('9. 10. 11. 12.', 400, 40),
      createLine(`B 11/06/84 ${formatShortDate(data.expiryDate)}`, 400, 290),
      createLine('12. 71 TS2001147K', 400, 700),
      createLabel('1. Cognome 2. Nome 3. Data e luogo di nascita 4a. Data di rilascio', 60, 750),
      createLabel('4b. Data di scadenza 4c. Rilasciata da 5. Numero della patente', 60, 772),
    ],
  };
}
