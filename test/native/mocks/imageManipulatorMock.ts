import type { ImageSize } from '@/device/temporaryImages';
import { createNativeModule } from './createNativeModule';

const SAVED_IMAGE_URI = 'file:///cache/ImageManipulator/saved.jpg';

export const imageManipulatorState = {
  /** The upright size of each file that can be decoded, by URI. */
  sourceSizes: new Map<string, ImageSize>(),
  unreleasedObjects: new Set<object>(),
  onSave: jest.fn(),
};

function createSharedObject<Members extends object>(members: Members) {
  const { unreleasedObjects } = imageManipulatorState;
  unreleasedObjects.add(members);
  return { ...members, release: () => unreleasedObjects.delete(members) };
}

/** Follows ImageManipulatorContext.kt: operations accumulate, and errors surface on render. */
function createContext(uri: string) {
  const { sourceSizes, onSave } = imageManipulatorState;
  let size = sourceSizes.get(uri);

  return createSharedObject({
    resize({ width, height }: ImageSize) {
      size &&= { width, height };
    },
    async renderAsync() {
      if (!size) throw new Error('Could not load the image');
      const savedImage = { ...size, uri: SAVED_IMAGE_URI };
      async function saveAsync(options: object) {
        onSave(options);
        return savedImage;
      }
      return createSharedObject({ ...size, saveAsync });
    },
  });
}

export const imageManipulatorModules = {
  ExpoImageManipulator: createNativeModule({ manipulate: createContext }),
};
