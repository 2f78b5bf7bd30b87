import { sortBy } from 'es-toolkit/array';
import type { RecognizedLine } from '@/device/textRecognizer';
import { getCenterY, getHeight, isSameRow } from './frames';

const MAX_OVERLAP_IN_HEIGHTS = 1.5;
const MAX_WORD_GAP_IN_HEIGHTS = 1.2;

function concatenateLines(line: RecognizedLine, next: RecognizedLine): RecognizedLine {
  return {
    text: `${line.text} ${next.text}`,
    frame: {
      left: line.frame.left,
      top: Math.min(line.frame.top, next.frame.top),
      right: next.frame.right,
      bottom: Math.max(line.frame.bottom, next.frame.bottom),
    },
  };
}

function joinLines(lines: RecognizedLine[], maxGapInHeights: number): RecognizedLine[] {
  const joinedLines: RecognizedLine[] = [];
  for (const next of sortBy(lines, [({ frame }) => frame.left])) {
    const line = joinedLines.find((candidate) => {
      const gapInHeights =
        (next.frame.left - candidate.frame.right) / Math.min(getHeight(candidate), getHeight(next));
      return (
        isSameRow(candidate, next) &&
        next.frame.left > candidate.frame.left &&
        gapInHeights > -MAX_OVERLAP_IN_HEIGHTS &&
        gapInHeights < maxGapInHeights
      );
    });
    if (line) joinedLines[joinedLines.indexOf(line)] = concatenateLines(line, next);
    else joinedLines.push(next);
  }
  return sortBy(joinedLines, [getCenterY]);
}

/** Joins the words of a phrase that the recogniser split. Returns the lines from top to bottom. */
export function joinWords(lines: RecognizedLine[]): RecognizedLine[] {
  return joinLines(lines, MAX_WORD_GAP_IN_HEIGHTS);
}

/** Returns the text of each row across all columns, from top to bottom. */
export function listRows(lines: RecognizedLine[]): string[] {
  return joinLines(lines, Infinity).map(({ text }) => text);
}
