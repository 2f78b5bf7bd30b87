import { windowed } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

// Coordinates and lengths are in dp, from the canvas's top left corner.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The points from one touch to its release. */
export type Stroke = Point[];

const MIN_SIGNATURE_LENGTH = 50;
/** The share of a resized canvas that existing strokes may fill. */
const MAX_FILL_RATIO = 0.92;

function listSegments(stroke: Stroke): [Point, Point][] {
  return windowed(stroke, 2) as [Point, Point][];
}

/** Sums all strokes. The distance between two strokes does not count. */
export function isSignatureLongEnough(strokes: Stroke[]): boolean {
  const length = sumBy(strokes.flatMap(listSegments), ([start, end]) =>
    Math.hypot(end.x - start.x, end.y - start.y),
  );
  return length > MIN_SIGNATURE_LENGTH;
}

/** `strokes` must hold at least one point. */
export function computeBounds(strokes: Stroke[]): Point & Size {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of strokes.flat()) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Centres `strokes` in a canvas of `size`, and shrinks them uniformly only if they overflow it. */
export function fitStrokes(strokes: Stroke[], size: Size): Stroke[] {
  if (strokes.length === 0) return strokes;
  const bounds = computeBounds(strokes);
  const scale = Math.min(
    1,
    (size.width * MAX_FILL_RATIO) / bounds.width,
    (size.height * MAX_FILL_RATIO) / bounds.height,
  );
  return strokes.map((stroke) =>
    stroke.map(({ x, y }) => ({
      x: size.width / 2 + (x - bounds.x - bounds.width / 2) * scale,
      y: size.height / 2 + (y - bounds.y - bounds.height / 2) * scale,
    })),
  );
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function formatStroke(stroke: Stroke): string {
  const firstPoint = stroke[0];
  const lastPoint = stroke.at(-1);
  if (!firstPoint || !lastPoint) return '';
  const curves = listSegments(stroke).map(([start, end]) => {
    const midpoint = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
    return `Q${formatPoint(start)} ${formatPoint(midpoint)}`;
  });
  return `M${formatPoint(firstPoint)}${curves.join('')}L${formatPoint(lastPoint)}`;
}

/**
 * Returns SVG path data. Curves join the midpoints of the sampled segments, which removes their
 * corners. A single point becomes a line of zero length, which a round cap draws as a dot.
 */
export function buildSvgPath(strokes: Stroke[]): string {
  return strokes.map(formatStroke).join('');
}
