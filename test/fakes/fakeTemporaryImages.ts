import type { ImageSize, TemporaryImage } from '@/device/temporaryImages';
import type { RecognizedLine } from '@/device/textRecognizer';

/** What an image shows, in place of its pixels. */
export interface FakeImage extends ImageSize {
  byteCount: number;
  /** What the text recogniser reads in it, or the error with which it fails. */
  lines: RecognizedLine[] | Error;
  /** The resizer fails on a corrupt image. */
  isCorrupt: boolean;
}

const defaultImage: FakeImage = {
  width: 3000,
  height: 4000,
  byteCount: 2048,
  lines: [],
  isCorrupt: false,
};

/** Returns `byteCount` bytes with the start and end markers of a JPEG. */
function createJpegBytes(byteCount: number, fillText: string) {
  const bytes = new Uint8Array(Buffer.alloc(byteCount, fillText));
  bytes.set([0xff, 0xd8, 0xff, 0xe0]);
  bytes.set([0xff, 0xd9], byteCount - 2);
  return bytes;
}

export function createFakeTemporaryImages() {
  const images = new Map<string, FakeImage>();
  let createdImageCount = 0;

  function getImage(uri: string) {
    const image = images.get(uri);
    if (!image) throw new Error(`No temporary image: uri=${uri}`);
    return image;
  }

  return {
    getImage,
    addImage(overrides: Partial<FakeImage> = {}): TemporaryImage {
      createdImageCount += 1;
      const uri = `file:///cache/${createdImageCount}.jpg`;
      const image = { ...defaultImage, ...overrides };
      images.set(uri, image);
      return { uri, width: image.width, height: image.height };
    },
    listUris: () => [...images.keys()],
    readBytes: async (uri: string) => createJpegBytes(getImage(uri).byteCount, uri),
    deleteImage: async (uri: string) => void images.delete(uri),
    deleteAllImages: async () => images.clear(),
  };
}

export type FakeTemporaryImages = ReturnType<typeof createFakeTemporaryImages>;
