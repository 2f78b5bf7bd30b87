import type { AppDependencies } from '@/device/appDependencies';
import { toHex } from '@/lib/toHex';
import { MAX_PHOTO_BYTES } from '@/shared/model/limits';
import type { Photo } from '@/shared/model/media';
import { consumeImage, type ImageDependencies } from './consumeImage';

const JPEG_OPTIONS = { maxSidePx: 2000, quality: 0.8 };

export interface PreparedPhoto {
  photo: Photo;
  jpegBytes: Uint8Array;
}

type PhotoProblem = 'too_large' | 'unreadable' | 'draft_not_saved';
export type PhotoResult = PreparedPhoto | { problem: PhotoProblem };
export type PhotoDependencies = ImageDependencies &
  Pick<AppDependencies, 'cryptography' | 'crashReporter'>;

/** Re-encodes the temporary file at `uri`, which drops its location data, and deletes it. */
export async function preparePhoto(
  uri: string,
  dependencies: PhotoDependencies,
): Promise<PhotoResult> {
  const { temporaryImages, cryptography, crashReporter } = dependencies;
  try {
    const { width, height, jpegBytes } = await consumeImage(
      uri,
      JPEG_OPTIONS,
      dependencies,
      async (jpeg) => ({
        ...jpeg,
        jpegBytes: await temporaryImages.readBytes(jpeg.uri),
      }),
    );
    if (jpegBytes.byteLength > MAX_PHOTO_BYTES) return { problem: 'too_large' };

    const sha256 = toHex(await cryptography.computeSha256(jpegBytes));
    return {
      photo: { id: cryptography.createUuid(), sha256, remoteKey: null, width, height },
      jpegBytes,
    };
  } catch (error) {
    crashReporter.reportError(error, 'preparePhoto');
    return { problem: 'unreadable' };
  }
}
