import type { AccessLogEntry } from '@/shared/contract/accessLog';
import type { Receipt, Submission } from '@/shared/contract/services';
import type { ValidationError } from '@/shared/model/validationError';
import { deleteAccessLogEntries, sealAccessLogBatch } from './accessLogRepository';
import type { RepositoryDependencies } from './repositoryDependencies';
import type { Delivery, ServiceRecord } from './serviceRecord';
import { applyStatusEvent, selectRecords, updateServiceRow } from './serviceRows';
import type { Sql } from './sql';

/** A service that has just become `sending`. */
export interface SendAttempt {
  service: ServiceRecord;
  delivery: Delivery;
  submission: Submission;
}

export interface Rejection {
  errors: ValidationError[];
  conflictRemoteId: string | null;
}

/** What the send worker can do to a service. Each write is one transaction. */
export interface OutboxRepository {
  /** Returns the services in `to_send`, oldest first. */
  listQueued(): Promise<ServiceRecord[]>;
  /** Returns every `sending` service to `to_send`. Call it only while nothing is being sent. */
  requeueInterrupted(): Promise<void>;
  /** Resolves to null when the service has left `to_send`, as after "Reopen". */
  startAttempt(localId: string): Promise<SendAttempt | null>;
  /** Marks the outcome as unknown, and resolves to the access-log entries that the post carries. */
  startPost(localId: string): Promise<AccessLogEntry[]>;
  /** Marks the service sent and wipes it. `accessLog` is the batch that the post carried. */
  markAccepted(localId: string, receipt: Receipt, accessLog: AccessLogEntry[]): Promise<void>;
  markRejected(localId: string, rejection: Rejection): Promise<void>;
  markFailed(localId: string, delivery: Delivery): Promise<void>;
}

async function wipeAcceptedService(
  sql: Sql,
  localId: string,
  { remoteId, reference }: Receipt,
  sentAt: string,
): Promise<void> {
  const service = await applyStatusEvent(sql, localId, 'accept');
  await sql.run('DELETE FROM drafts WHERE local_id = ?', [localId]);
  await sql.run('DELETE FROM office_copies WHERE remote_id = ?', [remoteId]);

  // After a lost receipt the user can find the service in the office's list and start an edit.
  // That edit is the newer record, so it stays.
  const [newerEdit] = await selectRecords(sql, 'remote_id = ? AND local_id != ?', [
    remoteId,
    localId,
  ]);
  if (newerEdit) {
    await sql.run('DELETE FROM services WHERE local_id = ?', [localId]);
    await updateServiceRow(sql, { ...newerEdit, sentAt });
  } else {
    await updateServiceRow(sql, { ...service, remoteId, reference, sentAt, updatedAt: sentAt });
  }
}

export function createOutboxRepository({
  database,
  clock,
}: Omit<RepositoryDependencies, 'cryptography'>): OutboxRepository {
  return {
    listQueued: () => database.read((sql) => selectRecords(sql, "status = 'to_send'")),

    async requeueInterrupted() {
      const services = await database.read((sql) => selectRecords(sql, "status = 'sending'"));
      for (const { localId } of services) {
        await database.write('services', (sql) => applyStatusEvent(sql, localId, 'fail'));
      }
    },

    startAttempt: (localId) =>
      database.write('services', async (sql) => {
        const row = await sql.get<{ payload: string }>(
          'SELECT payload FROM submissions WHERE local_id = ?',
          [localId],
        );
        if (!row) return null;
        const service = await applyStatusEvent(sql, localId, 'start');
        const { delivery } = service;
        return delivery && { service, delivery, submission: JSON.parse(row.payload) };
      }),

    startPost: (localId) =>
      database.write('accessLog', async (sql) => {
        await sql.run('UPDATE submissions SET is_outcome_unknown = 1 WHERE local_id = ?', [
          localId,
        ]);
        return sealAccessLogBatch(sql);
      }),

    markAccepted: (localId, receipt, accessLog) =>
      database.write('services', async (sql) => {
        await wipeAcceptedService(sql, localId, receipt, clock.now().toISOString());
        await deleteAccessLogEntries(
          sql,
          accessLog.map(({ id }) => id),
        );
      }),

    markRejected: (localId, { errors, conflictRemoteId }) =>
      database.write('services', async (sql) => {
        const service = await applyStatusEvent(sql, localId, 'reject');
        await updateServiceRow(sql, { ...service, updatedAt: clock.now().toISOString() });
        await sql.run('DELETE FROM submissions WHERE local_id = ?', [localId]);
        await sql.run('UPDATE drafts SET errors = ?, conflict_remote_id = ? WHERE local_id = ?', [
          JSON.stringify(errors),
          conflictRemoteId,
          localId,
        ]);
      }),

    markFailed: (localId, { attemptCount, nextAttemptAt, lastFailure, isOutcomeUnknown }) =>
      database.write('services', async (sql) => {
        await applyStatusEvent(sql, localId, 'fail');
        await sql.run(
          `UPDATE submissions
           SET attempt_count = ?, next_attempt_at = ?, last_failure = ?, is_outcome_unknown = ?
           WHERE local_id = ?`,
          [attemptCount, nextAttemptAt, lastFailure, Number(isOutcomeUnknown), localId],
        );
      }),
  };
}
