import { getNextStatus, type StatusEvent } from '@/shared/model/status';
import { buildSearchText } from '@/shared/text/searchText';
import type { Delivery, ServiceRecord, StoredService } from './serviceRecord';
import type { Sql } from './sql';

type ServiceRow = Omit<ServiceRecord, 'errors' | 'conflictRemoteId' | 'delivery'>;

type RecordRow = ServiceRow &
  Pick<ServiceRecord, 'conflictRemoteId'> &
  Pick<Delivery, 'nextAttemptAt' | 'lastFailure'> & {
    errors: string | null;
    attemptCount: number | null;
    isOutcomeUnknown: number | null;
  };

interface DraftRow {
  draft: string;
  baseVersion: number | null;
  baseContent: string | null;
  formHistory: string | null;
}

function toServiceRecord(row: RecordRow): ServiceRecord {
  const { errors, attemptCount, nextAttemptAt, lastFailure, isOutcomeUnknown, ...columns } = row;
  return {
    ...columns,
    errors: errors ? JSON.parse(errors) : [],
    delivery:
      attemptCount === null
        ? null
        : { attemptCount, nextAttemptAt, lastFailure, isOutcomeUnknown: isOutcomeUnknown === 1 },
  };
}

/** Returns the services that match the SQL `condition`, queued ones last and oldest first. */
export async function selectRecords(
  sql: Sql,
  condition: string,
  parameters: string[] = [],
): Promise<ServiceRecord[]> {
  const rows = await sql.all<RecordRow>(
    `SELECT local_id AS localId, home_id AS homeId, remote_id AS remoteId, reference, status,
       current_step AS currentStep, display_name AS displayName, created_at AS createdAt,
       updated_at AS updatedAt, sent_at AS sentAt, errors, conflict_remote_id AS conflictRemoteId,
       attempt_count AS attemptCount, next_attempt_at AS nextAttemptAt,
       last_failure AS lastFailure, is_outcome_unknown AS isOutcomeUnknown
     FROM services LEFT JOIN drafts USING (local_id) LEFT JOIN submissions USING (local_id)
     WHERE ${condition}
     ORDER BY sequence, updated_at DESC`,
    parameters,
  );
  return rows.map(toServiceRecord);
}

export async function selectService(sql: Sql, localId: string): Promise<StoredService | null> {
  const [record] = await selectRecords(sql, 'local_id = ?', [localId]);
  if (!record) return null;
  const row = await sql.get<DraftRow>(
    `SELECT draft, base_version AS baseVersion, base_content AS baseContent,
       form_history AS formHistory
     FROM drafts WHERE local_id = ?`,
    [localId],
  );
  return {
    ...record,
    draft: row ? JSON.parse(row.draft) : null,
    baseVersion: row?.baseVersion ?? null,
    baseContent: row?.baseContent ? JSON.parse(row.baseContent) : null,
    formHistory: row?.formHistory ? JSON.parse(row.formHistory) : null,
  };
}

export async function insertServiceRow(sql: Sql, row: ServiceRow): Promise<void> {
  await sql.run(
    `INSERT INTO services (local_id, home_id, remote_id, reference, status, current_step,
       display_name, search_text, created_at, updated_at, sent_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      row.localId,
      row.homeId,
      row.remoteId,
      row.reference,
      row.status,
      row.currentStep,
      row.displayName,
      buildSearchText(row.displayName, row.reference ?? ''),
      row.createdAt,
      row.updatedAt,
      row.sentAt,
    ],
  );
}

/** Writes every column that can change, except the status. */
export async function updateServiceRow(sql: Sql, row: ServiceRow): Promise<void> {
  await sql.run(
    `UPDATE services SET remote_id = ?, reference = ?, current_step = ?, display_name = ?,
       search_text = ?, updated_at = ?, sent_at = ?
     WHERE local_id = ?`,
    [
      row.remoteId,
      row.reference,
      row.currentStep,
      row.displayName,
      buildSearchText(row.displayName, row.reference ?? ''),
      row.updatedAt,
      row.sentAt,
      row.localId,
    ],
  );
}

/**
 * The only function that changes a status. It returns the service in its new status, and throws
 * when the transition table has no `event` for the stored one.
 */
export async function applyStatusEvent(
  sql: Sql,
  localId: string,
  event: StatusEvent,
): Promise<ServiceRecord> {
  const [record] = await selectRecords(sql, 'local_id = ?', [localId]);
  if (!record) throw new Error(`Service not found: localId=${localId}, event=${event}`);
  const status = getNextStatus(record.status, event);
  await sql.run('UPDATE services SET status = ? WHERE local_id = ?', [status, localId]);
  return { ...record, status };
}
