import { expect, it } from 'vitest';
import { createInkStore } from './inkStore';
import { computeBounds } from './strokes';

const canvasSize = { width: 600, height: 200 };

function createInk() {
  const store = createInkStore();
  store.getState().resizeCanvas(canvasSize);
  return { ...store.getState(), getStrokes: () => store.getState().strokes };
}

it('extends only the last stroke', () => {
  const ink = createInk();
  ink.startStroke({ x: 1, y: 1 });
  ink.startStroke({ x: 2, y: 2 });
  ink.extendStroke({ x: 3, y: 3 });
  expect(ink.getStrokes().map((stroke) => stroke.length)).toEqual([1, 2]);
});

it('clamps a touch outside the canvas to its edge', () => {
  const ink = createInk();
  ink.startStroke({ x: -40, y: 900 });
  expect(ink.getStrokes()).toEqual([[{ x: 0, y: 200 }]]);
});

it('stores a touch on a rotated pad upright for the signer', () => {
  const ink = createInk();
  ink.toggleRotation();
  ink.startStroke({ x: 590, y: 180 });
  expect(ink.getStrokes()).toEqual([[{ x: 10, y: 20 }]]);
});

it('shrinks the ink into a narrower canvas', () => {
  const ink = createInk();
  ink.startStroke({ x: 20, y: 100 });
  ink.extendStroke({ x: 580, y: 100 });
  ink.resizeCanvas({ width: 300, height: 400 });
  expect(computeBounds(ink.getStrokes()).width).toBeCloseTo(276);
});

it.each([canvasSize, { width: 0, height: 0 }])(
  'leaves the ink in place on a layout of %o',
  (size) => {
    const ink = createInk();
    ink.startStroke({ x: 20, y: 30 });
    ink.resizeCanvas(size);
    expect(ink.getStrokes()).toEqual([[{ x: 20, y: 30 }]]);
  },
);
