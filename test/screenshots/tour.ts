import type { AppDriver } from '../support/browser/appDriver';
import type { PreviewStack } from '../support/browser/previewStack';

export interface TourContext {
  app: AppDriver;
  database: PreviewStack['database'];
  captureScreen(name: string): Promise<void>;
  /** Also captures each further screenful of a view that scrolls. */
  captureScrollingScreen(name: string): Promise<void>;
}

/** A walk through the app, from Sign-in on a new device. */
export type Tour = (context: TourContext) => Promise<void>;
