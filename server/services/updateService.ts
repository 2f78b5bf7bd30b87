import { differenceWith } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import type { OfficeCopy } from '@/shared/contract/services';
import { type ServiceContent, serviceContentSchema } from '@/shared/model/serviceContent';
import { isBlockingIssue } from '@/shared/rules/issue';
import { formatIssueMessage } from '@/shared/rules/issueMessages';
import { resolveProcedures } from '@/shared/rules/procedures';
import type { RuleSet } from '@/shared/rules/ruleSet';
import { keepSignaturesCurrent } from '@/shared/rules/signers';
import { validateService } from '@/shared/rules/validateService';
import type { Database } from '../db/database';
import { getRuleSet } from '../homes/ruleSets';
import { InvalidInputError, parseInput } from '../invalidInput';
import { getDeceasedIdentity, selectDuplicateReference } from './deceasedIdentity';
import { lockOfficeCopy } from './officeCopy';
import { appendVersion } from './serviceVersions';

/** An error that `previous` already has comes from a newer rule set and blocks no other change. */
function assertNoNewErrors(
  previous: ServiceContent,
  next: ServiceContent,
  ruleSet: RuleSet,
  now: Date,
): void {
  const newErrors = differenceWith(
    validateService(next, ruleSet, now).filter(isBlockingIssue),
    validateService(previous, ruleSet, now),
    isEqual,
  );
  if (newErrors.length === 0) return;
  const lines = newErrors.map((issue) => `  ${issue.field}: ${formatIssueMessage(issue, 'en')}`);
  throw new InvalidInputError(['Invalid service:', ...lines].join('\n'));
}

async function assertNoDuplicate(
  transaction: Database,
  { homeId, remoteId, content }: OfficeCopy,
): Promise<void> {
  const criteria = { homeId, remoteId, ...getDeceasedIdentity(content) };
  const duplicate = await selectDuplicateReference(transaction, criteria).executeTakeFirst();
  if (!duplicate) return;
  throw new InvalidInputError(`The deceased is already recorded: reference=${duplicate.reference}`);
}

/**
 * Stores a change made by the office as the next version, unless nothing differs. The photo and
 * the signatures come only from a device, and the change voids no signature.
 */
export function updateService(
  database: Database,
  remoteId: string,
  changeContent: (content: ServiceContent) => ServiceContent,
  now: Date,
): Promise<OfficeCopy> {
  return database.transaction().execute(async (transaction) => {
    const current = await lockOfficeCopy(transaction.selectFrom('services'), remoteId);
    const { photo, signatures } = current.content;
    const changedContent = parseInput(
      serviceContentSchema,
      { ...changeContent(structuredClone(current.content)), photo, signatures },
      'service',
    );
    if (isEqual(changedContent, current.content)) return current;

    const ruleSet = await getRuleSet(transaction, current.homeId);
    const content = keepSignaturesCurrent(current.content, {
      ...changedContent,
      procedures: resolveProcedures(changedContent, ruleSet),
    });
    assertNoNewErrors(current.content, content, ruleSet, now);
    await assertNoDuplicate(transaction, { ...current, content });
    return appendVersion(transaction, current, { content, serverTime: now });
  });
}
