import type { ImageSize, TemporaryImage } from './temporaryImages';

export interface JpegOptions {
  /** A longer side is scaled down to this length. A smaller image is never enlarged. */
  maxSidePx: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageResizer {
  /** Writes a new upright JPEG with no metadata. The file at `uri` stays. */
  createJpeg(uri: string, options: JpegOptions): Promise<TemporaryImage>;
}

/** Returns `size` with its longer side at most `maxSidePx` and its aspect ratio unchanged. */
export function limitImageSize({ width, height }: ImageSize, maxSidePx: number): ImageSize {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  const scaleSide = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}
