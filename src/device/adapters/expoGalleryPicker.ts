import { delay } from 'es-toolkit/promise';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { GalleryPicker } from '../galleryPicker';

/**
 * iOS returns the result while the picker is still closing. A modal under it that unmounts in that
 * time is not dismissed, and stays on screen with no way to close it.
 */
const IOS_DISMISSAL_DURATION_MS = 700;

function getPickedUri(result: ImagePickerResult): string | null {
  return result.assets?.[0]?.uri ?? null;
}

export const expoGalleryPicker: GalleryPicker = {
  async pickImage() {
    const result = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    if (Platform.OS === 'ios') await delay(IOS_DISMISSAL_DURATION_MS);
    return getPickedUri(result);
  },

  async takePendingImage() {
    const result = await getPendingResultAsync();
    // A pick that failed has `code` and `message` in place of `assets`.
    return result && 'assets' in result ? getPickedUri(result) : null;
  },
};
