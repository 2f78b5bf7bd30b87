import { randomUUID } from 'node:crypto';
import { invariant } from 'es-toolkit/util';
import type { OfficeCopy } from '@/shared/contract/services';
import { listChangedFields } from '@/shared/model/changedFields';
import { createEmptyContent } from '@/shared/model/emptyContent';
import {
  formatFullName,
  listMediaReferences,
  type ServiceContent,
} from '@/shared/model/serviceContent';
import { toWallTime } from '@/shared/time/zonedTime';
import type { Database } from '../db/database';
import { getDeceasedIdentity } from './deceasedIdentity';
import { insertFirstVersion, insertNextVersion, type VersionValues } from './versionQueries';

/** Valid content that is to become a version. */
interface Revision {
  content: ServiceContent;
  serverTime: Date;
  /** Absent for a change made by the office. */
  author?: { userId: string; submissionId: string; deviceTime: Date };
}

function getNextVersionValues(
  previous: Pick<OfficeCopy, 'remoteId' | 'homeId' | 'version' | 'content'>,
  { content, serverTime, author }: Revision,
): VersionValues {
  const { deceased, death, funeral } = content;
  return {
    ...getDeceasedIdentity(content),
    serviceId: previous.remoteId,
    homeId: previous.homeId,
    version: previous.version + 1,
    content,
    deceasedName: formatFullName(deceased),
    transferAt: funeral.transferDateTime === null ? null : new Date(funeral.transferDateTime),
    transferPlace: death.place || funeral.transferDestination,
    funeralAt: funeral.dateTime === null ? null : new Date(funeral.dateTime),
    funeralPlace: funeral.ceremonyPlace || funeral.crematorium || funeral.cemetery,
    updatedAt: serverTime,
    remoteKeys: listMediaReferences(content).flatMap(({ reference }) => reference.remoteKey ?? []),
    changedFields: listChangedFields(previous.content, content),
    authorId: author?.userId ?? null,
    submissionId: author?.submissionId ?? null,
    deviceTime: author?.deviceTime ?? null,
  };
}

function toOfficeCopy(values: VersionValues, reference: string): OfficeCopy {
  const { serviceId: remoteId, homeId, version, content, updatedAt } = values;
  return { remoteId, homeId, reference, version, content, updatedAt: updatedAt.toISOString() };
}

/** Stores version 1 under the home's next reference, assigned to its author. */
export async function insertService(
  transaction: Database,
  { homeId, localId, timeZone }: { homeId: string; localId: string; timeZone: string },
  revision: Required<Revision>,
): Promise<OfficeCopy> {
  const emptyService = {
    remoteId: randomUUID(),
    homeId,
    version: 0,
    content: createEmptyContent(),
  };
  const values = getNextVersionValues(emptyService, revision);
  const year = Number(toWallTime(revision.serverTime, timeZone).date.slice(0, 4));
  const authorId = revision.author.userId;
  const service = await insertFirstVersion(transaction, { ...values, authorId, localId, year });
  invariant(service, 'insertFirstVersion returned no row');
  return toOfficeCopy(values, service.reference);
}

/** Stores the version after `current`, which `transaction` has locked. */
export async function appendVersion(
  transaction: Database,
  current: OfficeCopy,
  revision: Revision,
): Promise<OfficeCopy> {
  const values = getNextVersionValues(current, revision);
  await insertNextVersion(transaction, values);
  return toOfficeCopy(values, current.reference);
}
