import { deleteExpiredLoginCounters } from './auth/loginThrottle';
import { deleteExpiredSessions } from './auth/sessions';
import type { Database } from './db/database';
import { deleteExpiredUploads } from './media/mediaStore';

/** Every instance runs this periodically. Concurrent runs are harmless. */
export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  await deleteExpiredUploads(database, now);
  await deleteExpiredSessions(database, now);
  await deleteExpiredLoginCounters(database, now);
}
