import { noop } from 'es-toolkit/function';
import type { AuthApi } from '@/api/authApi';
import { waitWithTimeout } from '@/api/timeouts';
import { deleteAllOfficeData, deleteAllRuleSets } from '@/db/cacheRetention';
import type { AppDependencies } from '@/device/appDependencies';
import { flushAccessLog } from '@/sync/flushAccessLog';
import type { UserRuntime } from './userRuntime';

const ACCESS_LOG_TIMEOUT_MS = 3000;

/**
 * Deletes the user's services, caches and tokens. The database and its key stay, for the
 * access-log entries that cannot be uploaded now.
 */
export async function signOutUser(
  userRuntime: UserRuntime,
  authApi: AuthApi,
  { clock, crashReporter, temporaryImages }: AppDependencies,
): Promise<void> {
  const { database, services, session, worker } = userRuntime;
  const reportError = (error: unknown): void => crashReporter.reportError(error, 'signOut');

  await services.deleteAllServices();
  worker.stop();
  const logUpload = flushAccessLog(userRuntime).catch(reportError);
  await waitWithTimeout(logUpload, clock, ACCESS_LOG_TIMEOUT_MS);

  userRuntime.stop();
  await deleteAllOfficeData(database);
  await session.deleteTokens();
  // Offline, the token stays valid on the server until it expires, but no copy of it is left.
  authApi.logOut(session.store.getState().refreshToken).catch(noop);
  await Promise.all([deleteAllRuleSets(database), temporaryImages.deleteAllImages()]).catch(
    reportError,
  );
}
