/** Requests only: the system can refuse them, so a layout follows the window size. */
export interface ScreenOrientation {
  /** Keeps a phone in portrait and lets a tablet rotate. */
  applyDefault(): void;
  allowLandscape(): void;
}
