import { deleteExpiredLoginCounters } from './auth/loginThrottle';
import { deleteExpiredSessions } from './auth/sessions';
import type { Database } from './db/database';
import { deleteExpiredDocumentLinks } from './documents/documentLinks';
import { deleteExpiredUploads } from './media/mediaStore';
import { deleteExpiredSsoCodes } from './sso/ssoCodes';

/** Every instance runs this periodically. Concurrent runs are harmless. */
export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  await deleteExpiredUploads(database, now);
  await deleteExpiredSessions(database, now);
  await deleteExpiredLoginCounters(database, now);
  await deleteExpiredSsoCodes(database, now);
  await deleteExpiredDocumentLinks(database, now);
}
