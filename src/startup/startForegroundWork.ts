import type { Unsubscribe } from '@/device/unsubscribe';
import type { Runtime } from './createRuntime';
import { startSyncTriggers } from './syncTriggers';

/** Starts what runs only while the app has screens. The background task does none of it. */
export function startForegroundWork(runtime: Runtime): Unsubscribe {
  const { backgroundTask, crashReporter, screenOrientation, temporaryImages } =
    runtime.dependencies;
  const reportError = (error: unknown): void => crashReporter.reportError(error, 'startUp');

  screenOrientation.applyDefault();
  backgroundTask.schedule().catch(reportError);
  runtime.whenStarted.then(() => temporaryImages.deleteAllImages()).catch(reportError);
  return startSyncTriggers(runtime);
}
