import type { ImageSize } from '@/device/temporaryImages';
import type { RecognizedLine } from '@/device/textRecognizer';

const CARD = { width: 1280, height: 808, radius: 48 };
const CARD_PHOTO = { left: 60, top: 230, width: 340, height: 440 };
/** Lines up to this height are printed labels, and taller ones are values. */
const MAX_LABEL_HEIGHT = 16;
/** A head and shoulders in a box of 300 by 400. */
const SILHOUETTE_PATH =
  'M150 78c-38 0-62 30-62 72 0 30 14 58 36 70v26C70 260 26 278 20 400h260c-6-122-50-140-104-154v-26c22-12 36-40 36-70 0-42-24-72-62-72z';

type Context = CanvasRenderingContext2D;

function fillGradient(context: Context, size: ImageSize, colors: string[]): void {
  const gradient = context.createLinearGradient(0, 0, size.width, size.height);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  context.fillStyle = gradient;
  context.fillRect(0, 0, size.width, size.height);
}

export function drawPortrait(context: Context, size: ImageSize): void {
  fillGradient(context, size, ['#CBD3E0', '#97A3B8']);
  const scale = Math.min(size.width / 260, size.height / 400);
  context.save();
  context.transform(scale, 0, 0, scale, size.width / 2 - 150 * scale, size.height - 400 * scale);
  context.fillStyle = '#56637D';
  context.fill(new Path2D(SILHOUETTE_PATH));
  context.restore();
}

function drawSecurityPattern(context: Context): void {
  context.strokeStyle = '#5C7FB022';
  context.lineWidth = 2;
  for (let top = -40; top < CARD.height + 40; top += 16) {
    context.beginPath();
    for (let x = 0; x <= CARD.width; x += 10) {
      context.lineTo(x, top + 30 * Math.sin(x / 110 + top / 130));
    }
    context.stroke();
  }
}

function drawFrontArtwork(context: Context): void {
  context.save();
  context.fillStyle = '#27479E';
  context.fillRect(60, 40, 210, 124);
  context.textAlign = 'center';
  context.font = '64px Inter_700Bold';
  context.fillStyle = '#FFFFFF';
  context.fillText('IT', 165, 125);
  context.font = '40px Inter_700Bold';
  context.fillStyle = '#B3261E99';
  context.fillText('FACSIMILE', 230, 745);
  context.translate(CARD_PHOTO.left, CARD_PHOTO.top);
  drawPortrait(context, CARD_PHOTO);
  context.restore();
}

function drawLine(context: Context, { text, frame }: RecognizedLine): void {
  const height = frame.bottom - frame.top;
  const isLabel = height <= MAX_LABEL_HEIGHT;
  const isMrz = text.includes('<');
  context.fillStyle = isLabel ? '#46618F' : '#161C2C';
  context.font = `${height * 1.2}px ${isMrz ? 'JetBrainsMono_400Regular' : 'Inter_600SemiBold'}`;
  context.letterSpacing = isMrz ? '10px' : '0px';
  context.fillText(text, frame.left, frame.bottom - (isMrz ? 24 : 0));
}

/** Draws a card that lies in the middle of a table. `lines` are in the card's own pixels. */
export function drawCardOnTable(context: Context, lines: RecognizedLine[], isFront: boolean): void {
  const { width, height } = context.canvas;
  fillGradient(context, context.canvas, ['#4A3B2F', '#2A211B']);

  const scale = 0.66 * Math.min(width / CARD.width, height / CARD.height);
  context.save();
  context.translate(width / 2, height / 2);
  context.rotate(-0.012);
  context.scale(scale, scale);
  context.translate(-CARD.width / 2, -CARD.height / 2);
  context.beginPath();
  context.roundRect(0, 0, CARD.width, CARD.height, CARD.radius);
  context.clip();

  fillGradient(context, CARD, ['#DCEBE4', '#F4F3EE', '#F0DEDD']);
  drawSecurityPattern(context);
  if (isFront) drawFrontArtwork(context);
  lines.forEach((line) => drawLine(context, line));
  context.restore();
}
