import { PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import { buildSvgPath, computeBounds, type Stroke } from '@/intake/signature/strokes';
import { signatureColors } from '@/theme';

export const STROKE_WIDTH = 3;
/** A large signature gets a wider stroke, so that it stays legible when it is shown small. */
const MIN_STROKE_WIDTH_RATIO = 1 / 110;
const MAX_PIXELS_PER_DP = 3;
/** At four bytes a pixel, the PNG stays under `MAX_SIGNATURE_BYTES` even if nothing compresses. */
const MAX_PIXEL_COUNT = 250_000;

/** Draws `strokes` offscreen, cropped to their bounds. */
export function renderSignaturePng(strokes: Stroke[]): Uint8Array {
  const bounds = computeBounds(strokes);
  const longestSide = Math.max(bounds.width, bounds.height);
  const strokeWidth = Math.max(STROKE_WIDTH, longestSide * MIN_STROKE_WIDTH_RATIO);
  const margin = 2 * strokeWidth;
  const width = bounds.width + 2 * margin;
  const height = bounds.height + 2 * margin;
  const scale = Math.min(MAX_PIXELS_PER_DP, Math.sqrt(MAX_PIXEL_COUNT / (width * height)));

  const surface = Skia.Surface.Make(Math.floor(width * scale), Math.floor(height * scale));
  const path = Skia.Path.MakeFromSVGString(buildSvgPath(strokes));
  if (!surface || !path) throw new Error(`Cannot render: width=${width}, height=${height}`);

  const paint = Skia.Paint();
  paint.setColor(Skia.Color(signatureColors.ink));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(strokeWidth);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);

  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(signatureColors.background));
  canvas.scale(scale, scale);
  canvas.translate(margin - bounds.x, margin - bounds.y);
  canvas.drawPath(path, paint);
  surface.flush();

  const image = surface.makeImageSnapshot();
  try {
    return image.encodeToBytes();
  } finally {
    for (const resource of [image, paint, path, surface]) resource.dispose();
  }
}
