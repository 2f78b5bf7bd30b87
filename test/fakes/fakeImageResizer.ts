import { type CropRegion, type JpegOptions, limitImageSize } from '@/device/imageResizer';
import type { ImageSize } from '@/device/temporaryImages';
import type { FakeTemporaryImages } from './fakeTemporaryImages';

function isInside({ left, top, width, height }: CropRegion, size: ImageSize) {
  return left >= 0 && top >= 0 && left + width <= size.width && top + height <= size.height;
}

export function createFakeImageResizer(temporaryImages: FakeTemporaryImages) {
  /** The options of every `createJpeg` call. */
  const calls: JpegOptions[] = [];

  function decodeImage(uri: string) {
    const image = temporaryImages.getImage(uri);
    if (image.isCorrupt) throw new Error(`Cannot decode the image: uri=${uri}`);
    return image;
  }

  return {
    calls,
    async getUprightSize(uri: string) {
      const { width, height } = decodeImage(uri);
      return { width, height };
    },
    async createJpeg(uri: string, options: JpegOptions) {
      calls.push(options);
      const image = decodeImage(uri);
      if (options.crop && !isInside(options.crop, image)) {
        throw new Error(`crop is outside the image: ${JSON.stringify(options.crop)}`);
      }
      const size = limitImageSize(options.crop ?? image, options.maxSidePx);
      return temporaryImages.addImage({ ...image, ...size });
    },
  };
}
