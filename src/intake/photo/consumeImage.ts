import type { AppDependencies } from '@/device/appDependencies';
import type { JpegOptions } from '@/device/imageResizer';
import type { TemporaryImage } from '@/device/temporaryImages';

export type ImageDependencies = Pick<AppDependencies, 'imageResizer' | 'temporaryImages'>;

/**
 * Passes a scaled JPEG copy of the temporary file at `uri` to `readJpeg`. Both files are
 * unencrypted, so both are deleted, whether or not any step fails.
 */
export async function consumeImage<Result>(
  uri: string,
  options: JpegOptions,
  { imageResizer, temporaryImages }: ImageDependencies,
  readJpeg: (jpeg: TemporaryImage) => Promise<Result>,
): Promise<Result> {
  const uris = [uri];
  try {
    const jpeg = await imageResizer.createJpeg(uri, options);
    uris.push(jpeg.uri);
    return await readJpeg(jpeg);
  } finally {
    await Promise.all(uris.map((fileUri) => temporaryImages.deleteImage(fileUri)));
  }
}
