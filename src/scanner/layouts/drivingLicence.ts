import { listRows } from '../geometry/joinLines';
import { findCodes } from '../text/printedCodes';
import { findDates, parseDate, parseShortDate } from '../text/printedDates';
import { parseAddress, parseName, parsePlace } from '../text/printedNames';
import type { Layout, PrintedFields } from './layout';

const NUMBER_SHAPE = 'AA9999999A';
/** A duplicate from the central office: `U1`, seven letters or digits, and a letter. */
const DUPLICATE_NUMBER_SHAPE = 'A9*******A';
/** A numbered row is not a heading: DI GUIDA is also a surname. */
const HEADING_PATTERN = /^(?![12]\.).*(?:PATENTE|DI GUIDA|REPUBBLICA|ITALIANA)/i;
/** A field's number, which can be read as any character. */
const LABEL_PATTERN = /^(?:.{0,3}?[.,:_]|\d|[ILl] ) ?/;
const ISSUER_PATTERN = /\b(M[I1l]T|MC(?:TC)?) ?-? ?(UC[O0]|[A-Z]{2})\b/;

/** The two rows above the birth row hold the names, whatever became of their labels. */
function readNames(rowsAbove: string[]): PrintedFields {
  const nameRows = rowsAbove
    .slice(rowsAbove.findLastIndex((row) => HEADING_PATTERN.test(row)) + 1)
    .filter((row) => parseName(row.replace(LABEL_PATTERN, '')));
  const [upperRow, lowerRow] = nameRows.length >= 2 ? nameRows.slice(-2) : [];
  const lastNameRow = nameRows.find((row) => /^1\b/.test(row)) ?? upperRow;
  const firstNameRow = nameRows.find((row) => /^2\b/.test(row)) ?? lowerRow;
  return {
    lastName: parseName(lastNameRow?.replace(LABEL_PATTERN, '')),
    firstName: parseName(firstNameRow?.replace(LABEL_PATTERN, '')),
  };
}

function readValidity(rowsBelow: string[]): PrintedFields {
  const dates = findDates(rowsBelow).sort();
  if (dates.length === 2) return { issueDate: dates[0], expiryDate: dates[1] };
  return {
    issueDate: parseDate(rowsBelow.find((row) => /^4 ?a/i.test(row))),
    expiryDate: parseDate(rowsBelow.find((row) => /^[4G] ?[b0o6]/i.test(row))),
  };
}

export const drivingLicenceFront: Layout = {
  type: 'licence',
  keywords: [/^PATENTE/, /DIGUIDA/, /REPUBBLICAITALIANA/, /MITUCO|CMC[A-Z]{2}$/],
  readFields(lines) {
    const rows = listRows(lines);
    const birthRow = rows.find((row) => /^3[., ]/.test(row)) ?? rows.find(parseShortDate);
    const birthRowIndex = rows.findIndex((row) => row === birthRow || parseDate(row));
    const rowsBelow = rows.filter((row) => row !== birthRow);
    const numberRows = rowsBelow
      .filter((row) => !parseDate(row))
      .map((row) => row.replace(/^5\W/, ''));
    const [, authority, office] = ISSUER_PATTERN.exec(rows.slice(birthRowIndex).join(' ')) ?? [];
    return {
      ...readNames(birthRowIndex === -1 ? rows : rows.slice(0, birthRowIndex)),
      ...readValidity(rowsBelow),
      birthDate: birthRow && (parseDate(birthRow) ?? parseShortDate(birthRow)),
      birthPlace: parsePlace(birthRow?.replace(/^.*[\d/]\d\S?(?: |(?=\p{L}{2}))/u, '')),
      documentNumber:
        findCodes(numberRows, DUPLICATE_NUMBER_SHAPE).find((code) => code.startsWith('U1')) ??
        findCodes(numberRows, NUMBER_SHAPE)[0],
      issuer: authority && parseName(`${authority}-${office}`),
      address: parseAddress(rows.find((row) => /^8[.,]/.test(row))?.slice(2)),
    };
  },
};

/** It holds category dates and earlier licence numbers, none of which is a field. */
export const drivingLicenceBack: Layout = {
  type: 'licence',
  keywords: [/COGNOMENOME/, /DATAELUOGO/, /RILASCIATADA/, /NUMERODELLAPATENTE/],
  readFields: () => ({}),
};
