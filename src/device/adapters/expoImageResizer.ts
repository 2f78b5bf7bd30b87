import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { type ImageResizer, limitImageSize } from '../imageResizer';

export const expoImageResizer: ImageResizer = {
  async createJpeg(uri, { maxSidePx, quality }) {
    const context = ImageManipulator.manipulate(uri);
    let uprightImage: ImageRef | undefined;
    let resizedImage: ImageRef | undefined;
    try {
      // Only a rendered image knows its size after the EXIF rotation.
      uprightImage = await context.renderAsync();
      context.resize(limitImageSize(uprightImage, maxSidePx));
      resizedImage = await context.renderAsync();
      return await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    } finally {
      // A 12-megapixel bitmap takes 48 MB, too much to leave to the garbage collector.
      uprightImage?.release();
      resizedImage?.release();
      context.release();
    }
  },
};
