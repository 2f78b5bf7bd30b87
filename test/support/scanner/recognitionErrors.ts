import type { RecognizedLine } from '@/device/textRecognizer';
import { createLine } from '../../../dev/sampleCards/documentData';

export function createColumn(texts: string[]): RecognizedLine[] {
  return texts.map((text, lineIndex) => createLine(text, 60, 60 + lineIndex * 50));
}

/** A pharmacy prints the customer's tax code on its receipt. */
export const receiptLines = createColumn([
  'FARMACIA AL CASTORO',
  'VIA DEI FABBRI 11 TRIESTE (TS)',
  'DOCUMENTO COMMERCIALE',
  'TESSERA SANITARIA',
  'CODICE FISCALE FRRMRC62L02L424N',
  'TOTALE COMPLESSIVO 12,40',
  '07.01.2027 18:42 DOC. N. 0412-0087',
]);

/** Simulates misread lines. An empty replacement drops the line. */
export function replaceTexts(lines: RecognizedLine[], replacements: Record<string, string>) {
  const missingText = Object.keys(replacements).find(
    (key) => !lines.some(({ text }) => text === key),
  );
  if (missingText) throw new Error(`No line to replace: text=${missingText}`);
  return lines.map((line) => ({ ...line, text: replacements[line.text] ?? line.text }));
}

/** Returns the bounding boxes that the lines have in a photo rotated clockwise. */
export function rotateLines(lines: RecognizedLine[], degrees: number): RecognizedLine[] {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return lines.map(({ text, frame }) => {
    const corners = [frame.left, frame.right].flatMap((x) =>
      [frame.top, frame.bottom].map((y) => ({ x, y })),
    );
    const xs = corners.map(({ x, y }) => x * cos - y * sin);
    const ys = corners.map(({ x, y }) => x * sin + y * cos);
    return {
      text,
      frame: {
        left: Math.min(...xs),
        top: Math.min(...ys),
        right: Math.max(...xs),
        bottom: Math.max(...ys),
      },
    };
  });
}
