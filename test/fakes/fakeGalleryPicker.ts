import type { FakeImage, FakeTemporaryImages } from './fakeTemporaryImages';

export function createFakeGalleryPicker(temporaryImages: FakeTemporaryImages) {
  const queuedPicks: Partial<FakeImage>[] = [];
  const pendingPicks: Partial<FakeImage>[] = [];
  const copyToCache = (image?: Partial<FakeImage>) =>
    image ? temporaryImages.addImage(image).uri : null;

  return {
    pickImage: async () => copyToCache(queuedPicks.shift()),
    takePendingImage: async () => copyToCache(pendingPicks.shift()),
    /** Sets the next pick. With none queued, the user cancels. */
    queuePick: (image: Partial<FakeImage> = {}) => void queuedPicks.push(image),
    /** Simulates a pick that ended after Android destroyed the activity. */
    setPendingImage: (image: Partial<FakeImage> = {}) => void pendingPicks.push(image),
  };
}
