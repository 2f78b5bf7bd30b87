import { type JpegOptions, limitImageSize } from '@/device/imageResizer';
import type { FakeTemporaryImages } from './fakeTemporaryImages';

export function createFakeImageResizer(temporaryImages: FakeTemporaryImages) {
  /** The options of every `createJpeg` call. */
  const calls: JpegOptions[] = [];
  return {
    calls,
    async createJpeg(uri: string, options: JpegOptions) {
      calls.push(options);
      const image = temporaryImages.getImage(uri);
      if (image.isCorrupt) throw new Error(`Cannot decode the image: uri=${uri}`);
      return temporaryImages.addImage({ ...image, ...limitImageSize(image, options.maxSidePx) });
    },
  };
}
