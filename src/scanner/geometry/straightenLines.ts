import { maxBy } from 'es-toolkit/array';
import { median, range, sumBy } from 'es-toolkit/math';
import type { RecognizedLine } from '@/device/textRecognizer';
import { getCenterX, getCenterY, getHeight, getWidth } from './frames';

const MAX_TILT_DEGREES = 15;
/** Smallest first, so that a tie keeps the smaller correction. */
const TILTS_DEGREES = range(1, MAX_TILT_DEGREES + 1).flatMap((degrees) => [degrees, -degrees]);
/** The pairs among four lines. Fewer can align by chance. */
const MIN_ALIGNED_PAIR_COUNT = 6;

/** Returns the frame that `line` has once a clockwise rotation of the text is undone. */
function unrotateLine(line: RecognizedLine, degrees: number): RecognizedLine {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  const x = getCenterX(line) * cos + getCenterY(line) * sin;
  const y = getCenterY(line) * cos - getCenterX(line) * sin;

  // A frame is the bounding box of the rotated text. Solve for the size of the text itself.
  const determinant = cos ** 2 - sin ** 2;
  const width = (getWidth(line) * Math.abs(cos) - getHeight(line) * Math.abs(sin)) / determinant;
  const height = (getHeight(line) * Math.abs(cos) - getWidth(line) * Math.abs(sin)) / determinant;
  return {
    text: line.text,
    frame: {
      left: x - width / 2,
      top: y - height / 2,
      right: x + width / 2,
      bottom: y + height / 2,
    },
  };
}

function countLeftAlignedPairs(lines: RecognizedLine[], tolerance: number): number {
  const pairCount = sumBy(
    lines.map(({ frame }, index) =>
      lines.slice(0, index).filter((other) => Math.abs(other.frame.left - frame.left) < tolerance),
    ),
    (alignedLines) => alignedLines.length,
  );
  return pairCount < MIN_ALIGNED_PAIR_COUNT ? 0 : pairCount;
}

/**
 * Undoes the rotation of a tilted, sideways or upside-down photo: a phone held flat over a table
 * cannot sense its orientation. Documents align their text on the left, so the correct angle is
 * the one that aligns the most left edges.
 */
export function straightenLines(lines: RecognizedLine[]): RecognizedLine[] {
  const isSideways = sumBy(lines, getHeight) > sumBy(lines, getWidth);
  const getLength = isSideways ? getHeight : getWidth;
  const characterWidth = median(lines.map((line) => getLength(line) / line.text.length));

  const candidates = (isSideways ? [90, 270] : [0, 180])
    .flatMap((quarterTurn) => [quarterTurn, ...TILTS_DEGREES.map((tilt) => quarterTurn + tilt)])
    .map((degrees) => lines.map((line) => unrotateLine(line, degrees)))
    .filter((candidate) => candidate.every((line) => getHeight(line) > 0));
  return (
    maxBy(candidates, (candidate) => countLeftAlignedPairs(candidate, characterWidth / 2)) ?? lines
  );
}
