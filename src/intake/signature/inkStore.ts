import { clamp } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { fitStrokes, type Point, type Size, type Stroke } from './strokes';

interface InkState {
  strokes: Stroke[];
  /** Null until the canvas is laid out. */
  canvasSize: Size | null;
  /** True while the pad is rotated by 180 degrees, to face someone across the table. */
  isRotated: boolean;
  /** `touch` is relative to the corner of the canvas that is at the screen's top left. */
  startStroke: (touch: Point) => void;
  extendStroke: (touch: Point) => void;
  clearStrokes: () => void;
  resizeCanvas: (size: Size) => void;
  toggleRotation: () => void;
}

export type InkStore = StoreApi<InkState>;

function toCanvasPoint(touch: Point, { canvasSize, isRotated }: InkState): Point {
  if (!canvasSize) return { x: touch.x, y: touch.y };
  // A finger that slides off the canvas must not add ink that the signer cannot see.
  const x = clamp(touch.x, 0, canvasSize.width);
  const y = clamp(touch.y, 0, canvasSize.height);
  return isRotated ? { x: canvasSize.width - x, y: canvasSize.height - y } : { x, y };
}

/** Holds the ink of one pad outside React state, so that drawing re-renders only the canvas. */
export function createInkStore(): InkStore {
  return createStore<InkState>((set, get) => ({
    strokes: [],
    canvasSize: null,
    isRotated: false,

    startStroke: (touch) => set({ strokes: [...get().strokes, [toCanvasPoint(touch, get())]] }),

    extendStroke(touch) {
      const { strokes } = get();
      const activeStroke = [...(strokes.at(-1) ?? []), toCanvasPoint(touch, get())];
      set({ strokes: [...strokes.slice(0, -1), activeStroke] });
    },

    clearStrokes: () => set({ strokes: [] }),

    resizeCanvas(size) {
      // A layout pass during a rotation can report an empty size, which would collapse the ink.
      if (size.width === 0 || size.height === 0 || isEqual(size, get().canvasSize)) return;
      set({ canvasSize: size, strokes: fitStrokes(get().strokes, size) });
    },

    toggleRotation: () => set({ isRotated: !get().isRotated }),
  }));
}
