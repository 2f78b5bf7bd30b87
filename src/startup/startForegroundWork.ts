import { millisecondsInHour } from 'date-fns/constants';
import type { ServiceRepository } from '@/db/serviceRepository';
import type { Unsubscribe } from '@/device/unsubscribe';
import { isDraftEmpty } from '@/intake/draft/createDraft';
import type { Runtime } from './createRuntime';
import { startSyncTriggers } from './syncTriggers';

/** A younger empty draft can belong to a wizard that is opening. */
const EMPTY_DRAFT_LIFETIME_MS = millisecondsInHour;

/** The wizard deletes an empty draft when it closes, which a killed app never does. */
async function deleteEmptyDrafts(services: ServiceRepository, now: Date): Promise<void> {
  for (const { localId, displayName, updatedAt } of await services.listUnsent()) {
    if (displayName || now.getTime() - Date.parse(updatedAt) < EMPTY_DRAFT_LIFETIME_MS) continue;
    const service = await services.loadService(localId);
    if (service?.draft && isDraftEmpty(service.draft)) await services.deleteDraft(localId);
  }
}

async function cleanUpPreviousRun({ accounts, dependencies, whenStarted }: Runtime): Promise<void> {
  await whenStarted;
  await dependencies.temporaryImages.deleteAllImages();
  const account = accounts.store.getState();
  if (account.status !== 'signed_in') return;
  await deleteEmptyDrafts(account.userRuntime.services, dependencies.clock.now());
}

/** Starts what runs only while the app has screens. The background task does none of it. */
export function startForegroundWork(runtime: Runtime): Unsubscribe {
  const { backgroundTask, crashReporter, screenOrientation } = runtime.dependencies;
  const reportError = (error: unknown): void => crashReporter.reportError(error, 'startUp');

  screenOrientation.applyDefault();
  backgroundTask.schedule().catch(reportError);
  cleanUpPreviousRun(runtime).catch(reportError);
  return startSyncTriggers(runtime);
}
