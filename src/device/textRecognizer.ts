export interface RecognizedLine {
  text: string;
  /** In pixels of the image. */
  frame: { left: number; top: number; right: number; bottom: number };
}

export interface TextRecognizer {
  /** Reads the image on the device. The order of the lines is unspecified. */
  recognizeLines(uri: string): Promise<RecognizedLine[]>;
}
