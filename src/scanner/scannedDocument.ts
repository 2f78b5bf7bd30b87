import type { RecognizedLine } from '@/device/textRecognizer';
import type { IdDocumentType } from '@/shared/model/options';

export type ScannedFieldName =
  | 'lastName'
  | 'firstName'
  | 'sex'
  | 'birthDate'
  | 'birthPlace'
  | 'taxCode'
  | 'address'
  | 'documentNumber'
  | 'issuer'
  | 'issueDate'
  | 'expiryDate';

export interface ScannedField {
  /** In capitals, as documents print it. A date is `YYYY-MM-DD`. */
  value: string;
  /** From 0 to 1. */
  confidence: number;
  /** The same birth date a century later, when nothing rules it out. The user must then choose. */
  alternativeValue?: string;
}

export type ScannedFields = Partial<Record<ScannedFieldName, ScannedField>>;

/** A health card gives personal details, but it is not an identity document. */
export type ScannedDocumentType = IdDocumentType | 'health_card';

export interface ScannedDocument {
  /** Null when neither side is a known document. `fields` is then empty. */
  type: ScannedDocumentType | null;
  fields: ScannedFields;
}

export interface ScanInput {
  frontLines: RecognizedLine[];
  backLines: RecognizedLine[];
  /** `YYYY-MM-DD`. */
  currentDate: string;
}
