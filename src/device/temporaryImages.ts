export interface ImageSize {
  width: number;
  height: number;
}

/** An unencrypted file in the cache. Whoever receives one deletes it, after an error too. */
export interface TemporaryImage extends ImageSize {
  uri: string;
}

/** The files that the camera, the gallery picker and the image resizer create. */
export interface TemporaryImages {
  readBytes(uri: string): Promise<Uint8Array>;
  /** A missing file is not an error. */
  deleteImage(uri: string): Promise<void>;
  /** Deletes what a killed process left behind. */
  deleteAllImages(): Promise<void>;
}
