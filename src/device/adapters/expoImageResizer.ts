import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { type ImageResizer, limitImageSize } from '../imageResizer';
import type { ImageSize } from '../temporaryImages';

// A context and an image each hold a native bitmap, 48 MB for a 12-megapixel photo. The two
// `with` functions release them without waiting for the garbage collector.

async function withContext<Result>(
  uri: string,
  task: (context: ImageManipulatorContext) => Promise<Result>,
): Promise<Result> {
  const context = ImageManipulator.manipulate(uri);
  try {
    return await task(context);
  } finally {
    context.release();
  }
}

async function withRenderedImage<Result>(
  context: ImageManipulatorContext,
  task: (image: ImageRef) => Result | Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync();
  try {
    return await task(image);
  } finally {
    image.release();
  }
}

function measureImage(context: ImageManipulatorContext): Promise<ImageSize> {
  return withRenderedImage(context, ({ width, height }) => ({ width, height }));
}

export const expoImageResizer: ImageResizer = {
  getUprightSize: (uri) => withContext(uri, measureImage),

  createJpeg: (uri, { crop, maxSidePx, quality }) =>
    withContext(uri, async (context) => {
      if (crop) {
        const { left, top, width, height } = crop;
        context.crop({ originX: left, originY: top, width, height });
      }
      context.resize(limitImageSize(crop ?? (await measureImage(context)), maxSidePx));
      return withRenderedImage(context, (image) =>
        image.saveAsync({ format: SaveFormat.JPEG, compress: quality }),
      );
    }),
};
