import type { AppDependencies } from '@/device/appDependencies';
import type { RecognizedLine } from '@/device/textRecognizer';
import { consumeImage, type ImageDependencies } from '@/intake/photo/consumeImage';

/** A larger bitmap can exhaust a phone's memory, and the small print of a card needs no more. */
const JPEG_OPTIONS = { maxSidePx: 2048, quality: 0.95 };

/** Reads the text of the temporary file at `uri` on the device, and deletes the file. */
export function recognizePhoto(
  uri: string,
  dependencies: ImageDependencies & Pick<AppDependencies, 'textRecognizer'>,
): Promise<RecognizedLine[]> {
  return consumeImage(uri, JPEG_OPTIONS, dependencies, (jpeg) =>
    dependencies.textRecognizer.recognizeLines(jpeg.uri),
  );
}
