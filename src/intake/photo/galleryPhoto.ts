import type { AppDependencies } from '@/device/appDependencies';
import { type PhotoDependencies, type PhotoResult, preparePhoto } from './preparePhoto';

// Android can end the app while its gallery is open, and hands the pick to the next launch.

/** Holds the `localId` of the service that the open gallery belongs to. */
const PENDING_SERVICE_KEY = 'photo.pendingService';

type GalleryDependencies = PhotoDependencies &
  Pick<AppDependencies, 'galleryPicker' | 'secureStore'>;

async function prepareGalleryImage(
  getImageUri: () => Promise<string | null>,
  dependencies: GalleryDependencies,
): Promise<PhotoResult | null> {
  try {
    const uri = await getImageUri();
    return uri === null ? null : await preparePhoto(uri, dependencies);
  } catch (error) {
    dependencies.crashReporter.reportError(error, 'pickPhoto');
    return { problem: 'unreadable' };
  }
}

/** Saves the draft, then opens the gallery. Resolves to null when the user cancels. */
export async function pickGalleryPhoto(
  { localId, flushDraft }: { localId: string; flushDraft: () => Promise<boolean> },
  dependencies: GalleryDependencies,
): Promise<PhotoResult | null> {
  const { galleryPicker, secureStore, temporaryImages } = dependencies;
  if (!(await flushDraft())) return { problem: 'draft_not_saved' };

  return prepareGalleryImage(async () => {
    // Another service's unclaimed pick must not be recovered into this one later.
    const unclaimedUri = await galleryPicker.takePendingImage();
    if (unclaimedUri) await temporaryImages.deleteImage(unclaimedUri);
    await secureStore.setItem(PENDING_SERVICE_KEY, localId);
    return galleryPicker.pickImage();
  }, dependencies);
}

/** Resolves to the photo that was picked for this service before the app was ended, or to null. */
export async function recoverGalleryPhoto(
  localId: string,
  dependencies: GalleryDependencies,
): Promise<PhotoResult | null> {
  const { galleryPicker, secureStore, crashReporter } = dependencies;
  const pendingLocalId = await secureStore
    .getItem(PENDING_SERVICE_KEY)
    .catch((error: unknown) => crashReporter.reportError(error, 'recoverPhoto'));
  if (pendingLocalId !== localId) return null;
  return prepareGalleryImage(() => galleryPicker.takePendingImage(), dependencies);
}
