import type { AppDriver } from '../support/browser/appDriver';
import type { PreviewStack } from '../support/browser/previewStack';
import type { ScreenCapture } from './screenCapture';

export interface TourContext extends ScreenCapture {
  app: AppDriver;
  database: PreviewStack['database'];
}

/** A sequence of user actions and screenshots that starts at Sign-in on a new device. */
export type Tour = (context: TourContext) => Promise<void>;
