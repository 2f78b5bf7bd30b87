import type { RecognizedLine } from '@/device/textRecognizer';

/** What a fictional document says. Dates are `YYYY-MM-DD`. */
export interface DocumentData {
  lastName: string;
  firstName: string;
  sex: 'M' | 'F';
  birthDate: string;
  birthPlace: string;
  birthProvince: string;
  taxCode: string;
  /** As an identity card prints it. */
  address: string;
  documentNumber: string;
  issuer: string;
  issueDate: string;
  expiryDate: string;
}

/** The lines that an error-free text recogniser returns for each side of a document. */
export interface DocumentLines {
  frontLines: RecognizedLine[];
  backLines: RecognizedLine[];
}

const CHARACTER_ASPECT_RATIO = 0.62;

/** Creates a line of a photo that is about 1280 by 800 px. */
export function createLine(text: string, left: number, top: number, height = 26): RecognizedLine {
  const right = left + Math.round(text.length * height * CHARACTER_ASPECT_RATIO);
  return { text, frame: { left, top, right, bottom: top + height } };
}

export function createLabel(text: string, left: number, top: number): RecognizedLine {
  return createLine(text, left, top, 16);
}

export function formatBirthPlace({ birthPlace, birthProvince }: DocumentData): string {
  return birthProvince ? `${birthPlace} (${birthProvince})` : birthPlace;
}
