import { createHash } from 'node:crypto';
import { afterEach, assert, beforeEach, describe, expect, it, vi } from 'vitest';
import { MAX_PHOTO_BYTES } from '@/shared/model/limits';
import { createFakeDependencies } from '../../../test/fakes/createFakeDependencies';
import type { FakeImage } from '../../../test/fakes/fakeTemporaryImages';
import { pickGalleryPhoto, recoverGalleryPhoto } from './galleryPhoto';
import { preparePhoto } from './preparePhoto';

let dependencies: ReturnType<typeof createFakeDependencies>;
beforeEach(() => {
  dependencies = createFakeDependencies();
});
afterEach(() => dependencies.disposeDevice());

describe('preparePhoto', () => {
  function prepareImage(image: Partial<FakeImage> = {}) {
    return preparePhoto(dependencies.temporaryImages.addImage(image).uri, dependencies);
  }

  it.each([
    [
      { width: 3000, height: 4000 },
      { width: 1500, height: 2000 },
    ],
    [
      { width: 640, height: 480 },
      { width: 640, height: 480 },
    ],
  ])('stores an image of %o at %o', async (size, expectedSize) => {
    expect(await prepareImage(size)).toMatchObject({ photo: expectedSize });
  });

  it('re-encodes even a small image, which drops its location data', async () => {
    await prepareImage({ width: 640, height: 480 });
    expect(dependencies.imageResizer.calls).toEqual([{ maxSidePx: 2000, quality: 0.8 }]);
  });

  it('records the hash of the stored bytes', async () => {
    const result = await prepareImage();
    assert('photo' in result);
    expect(result.photo.sha256).toBe(createHash('sha256').update(result.jpegBytes).digest('hex'));
  });

  it.each([
    ['too_large', { byteCount: MAX_PHOTO_BYTES + 1 }],
    ['unreadable', { isCorrupt: true }],
  ])('refuses an image as %s', async (problem, image) => {
    expect(await prepareImage(image)).toEqual({ problem });
  });

  it.each([{}, { byteCount: MAX_PHOTO_BYTES + 1 }, { isCorrupt: true }])(
    'leaves no file of the image %o',
    async (image) => {
      await prepareImage(image);
      expect(dependencies.temporaryImages.listUris()).toEqual([]);
    },
  );
});

describe('the gallery', () => {
  function pickPhoto({ localId = 'service-1', isSaved = true } = {}) {
    return pickGalleryPhoto({ localId, flushDraft: async () => isSaved }, dependencies);
  }

  it('stays closed while the draft cannot be saved', async () => {
    const pickImage = vi.spyOn(dependencies.galleryPicker, 'pickImage');
    expect(await pickPhoto({ isSaved: false })).toEqual({ problem: 'draft_not_saved' });
    expect(pickImage).not.toHaveBeenCalled();
  });

  it('gives null on cancel', async () => {
    expect(await pickPhoto()).toBeNull();
  });

  it('reports a picker failure as a problem', async () => {
    vi.spyOn(dependencies.galleryPicker, 'pickImage').mockRejectedValue(new Error('No activity'));
    expect(await pickPhoto()).toEqual({ problem: 'unreadable' });
  });

  describe('after Android ended the app during a pick', () => {
    beforeEach(async () => {
      await pickPhoto();
      dependencies.galleryPicker.setPendingImage();
    });

    it('recovers the photo for the service that opened it', async () => {
      expect(await recoverGalleryPhoto('service-1', dependencies)).toHaveProperty('photo');
    });

    it('gives another service nothing', async () => {
      expect(await recoverGalleryPhoto('service-2', dependencies)).toBeNull();
    });

    it('gives nothing to another service that has opened the gallery since', async () => {
      await pickPhoto({ localId: 'service-2' });
      expect(await recoverGalleryPhoto('service-2', dependencies)).toBeNull();
    });
  });
});
