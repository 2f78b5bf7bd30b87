import type { RecognizedLine } from '@/device/textRecognizer';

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

/** Returns whether `next` is in the same row as `line`, on its right. */
export function isRightOf(next: RecognizedLine, line: RecognizedLine): boolean {
  const tolerance = 0.6 * Math.max(getHeight(line), getHeight(next));
  return (
    Math.abs(getCenterY(next) - getCenterY(line)) < tolerance &&
    next.frame.left > Math.max(line.frame.left, line.frame.right - 2 * tolerance)
  );
}
