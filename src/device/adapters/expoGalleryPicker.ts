import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import type { GalleryPicker } from '../galleryPicker';

function getPickedUri(result: ImagePickerResult): string | null {
  return result.assets?.[0]?.uri ?? null;
}

export const expoGalleryPicker: GalleryPicker = {
  pickImage: async () => getPickedUri(await launchImageLibraryAsync({ mediaTypes: ['images'] })),

  async takePendingImage() {
    const result = await getPendingResultAsync();
    // A pick that failed has `code` and `message` in place of `assets`.
    return result && 'assets' in result ? getPickedUri(result) : null;
  },
};
