import { randomUUID } from 'node:crypto';
import { type QueryCreator, sql } from 'kysely';
import type { OfficeCopy } from '@/shared/contract/services';
import { listChangedFields } from '@/shared/model/changedFields';
import { createEmptyContent } from '@/shared/model/emptyContent';
import { formatFullName, type ServiceContent } from '@/shared/model/serviceContent';
import { buildSearchText } from '@/shared/text/searchText';
import { toWallTime } from '@/shared/time/zonedTime';
import type { Database } from '../db/database';
import type { ServiceTable, Tables } from '../db/tables';
import { listRemoteKeys } from '../media/mediaStore';
import { getDeceasedKey } from './deceasedIdentity';

const REFERENCE_DIGIT_COUNT = 4;

/** Valid content that is to become a version. */
interface Revision {
  content: ServiceContent;
  serverTime: Date;
  /** Absent for a change made by the office. */
  author?: { userId: string; submissionId: string; deviceTime: Date };
}

function getDerivedColumns(
  { content, serverTime }: Revision,
  reference: string,
): Omit<ServiceTable, 'id' | 'homeId' | 'localId' | 'reference' | 'version'> {
  const { deceased, death, funeral } = content;
  const deceasedName = formatFullName(deceased);
  return {
    deceasedName,
    deceasedKey: getDeceasedKey(content),
    searchText: buildSearchText(deceasedName, reference),
    transferAt: funeral.transferDateTime === null ? null : new Date(funeral.transferDateTime),
    transferPlace: death.place || funeral.transferDestination,
    funeralAt: funeral.dateTime === null ? null : new Date(funeral.dateTime),
    funeralPlace: funeral.ceremonyPlace || funeral.crematorium || funeral.cemetery,
    updatedAt: serverTime,
  };
}

export function formatReference(year: number, serialNumber: number): string {
  return `${year}-${String(serialNumber).padStart(REFERENCE_DIGIT_COUNT, '0')}`;
}

/** The counter stays locked until the transaction ends, so references have no gaps. */
async function allocateReference(
  transaction: Database,
  homeId: string,
  year: number,
): Promise<string> {
  const { lastNumber } = await transaction
    .insertInto('referenceCounters')
    .values({ homeId, year, lastNumber: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['homeId', 'year'])
        .doUpdateSet({ lastNumber: sql`reference_counters.last_number + 1` }),
    )
    .returning('lastNumber')
    .executeTakeFirstOrThrow();
  return formatReference(year, lastNumber);
}

/**
 * Runs `statement` together with what every version writes: its content, its claim on the uploads
 * and its audit entry. One round trip keeps the locks on the counter and the service short.
 */
async function recordVersion(
  statement: QueryCreator<Tables>,
  service: Omit<OfficeCopy, 'content' | 'updatedAt'>,
  previousContent: ServiceContent,
  { content, serverTime, author }: Revision,
): Promise<OfficeCopy> {
  const { remoteId: serviceId, homeId, version } = service;
  await statement
    .with('newVersion', (query) =>
      query.insertInto('serviceVersions').values({
        serviceId,
        version,
        content,
        authorId: author?.userId,
        submissionId: author?.submissionId,
        createdAt: serverTime,
      }),
    )
    .with('attachedMedia', (query) =>
      query
        .updateTable('media')
        .set({ serviceId })
        .where('remoteKey', 'in', listRemoteKeys(content))
        .where('serviceId', 'is', null),
    )
    .insertInto('auditLog')
    .values({
      homeId,
      serviceId,
      userId: author?.userId,
      action: version === 1 ? 'create' : 'change',
      changedFields: listChangedFields(previousContent, content),
      deviceTime: author?.deviceTime,
      serverTime,
    })
    .execute();
  return { ...service, content, updatedAt: serverTime.toISOString() };
}

/** Stores version 1 under the home's next reference, assigned to its author. */
export async function insertService(
  transaction: Database,
  { homeId, localId, timeZone }: { homeId: string; localId: string; timeZone: string },
  revision: Required<Revision>,
): Promise<OfficeCopy> {
  const remoteId = randomUUID();
  const year = Number(toWallTime(revision.serverTime, timeZone).date.slice(0, 4));
  const reference = await allocateReference(transaction, homeId, year);
  const columns = { homeId, reference, version: 1 };
  const statement = transaction
    .with('newService', (query) =>
      query
        .insertInto('services')
        .values({ id: remoteId, localId, ...columns, ...getDerivedColumns(revision, reference) }),
    )
    .with('newAssignment', (query) =>
      query
        .insertInto('assignments')
        .values({ serviceId: remoteId, userId: revision.author.userId }),
    );
  return recordVersion(statement, { remoteId, ...columns }, createEmptyContent(), revision);
}

/** Stores the version after `current`, which `transaction` has locked. */
export function appendVersion(
  transaction: Database,
  current: OfficeCopy,
  revision: Revision,
): Promise<OfficeCopy> {
  const version = current.version + 1;
  const statement = transaction.with('updatedService', (query) =>
    query
      .updateTable('services')
      .set({ version, ...getDerivedColumns(revision, current.reference) })
      .where('id', '=', current.remoteId),
  );
  return recordVersion(statement, { ...current, version }, current.content, revision);
}
