// Draws the images in assets/ from the cypress mark: npx tsx dev/generateIcons.ts
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import initializeCanvasKit, { type CanvasKit } from 'canvaskit-wasm';
import { CYPRESS_PATH, CYPRESS_VIEW_BOX_SIZE } from '@/theme/cypressPath';
import { palettes } from '@/theme/palettes';

interface IconDefinition {
  fileName: string;
  sizePx: number;
  /** The side of the mark's view box, as a fraction of `sizePx`. */
  markScale: number;
  markColor: string;
  backgroundColor?: string;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');
const { light, dark } = palettes;

const iconDefinitions: IconDefinition[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    markScale: 0.94,
    markColor: dark.accent,
    backgroundColor: dark.accentSurface,
  },
  // A launcher shows only the middle two thirds. A themed icon uses the same shape.
  { fileName: 'adaptive-icon.png', sizePx: 1024, markScale: 0.62, markColor: dark.accent },
  { fileName: 'notification-icon.png', sizePx: 96, markScale: 1.2, markColor: '#FFFFFF' },
  { fileName: 'splash-light.png', sizePx: 1024, markScale: 1, markColor: light.accent },
  { fileName: 'splash-dark.png', sizePx: 1024, markScale: 1, markColor: dark.accent },
];

function renderIcon(canvasKit: CanvasKit, definition: IconDefinition): Uint8Array {
  const { fileName, sizePx, markScale, markColor, backgroundColor = '#00000000' } = definition;
  const surface = canvasKit.MakeSurface(sizePx, sizePx);
  const markPath = canvasKit.Path.MakeFromSVGString(CYPRESS_PATH);
  if (!surface || !markPath) throw new Error(`Cannot draw the icon: fileName=${fileName}`);

  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(canvasKit.parseColorString(markColor));

  const marginPx = (sizePx * (1 - markScale)) / 2;
  const scale = (sizePx * markScale) / CYPRESS_VIEW_BOX_SIZE;
  const canvas = surface.getCanvas();
  canvas.clear(canvasKit.parseColorString(backgroundColor));
  canvas.translate(marginPx, marginPx);
  canvas.scale(scale, scale);
  canvas.drawPath(markPath, paint);

  const pngBytes = surface.makeImageSnapshot().encodeToBytes();
  if (!pngBytes) throw new Error(`Cannot encode the icon: fileName=${fileName}`);
  return pngBytes;
}

async function generateIcons(): Promise<void> {
  const canvasKit = await initializeCanvasKit();
  for (const definition of iconDefinitions) {
    const outputPath = path.join(OUTPUT_DIRECTORY, definition.fileName);
    writeFileSync(outputPath, renderIcon(canvasKit, definition));
  }
}

void generateIcons();
