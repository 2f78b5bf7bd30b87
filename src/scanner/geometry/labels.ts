import { minBy } from 'es-toolkit/array';
import { deburr } from 'es-toolkit/string';
import type { RecognizedLine } from '@/device/textRecognizer';
import { convertToLetters } from '../text/lookAlikes';
import { getCenterY, getHeight, isSameRow } from './frames';

const MAX_GAP_IN_HEIGHTS = 1.5;
const MAX_INDENT_IN_HEIGHTS = 3;

/** Returns the form in which labels are matched: "N0me / Name (2)" gives `NOMENAME`. */
export function toLabelKey(text: string): string {
  return convertToLetters(deburr(text).replace(/\b\d+\b/g, '')).replace(/[^A-Z]/g, '');
}

function findLineBelow(lines: RecognizedLine[], line: RecognizedLine): RecognizedLine | undefined {
  const linesBelow = lines.filter((other) => {
    const height = Math.max(getHeight(line), getHeight(other));
    return (
      getCenterY(other) - getCenterY(line) > height / 3 &&
      other.frame.top - line.frame.bottom < MAX_GAP_IN_HEIGHTS * height &&
      Math.abs(other.frame.left - line.frame.left) < MAX_INDENT_IN_HEIGHTS * height
    );
  });
  return minBy(linesBelow, getCenterY);
}

/**
 * Returns the text of the lines under the last line that matches `label`, down to the next one
 * that matches any of `allLabels`. `lines` is ordered from top to bottom.
 */
export function listTextsBelow(
  lines: RecognizedLine[],
  label: RegExp,
  allLabels: RegExp[],
): string[] {
  const texts: string[] = [];
  const labelLine = lines.findLast(({ text }) => label.test(toLabelKey(text)));
  const isLabel = ({ text }: RecognizedLine): boolean =>
    allLabels.some((other) => other.test(toLabelKey(text)));
  let line = labelLine && findLineBelow(lines, labelLine);
  while (line && !isLabel(line)) {
    texts.push(line.text);
    line = findLineBelow(lines, line);
  }
  return texts;
}

/** Returns what follows `prefix` in its line or, when nothing does, in the next line of its row. */
export function findTextBeside(lines: RecognizedLine[], prefix: RegExp): string | undefined {
  const labelLine = lines.find(({ text }) => prefix.test(text));
  if (!labelLine) return undefined;

  const remainder = labelLine.text.replace(prefix, '');
  if (/[\p{L}\d]/u.test(remainder)) return remainder;
  const linesBeside = lines.filter(
    (line) =>
      isSameRow(line, labelLine) && line.frame.left > labelLine.frame.left + getHeight(labelLine),
  );
  return minBy(linesBeside, ({ frame }) => frame.left)?.text;
}
