import { sortBy } from 'es-toolkit/array';
import type { Insertable } from 'kysely';
import type { AccessLogEntry } from '@/shared/contract/accessLog';
import type { User } from '@/shared/model/user';
import type { Database } from '../db/database';
import type { AuditLogTable } from '../db/tables';

/** For a change, `database` is the transaction that makes it. */
export async function appendAuditEntry(
  database: Database,
  entry: Insertable<AuditLogTable>,
): Promise<void> {
  await database.insertInto('auditLog').values(entry).execute();
}

/**
 * Stores each of a device's buffered entries once. A user can write only to the log of their own
 * homes: an entry for another home is ignored, and so is a `remoteId` outside the entry's home.
 */
export async function storeAccessLog(
  database: Database,
  user: User,
  entries: AccessLogEntry[],
  now: Date,
): Promise<void> {
  const ownEntries = entries.filter(({ homeId }) => user.homeIds.includes(homeId));
  if (ownEntries.length === 0) return;
  // Concurrent batches that overlap would deadlock if they inserted in different orders.
  const rows = sortBy(ownEntries, ['occurredAt', 'id']).map((entry) => ({
    homeId: entry.homeId,
    serviceId:
      entry.remoteId &&
      database
        .selectFrom('services')
        .select('id')
        .where('id', '=', entry.remoteId)
        .where('homeId', '=', entry.homeId),
    localId: entry.localId,
    userId: user.id,
    action: entry.action,
    changedFields: entry.changedFields,
    deviceEntryId: entry.id,
    deviceTime: new Date(entry.occurredAt),
    serverTime: now,
  }));
  await database
    .insertInto('auditLog')
    .values(rows)
    .onConflict((conflict) => conflict.columns(['deviceEntryId', 'userId']).doNothing())
    .execute();
}
