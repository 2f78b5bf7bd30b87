import type { OfficeCopy } from '@/shared/contract/services';
import { formatFullName } from '@/shared/model/serviceContent';
import type { ServiceDraft } from '@/shared/model/serviceDraft';
import { isTransitionAllowed } from '@/shared/model/status';
import { sanitizeText } from '@/shared/text/sanitizeText';
import { saveDraftMedia } from './mediaRepository';
import {
  applyStatusEvent,
  insertServiceRow,
  selectRecords,
  selectService,
  updateServiceRow,
} from './serviceRows';
import type { Sql } from './sql';

interface NewDraft {
  localId: string;
  homeId: string;
  draft: ServiceDraft;
  /** Null for a new service. */
  officeCopy: OfficeCopy | null;
  now: string;
}

export function getDisplayName({ fields }: ServiceDraft): string {
  return sanitizeText(`${fields['deceased.firstName']} ${fields['deceased.lastName']}`);
}

/**
 * `sent` is final, so an edit draft replaces the sent record of its office service. Returns that
 * record's `sentAt`, from which `deleteDraftRows` restores it.
 */
async function deleteSentRecord(sql: Sql, remoteId: string): Promise<string | null> {
  const condition = "remote_id = ? AND status = 'sent'";
  const [record] = await selectRecords(sql, condition, [remoteId]);
  await sql.run(`DELETE FROM services WHERE ${condition}`, [remoteId]);
  return record?.sentAt ?? null;
}

export async function insertDraftRows(
  sql: Sql,
  { localId, homeId, draft, officeCopy, now }: NewDraft,
): Promise<void> {
  const sentAt = officeCopy && (await deleteSentRecord(sql, officeCopy.remoteId));
  await insertServiceRow(sql, {
    localId,
    homeId,
    remoteId: officeCopy?.remoteId ?? null,
    reference: officeCopy?.reference ?? null,
    status: 'draft',
    currentStep: 'principal',
    displayName: getDisplayName(draft),
    createdAt: now,
    updatedAt: now,
    sentAt,
  });
  await sql.run(
    'INSERT INTO drafts (local_id, base_version, base_content, draft) VALUES (?, ?, ?, ?)',
    [
      localId,
      officeCopy && officeCopy.version,
      officeCopy && JSON.stringify(officeCopy.content),
      JSON.stringify(draft),
    ],
  );
}

export async function rebaseDraftRows(
  sql: Sql,
  { localId, draft, officeCopy, now }: Omit<NewDraft, 'homeId'> & { officeCopy: OfficeCopy },
): Promise<void> {
  const service = await applyStatusEvent(sql, localId, 'edit');
  const sentAt = service.sentAt ?? (await deleteSentRecord(sql, officeCopy.remoteId));
  await updateServiceRow(sql, {
    ...service,
    remoteId: officeCopy.remoteId,
    reference: officeCopy.reference,
    currentStep: 'summary',
    displayName: getDisplayName(draft),
    updatedAt: now,
    sentAt,
  });
  await sql.run(
    `UPDATE drafts SET draft = ?, base_version = ?, base_content = ?, errors = '[]',
       conflict_remote_id = NULL, form_history = NULL
     WHERE local_id = ?`,
    [JSON.stringify(draft), officeCopy.version, JSON.stringify(officeCopy.content), localId],
  );
  await saveDraftMedia(sql, localId, draft, []);
}

export async function deleteDraftRows(sql: Sql, localId: string): Promise<void> {
  const service = await selectService(sql, localId);
  if (!service?.draft) return;
  if (!isTransitionAllowed(service.status, 'edit')) {
    throw new Error(`Cannot delete a queued service: localId=${localId}, status=${service.status}`);
  }
  await sql.run('DELETE FROM services WHERE local_id = ?', [localId]);
  if (service.sentAt && service.baseContent) {
    await insertServiceRow(sql, {
      ...service,
      status: 'sent',
      currentStep: 'summary',
      displayName: formatFullName(service.baseContent.deceased),
      updatedAt: service.sentAt,
    });
  }
}
