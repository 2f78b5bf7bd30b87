/** Each result is the URI of a temporary copy, which can be HEIC and can hold location data. */
export interface GalleryPicker {
  /** Opens the system picker, which needs no permission. Resolves to null on cancel. */
  pickImage(): Promise<string | null>;
  /** Returns, once, the image that was picked while Android had destroyed the activity. */
  takePendingImage(): Promise<string | null>;
}
