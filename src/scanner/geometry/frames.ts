import type { RecognizedLine } from '@/device/textRecognizer';

const MAX_ROW_OFFSET_IN_HEIGHTS = 0.6;

export function getWidth({ frame }: RecognizedLine): number {
  return frame.right - frame.left;
}

export function getHeight({ frame }: RecognizedLine): number {
  return frame.bottom - frame.top;
}

export function getCenterX({ frame }: RecognizedLine): number {
  return (frame.left + frame.right) / 2;
}

export function getCenterY({ frame }: RecognizedLine): number {
  return (frame.top + frame.bottom) / 2;
}

export function isSameRow(line: RecognizedLine, otherLine: RecognizedLine): boolean {
  const maxOffset = MAX_ROW_OFFSET_IN_HEIGHTS * Math.max(getHeight(line), getHeight(otherLine));
  return Math.abs(getCenterY(line) - getCenterY(otherLine)) < maxOffset;
}
