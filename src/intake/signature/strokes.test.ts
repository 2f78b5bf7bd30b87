import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildSvgPath, computeBounds, fitStrokes, isSignatureLongEnough } from './strokes';

function createLine(length: number, y = 0) {
  return [
    { x: 0, y },
    { x: length, y },
  ];
}

describe('isSignatureLongEnough', () => {
  it.each([
    [20, false],
    [50, false],
    [50.5, true],
  ])('for a stroke of %d dp, returns %s', (length, expected) => {
    expect(isSignatureLongEnough([createLine(length)])).toBe(expected);
  });

  it('returns false for no strokes', () => {
    expect(isSignatureLongEnough([])).toBe(false);
  });

  it('sums the lengths of all strokes', () => {
    expect(isSignatureLongEnough([createLine(30), createLine(30, 10)])).toBe(true);
  });

  it('does not count the distance between strokes', () => {
    expect(isSignatureLongEnough([createLine(5), createLine(5, 300)])).toBe(false);
  });
});

describe('fitStrokes', () => {
  it('centres strokes that fit, at their own size', () => {
    const bounds = computeBounds(fitStrokes([createLine(100)], { width: 300, height: 200 }));
    expect(bounds).toEqual({ x: 100, y: 100, width: 100, height: 0 });
  });

  it('keeps the proportions of strokes that it shrinks', () => {
    const strokes = [createLine(600), createLine(600, 200)];
    const bounds = computeBounds(fitStrokes(strokes, { width: 300, height: 400 }));
    expect(bounds.width / bounds.height).toBeCloseTo(3);
  });

  it('puts every point inside the canvas', () => {
    const length = fc.integer({ min: 1, max: 1200 });
    const stroke = fc.array(fc.record({ x: length, y: length }), { minLength: 1 });
    fc.assert(
      fc.property(fc.array(stroke), length, length, (strokes, width, height) =>
        fitStrokes(strokes, { width, height })
          .flat()
          .every(({ x, y }) => x >= 0 && x <= width && y >= 0 && y <= height),
      ),
      { seed: 1 },
    );
  });
});

describe('buildSvgPath', () => {
  it('draws a single point as a line of zero length', () => {
    expect(buildSvgPath([[{ x: 4, y: 8 }]])).toBe('M4.0 8.0L4.0 8.0');
  });

  it('rounds a corner, with the corner as the control point', () => {
    expect(buildSvgPath([[...createLine(10), { x: 10, y: 10 }]])).toContain('Q10.0 0.0 10.0 5.0');
  });
});
