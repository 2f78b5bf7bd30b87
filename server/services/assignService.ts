import { difference } from 'es-toolkit/array';
import { appendAuditEntry } from '../audit/auditLog';
import type { Database } from '../db/database';
import { InvalidInputError } from '../invalidInput';
import { lockOfficeCopy } from './officeCopy';

/** Makes `userIds` the only assignees. The version stays, so no edit draft gets a conflict. */
export function assignService(
  database: Database,
  remoteId: string,
  userIds: string[],
  now: Date,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { homeId } = await lockOfficeCopy(transaction.selectFrom('services'), remoteId);
    const members = await transaction
      .selectFrom('memberships')
      .select('userId')
      .where('homeId', '=', homeId)
      .execute();
    const memberIds = members.map(({ userId }) => userId);
    const [nonMemberId] = difference(userIds, memberIds);
    if (nonMemberId) {
      throw new InvalidInputError(`User is not in the service's home: userId=${nonMemberId}`);
    }

    await transaction.deleteFrom('assignments').where('serviceId', '=', remoteId).execute();
    for (const userId of new Set(userIds)) {
      await transaction.insertInto('assignments').values({ serviceId: remoteId, userId }).execute();
    }
    await appendAuditEntry(transaction, {
      homeId,
      serviceId: remoteId,
      action: 'assign',
      serverTime: now,
    });
  });
}
