import { Directory, File, Paths } from 'expo-file-system';
import type { TemporaryImages } from '../temporaryImages';
import { deleteIfExists } from './deleteIfExists';

/** Where the three Expo modules write, in the cache directory. Each creates its own on demand. */
const IMAGE_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

export const expoTemporaryImages: TemporaryImages = {
  readBytes: async (uri) => new File(uri).bytes(),
  deleteImage: async (uri) => deleteIfExists(new File(uri)),
  async deleteAllImages() {
    IMAGE_DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
  },
};
