import { sum } from 'es-toolkit/math';
import type { RecognizedLine } from '@/device/textRecognizer';
import { foldText } from '@/shared/text/searchText';
import { createLine, type DocumentData } from './documentData';

const CHECK_DIGIT_WEIGHTS = [7, 3, 1];

function computeCheckDigit(text: string): number {
  const products = Array.from(
    text.replaceAll('<', '0'),
    (character, index) => parseInt(character, 36) * (CHECK_DIGIT_WEIGHTS[index % 3] ?? 0),
  );
  return sum(products) % 10;
}

export function appendCheckDigit(text: string): string {
  return text + computeCheckDigit(text);
}

function encodeFields(data: DocumentData): Record<'names' | 'number' | 'birth' | 'expiry', string> {
  const encodeName = (name: string): string => foldText(name).toUpperCase().replace(/[ -]/g, '<');
  const encodeDate = (date: string): string => appendCheckDigit(date.replaceAll('-', '').slice(2));
  return {
    names: `${encodeName(data.lastName)}<<${encodeName(data.firstName)}`,
    number: appendCheckDigit(data.documentNumber.padEnd(9, '<')),
    birth: encodeDate(data.birthDate),
    expiry: encodeDate(data.expiryDate),
  };
}

function fitLength(text: string, length: number): string {
  return text.padEnd(length, '<').slice(0, length);
}

/** Places the rows of a machine-readable zone at the bottom of the photo. */
export function createMrzLines(rows: string[]): RecognizedLine[] {
  return rows.map((row, rowIndex) => createLine(row, 60, 800 - (rows.length - rowIndex) * 55, 40));
}

export function encodeCardMrz(data: DocumentData): string[] {
  const { names, number, birth, expiry } = encodeFields(data);
  const compositeDigit = computeCheckDigit(fitLength(number, 25) + birth + expiry);
  return [
    fitLength(`C<ITA${number}`, 30),
    fitLength(`${birth}${data.sex}${expiry}ITA`, 29) + compositeDigit,
    fitLength(names, 30),
  ];
}

export function encodePassportMrz(data: DocumentData, state = 'ITA'): string[] {
  const { names, number, birth, expiry } = encodeFields(data);
  const compositeDigit = computeCheckDigit(number + birth + expiry);
  return [
    fitLength(`P<${state}${names}`, 44),
    `${fitLength(`${number}${state}${birth}${data.sex}${expiry}`, 42)}0${compositeDigit}`,
  ];
}
