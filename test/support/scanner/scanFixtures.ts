import { mapValues } from 'es-toolkit/object';
import { parseIdDocument } from '@/scanner/parseIdDocument';
import type { DocumentData, DocumentLines } from '../../../dev/sampleCards/documentData';
import { createHealthCardLines } from '../../../dev/sampleCards/healthCardLines';
import { createLicenceLines } from '../../../dev/sampleCards/licenceLines';
import { createMrzLines, encodePassportMrz } from '../../../dev/sampleCards/mrzLines';
import { createPaperIdCardLines } from '../../../dev/sampleCards/paperIdCardLines';
import { createPassportLines } from '../../../dev/sampleCards/passportLines';
import { deceasedCardData } from '../../../dev/sampleCards/sampleCards';

export const SCAN_DATE = '2027-01-08';

// The other documents of the person on `deceasedIdCard`.
export const passportData: DocumentData = {
  ...deceasedCardData,
  documentNumber: 'YB4170952',
  expiryDate: '2033-10-08',
};
export const licenceData: DocumentData = { ...deceasedCardData, documentNumber: 'TS5120874H' };
export const passportLines = createPassportLines(passportData);
export const licenceLines = createLicenceLines(licenceData);
export const healthCardLines = createHealthCardLines(deceasedCardData);
export const paperIdCardLines = createPaperIdCardLines({
  ...deceasedCardData,
  documentNumber: 'AU4410276',
  issueDate: '2013-10-09',
  expiryDate: '2024-03-14',
});

/** A passport of which only the MRZ is legible. Its holder was born in 1925 or in 2025. */
export const ambiguousCenturyLines = createMrzLines(
  encodePassportMrz({ ...passportData, birthDate: '1925-03-14' }),
);

export function parseLines({ frontLines = [], backLines = [] }: Partial<DocumentLines>) {
  return parseIdDocument({ frontLines, backLines, currentDate: SCAN_DATE });
}

/** Returns the document's type and the value of each field. */
export function parseValues(lines: Partial<DocumentLines>) {
  const { type, fields } = parseLines(lines);
  return { type, ...mapValues(fields, (field) => field?.value) };
}
