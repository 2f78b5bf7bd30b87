import { sql } from 'kysely';
import type { OfficeCopy, Receipt } from '@/shared/contract/services';
import type { ValidationError } from '@/shared/model/validationError';
import { storeAccessLog } from '../audit/auditLog';
import { selectAccessibleServices } from '../auth/access';
import type { Database } from '../db/database';
import { getRuleSet } from '../homes/ruleSets';
import { getDeceasedKey } from '../services/deceasedIdentity';
import { lockOfficeCopy } from '../services/officeCopy';
import { appendVersion, insertService } from '../services/serviceVersions';
import type { ReceivedSubmission } from './receivedSubmission';
import { restoreHeldSignatures } from './restoreHeldSignatures';
import { validateSubmission } from './validateSubmission';

type SubmissionOutcome =
  | { kind: 'accepted'; receipt: Receipt }
  | { kind: 'conflict'; remoteId: string }
  | { kind: 'rejected'; errors: ValidationError[] };

/**
 * Makes submissions that share a unique key run one after the other, across instances, so that
 * the later one sees what the earlier one stored. A row lock cannot cover a row that is not there.
 */
async function lockUniqueKeys(
  transaction: Database,
  { submissionId, localId, homeId, content }: ReceivedSubmission,
): Promise<void> {
  const keys = [
    `submission ${submissionId}`,
    `local ${localId}`,
    `deceased ${homeId} ${getDeceasedKey(content)}`,
  ];
  await sql`
    SELECT pg_advisory_xact_lock(hashtextextended(lower(key), 0)) FROM unnest(${keys}::text[]) key
  `.execute(transaction);
}

async function findReceipt(
  transaction: Database,
  { submissionId, user }: ReceivedSubmission,
): Promise<Receipt | undefined> {
  const row = await transaction
    .selectFrom('serviceVersions')
    .innerJoin('services', 'services.id', 'serviceVersions.serviceId')
    .select(['id as remoteId', 'reference', 'serviceVersions.version', 'createdAt as receivedAt'])
    .where('submissionId', '=', submissionId)
    .where('authorId', '=', user.id)
    .executeTakeFirst();
  return row && { ...row, submissionId, receivedAt: row.receivedAt.toISOString() };
}

/** Locks the service that the submission edits, or that its `localId` has already created. */
async function lockExistingService(
  transaction: Database,
  { user, homeId, localId, remoteId }: ReceivedSubmission,
): Promise<OfficeCopy | undefined> {
  const services = selectAccessibleServices(transaction, user, homeId);
  if (remoteId !== null) return lockOfficeCopy(services, remoteId);
  const created = await transaction
    .selectFrom('services')
    .select('id')
    .where('localId', '=', localId)
    .executeTakeFirst();
  return created && lockOfficeCopy(services, created.id);
}

async function validateAndStore(
  transaction: Database,
  submission: ReceivedSubmission,
  existing: OfficeCopy | undefined,
): Promise<SubmissionOutcome> {
  const { submissionId, homeId, localId, user, submittedAt, receivedAt } = submission;
  const content = existing
    ? await restoreHeldSignatures(transaction, existing.remoteId, submission.content)
    : submission.content;
  const ruleSet = await getRuleSet(transaction, homeId);
  const errors = await validateSubmission(transaction, { ...submission, content }, ruleSet);
  if (errors.length > 0) return { kind: 'rejected', errors };

  const author = { userId: user.id, submissionId, deviceTime: new Date(submittedAt) };
  const revision = { content, author, serverTime: receivedAt };
  const { remoteId, reference, version, updatedAt } = existing
    ? await appendVersion(transaction, existing, revision)
    : await insertService(transaction, { homeId, localId, timeZone: ruleSet.timeZone }, revision);
  return {
    kind: 'accepted',
    receipt: { submissionId, remoteId, reference, version, receivedAt: updatedAt },
  };
}

/** Handles a submission in one transaction. Every outcome commits its access-log entries. */
export function submitService(
  database: Database,
  submission: ReceivedSubmission,
): Promise<SubmissionOutcome> {
  return database.transaction().execute(async (transaction) => {
    await lockUniqueKeys(transaction, submission);
    await storeAccessLog(transaction, submission.user, submission.accessLog, submission.receivedAt);

    // A retry gets its receipt before any other check, or an edit would conflict with itself.
    const receipt = await findReceipt(transaction, submission);
    if (receipt) return { kind: 'accepted', receipt };

    const existing = await lockExistingService(transaction, submission);
    if (existing && existing.version !== submission.baseVersion) {
      return { kind: 'conflict', remoteId: existing.remoteId };
    }
    return validateAndStore(transaction, submission, existing);
  });
}
