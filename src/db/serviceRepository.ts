import type { Unsubscribe } from '@/device/unsubscribe';
import type { OfficeCopy, Submission } from '@/shared/contract/services';
import type { FormHistory, ServiceDraft } from '@/shared/model/serviceDraft';
import type { WizardStep } from '@/shared/model/steps';
import { appendChangeEntry } from './accessLogRepository';
import { listChangedDraftFields, listRemainingErrors } from './draftChanges';
import { deleteDraftRows, getDisplayName, insertDraftRows, rebaseDraftRows } from './draftRows';
import { type NewMedia, saveDraftMedia } from './mediaRepository';
import type { RepositoryDependencies } from './repositoryDependencies';
import { canReopen, type ServiceRecord, type StoredService } from './serviceRecord';
import { applyStatusEvent, selectRecords, selectService, updateServiceRow } from './serviceRows';
import type { Sql } from './sql';

interface DraftUpdate {
  draft: ServiceDraft;
  currentStep: WizardStep;
  formHistory?: FormHistory;
  /** The images that `draft` refers to for the first time. Passing one again is harmless. */
  newMedia?: NewMedia[];
}

type SubmissionContent = Pick<Submission, 'content' | 'ruleOutcomes'>;

/** What the user can do to a service. Each write is one transaction. */
export interface ServiceRepository {
  /** Resolves to the new `localId`. */
  createDraft(homeId: string, draft: ServiceDraft): Promise<string>;
  /** Resolves to the `localId` of the service's unsent edit, which starts as `draft` if new. */
  startEdit(officeCopy: OfficeCopy, draft: ServiceDraft): Promise<string>;
  loadService(localId: string): Promise<StoredService | null>;
  findByRemoteId(remoteId: string): Promise<ServiceRecord | null>;
  /** Covers all of the user's homes, and includes drafts. */
  listUnsent(): Promise<ServiceRecord[]>;
  /** A change of content is an edit, and is logged. A change of step alone is neither. */
  saveDraft(localId: string, update: DraftUpdate): Promise<void>;
  /** Replaces the draft with its merge, and makes `officeCopy` its base. */
  rebaseDraft(localId: string, officeCopy: OfficeCopy, draft: ServiceDraft): Promise<void>;
  /** A service that this device sent before the edit goes back to `sent`. */
  deleteDraft(localId: string): Promise<void>;
  queueForSending(localId: string, submissionContent: SubmissionContent): Promise<void>;
  /** Resolves to false, with nothing changed, when `canReopen` no longer holds. */
  reopenService(localId: string): Promise<boolean>;
  /** Leaves the access log, which holds no personal data. */
  deleteAllServices(): Promise<void>;
  subscribe(listener: () => void): Unsubscribe;
}

export function createServiceRepository({
  database,
  clock,
  cryptography,
}: RepositoryDependencies): ServiceRepository {
  const getNow = (): string => clock.now().toISOString();
  const write = <Result>(operation: (sql: Sql) => Promise<Result>): Promise<Result> =>
    database.write('services', operation);

  async function insertDraft(
    sql: Sql,
    homeId: string,
    draft: ServiceDraft,
    officeCopy: OfficeCopy | null,
  ): Promise<string> {
    const localId = cryptography.createUuid();
    await insertDraftRows(sql, { localId, homeId, draft, officeCopy, now: getNow() });
    return localId;
  }

  async function saveDraft(sql: Sql, localId: string, update: DraftUpdate): Promise<void> {
    const { draft, currentStep, formHistory, newMedia = [] } = update;
    const service = await selectService(sql, localId);
    if (!service?.draft) throw new Error(`Draft not found: localId=${localId}`);
    await sql.run('UPDATE drafts SET form_history = ? WHERE local_id = ?', [
      formHistory ? JSON.stringify(formHistory) : null,
      localId,
    ]);
    const changedFields = listChangedDraftFields(service.draft, draft);
    if (changedFields.length === 0) return updateServiceRow(sql, { ...service, currentStep });

    const updatedAt = getNow();
    const displayName = getDisplayName(draft);
    await applyStatusEvent(sql, localId, 'edit');
    await updateServiceRow(sql, { ...service, currentStep, displayName, updatedAt });
    await sql.run('UPDATE drafts SET draft = ?, errors = ? WHERE local_id = ?', [
      JSON.stringify(draft),
      JSON.stringify(listRemainingErrors(service.errors, service.draft, draft)),
      localId,
    ]);
    await saveDraftMedia(sql, localId, draft, newMedia);
    await appendChangeEntry(sql, {
      id: cryptography.createUuid(),
      homeId: service.homeId,
      localId,
      remoteId: service.remoteId,
      action: 'change',
      changedFields,
      occurredAt: updatedAt,
    });
  }

  async function queueForSending(
    sql: Sql,
    localId: string,
    { content, ruleOutcomes }: SubmissionContent,
  ): Promise<void> {
    const service = await selectService(sql, localId);
    if (!service) throw new Error(`Draft not found: localId=${localId}`);
    const submission: Submission = {
      submissionId: cryptography.createUuid(),
      localId,
      remoteId: service.remoteId,
      baseVersion: service.baseVersion,
      submittedAt: getNow(),
      content,
      ruleOutcomes,
    };
    await applyStatusEvent(sql, localId, 'send');
    await updateServiceRow(sql, { ...service, updatedAt: submission.submittedAt });
    await sql.run("UPDATE drafts SET errors = '[]', conflict_remote_id = NULL WHERE local_id = ?", [
      localId,
    ]);
    await sql.run('INSERT INTO submissions (local_id, payload) VALUES (?, ?)', [
      localId,
      JSON.stringify(submission),
    ]);
  }

  async function reopenService(sql: Sql, localId: string): Promise<boolean> {
    const [service] = await selectRecords(sql, 'local_id = ?', [localId]);
    if (!service || !canReopen(service)) return false;
    await applyStatusEvent(sql, localId, 'reopen');
    await updateServiceRow(sql, { ...service, updatedAt: getNow() });
    await sql.run('DELETE FROM submissions WHERE local_id = ?', [localId]);
    return true;
  }

  return {
    createDraft: (homeId, draft) => write((sql) => insertDraft(sql, homeId, draft, null)),
    startEdit: (officeCopy, draft) =>
      write(async (sql) => {
        const [unsentEdit] = await selectRecords(sql, "remote_id = ? AND status != 'sent'", [
          officeCopy.remoteId,
        ]);
        return unsentEdit?.localId ?? insertDraft(sql, officeCopy.homeId, draft, officeCopy);
      }),
    loadService: (localId) => database.read((sql) => selectService(sql, localId)),
    findByRemoteId: (remoteId) =>
      database.read(async (sql) => {
        const [record] = await selectRecords(sql, 'remote_id = ?', [remoteId]);
        return record ?? null;
      }),
    listUnsent: () =>
      database.read((sql) =>
        selectRecords(sql, "status IN ('draft', 'to_send', 'sending', 'to_correct')"),
      ),
    saveDraft: (localId, update) => write((sql) => saveDraft(sql, localId, update)),
    rebaseDraft: (localId, officeCopy, draft) =>
      write((sql) => rebaseDraftRows(sql, { localId, draft, officeCopy, now: getNow() })),
    deleteDraft: (localId) => write((sql) => deleteDraftRows(sql, localId)),
    queueForSending: (localId, submissionContent) =>
      write((sql) => queueForSending(sql, localId, submissionContent)),
    reopenService: (localId) => write((sql) => reopenService(sql, localId)),
    deleteAllServices: () => write((sql) => sql.exec('DELETE FROM services')),
    subscribe: (listener) => database.subscribe('services', listener),
  };
}
