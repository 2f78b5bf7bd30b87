import type { RecognizedLine } from '@/device/textRecognizer';
import type { ScannedDocumentType, ScannedFieldName } from '../scannedDocument';
import { findDates } from '../text/printedDates';

/** `birthDate` is `YYMMDD` where the document prints no century. */
export type PrintedFields = Partial<Record<Exclude<ScannedFieldName, 'taxCode'>, string>>;

/** The print on one side of a document. The MRZ and the tax code are read apart from it. */
export interface Layout {
  type: ScannedDocumentType;
  /** The labels that tell this side from any other, as `toLabelKey` writes them. */
  keywords: RegExp[];
  /** `lines` is upright and ordered from top to bottom. */
  readFields(lines: RecognizedLine[]): PrintedFields;
}

/** Three dates on a side need no labels: birth precedes issue, and issue precedes expiry. */
export function assignDatesByOrder(texts: string[]): PrintedFields {
  const dates = findDates(texts).sort();
  const [birthDate, issueDate, expiryDate] = dates;
  return dates.length === 3 ? { birthDate, issueDate, expiryDate } : {};
}
