import { recognizeText } from '@infinitered/react-native-mlkit-text-recognition';
import type { TextRecognizer } from '../textRecognizer';

export const mlKitTextRecognizer: TextRecognizer = {
  async recognizeLines(uri) {
    const { blocks } = await recognizeText(uri);
    return blocks.flatMap((block) => block.lines).map(({ text, frame }) => ({ text, frame }));
  },
};
