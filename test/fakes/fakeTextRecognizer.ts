import type { TextRecognizer } from '@/device/textRecognizer';
import type { FakeTemporaryImages } from './fakeTemporaryImages';

export function createFakeTextRecognizer(temporaryImages: FakeTemporaryImages): TextRecognizer {
  return {
    async recognizeLines(uri) {
      const { lines } = temporaryImages.getImage(uri);
      if (lines instanceof Error) throw lines;
      return lines;
    },
  };
}
