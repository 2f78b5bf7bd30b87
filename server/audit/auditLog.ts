import { type Insertable, sql } from 'kysely';
import type { AccessLogEntry } from '@/shared/contract/accessLog';
import type { Database } from '../db/database';
import { type Placeholders, prepareQuery } from '../db/prepareQuery';
import type { AuditLogTable } from '../db/tables';

/** For a change, `database` is the transaction that makes it. */
export async function appendAuditEntry(
  database: Database,
  entry: Insertable<AuditLogTable>,
): Promise<void> {
  await database.insertInto('auditLog').values(entry).execute();
}

interface DeviceEntryValues {
  entriesJson: string;
  userId: string;
  now: Date;
}

// Concurrent batches that overlap would deadlock if they inserted in different orders.
const insertDeviceEntries = prepareQuery(
  (_database, { entriesJson, userId, now }: Placeholders<DeviceEntryValues>) => sql`
    INSERT INTO audit_log (home_id, service_id, local_id, user_id, action, changed_fields,
      device_entry_id, device_time, server_time)
    SELECT "homeId", (SELECT id FROM services WHERE id = "remoteId" AND home_id = "homeId"),
      "localId", ${userId}, action, "changedFields", id, "occurredAt", ${now}
    FROM json_to_recordset(${entriesJson}) AS entry(id uuid, "homeId" uuid, "localId" uuid,
      "remoteId" uuid, action text, "changedFields" text[], "occurredAt" timestamptz)
    WHERE "homeId" IN (
      SELECT home_id FROM memberships WHERE user_id = ${userId}
      UNION ALL SELECT home_id FROM former_memberships WHERE user_id = ${userId}
    )
    ORDER BY "occurredAt", entry.id
    ON CONFLICT (device_entry_id, user_id) DO NOTHING`,
);

/**
 * Stores each of a device's buffered entries once. An entry for a home that the user has never
 * belonged to is ignored, and so is a `remoteId` outside the entry's home.
 */
export async function storeAccessLog(
  database: Database,
  userId: string,
  entries: AccessLogEntry[],
  now: Date,
): Promise<void> {
  if (entries.length === 0) return;
  // A `Date` drops the excess decimals that the schema allows and PostgreSQL refuses.
  const rows = entries.map((entry) => ({ ...entry, occurredAt: new Date(entry.occurredAt) }));
  await insertDeviceEntries(database, { entriesJson: JSON.stringify(rows), userId, now });
}
