import type { OfficeCopy, Receipt } from '@/shared/contract/services';
import type { ValidationError } from '@/shared/model/validationError';
import { storeAccessLog } from '../audit/auditLog';
import { assertHomeMember, selectAccessibleServices } from '../auth/access';
import type { Database } from '../db/database';
import { lockOfficeCopy } from '../services/officeCopy';
import { appendVersion, insertService } from '../services/serviceVersions';
import { lockUniqueKeys } from './lockUniqueKeys';
import { readStoredState, type StoredState } from './readStoredState';
import type { ReceivedSubmission } from './receivedSubmission';
import { restoreHeldSignatures } from './restoreHeldSignatures';
import { validateSubmission } from './validateSubmission';

type SubmissionOutcome =
  | { kind: 'accepted'; receipt: Receipt }
  | { kind: 'conflict'; remoteId: string }
  | { kind: 'rejected'; errors: ValidationError[] };

async function validateAndStore(
  transaction: Database,
  submission: ReceivedSubmission,
  state: StoredState,
  existing?: OfficeCopy,
): Promise<SubmissionOutcome> {
  const errors = validateSubmission(submission, state);
  if (errors.length > 0) return { kind: 'rejected', errors };

  const { submissionId, homeId, localId, user, content, submittedAt, receivedAt } = submission;
  const { timeZone } = state.ruleSet;
  const author = { userId: user.id, submissionId, deviceTime: new Date(submittedAt) };
  const revision = { content, author, serverTime: receivedAt };
  const { remoteId, reference, version, updatedAt } = existing
    ? await appendVersion(transaction, existing, revision)
    : await insertService(transaction, { homeId, localId, timeZone }, revision);
  return {
    kind: 'accepted',
    receipt: { submissionId, remoteId, reference, version, receivedAt: updatedAt },
  };
}

/** Handles a submission in one transaction. Every outcome commits its access-log entries. */
export function submitService(
  database: Database,
  received: ReceivedSubmission,
): Promise<SubmissionOutcome> {
  const { user, homeId, accessLog, receivedAt } = received;
  return database.transaction().execute(async (transaction) => {
    await lockUniqueKeys(transaction, received);
    await storeAccessLog(transaction, user.id, accessLog, receivedAt);
    const submission = { ...received, content: await restoreHeldSignatures(transaction, received) };
    const state = await readStoredState(transaction, submission);

    // A retry gets its receipt before any other check, or an edit would conflict with itself.
    if (state.receipt) return { kind: 'accepted', receipt: state.receipt };

    assertHomeMember(user, homeId);
    const remoteId = submission.remoteId ?? state.createdRemoteId;
    if (remoteId === null) return validateAndStore(transaction, submission, state);

    const services = selectAccessibleServices(transaction, user, homeId);
    const existing = await lockOfficeCopy(services, remoteId);
    if (existing.version !== submission.baseVersion) return { kind: 'conflict', remoteId };
    return validateAndStore(transaction, submission, state, existing);
  });
}
