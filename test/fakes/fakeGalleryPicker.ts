import type { FakeImage, FakeTemporaryImages } from './fakeTemporaryImages';

export function createFakeGalleryPicker(temporaryImages: FakeTemporaryImages) {
  const queuedPicks: Partial<FakeImage>[] = [];
  const pendingUris: string[] = [];
  return {
    async pickImage() {
      const image = queuedPicks.shift();
      return image ? temporaryImages.addImage(image).uri : null;
    },
    takePendingImage: async () => pendingUris.shift() ?? null,
    /** Sets the next pick. With none queued, the user cancels. */
    queuePick: (image: Partial<FakeImage> = {}) => void queuedPicks.push(image),
    /** Simulates a pick that ended after Android destroyed the activity. */
    setPendingImage(image: Partial<FakeImage> = {}) {
      pendingUris.push(temporaryImages.addImage(image).uri);
    },
  };
}
