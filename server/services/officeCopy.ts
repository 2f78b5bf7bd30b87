import type { OfficeCopy } from '@/shared/contract/services';
import type { ServiceQuery } from '../auth/access';
import { HttpError } from '../http/httpError';

/**
 * Returns the current version of one of `services`. A service outside them gets the same error as
 * one that does not exist.
 */
export async function getOfficeCopy(services: ServiceQuery, remoteId: string): Promise<OfficeCopy> {
  const row = await services
    .innerJoin('serviceVersions', (join) =>
      join
        .onRef('serviceVersions.serviceId', '=', 'services.id')
        .onRef('serviceVersions.version', '=', 'services.version'),
    )
    .select(['id as remoteId', 'homeId', 'reference', 'services.version', 'updatedAt', 'content'])
    .where('services.id', '=', remoteId)
    .executeTakeFirstOrThrow(() => new HttpError('service_not_found'));
  return { ...row, updatedAt: row.updatedAt.toISOString() };
}

/** Like `getOfficeCopy`, and blocks other changes to the service until the transaction ends. */
export async function lockOfficeCopy(
  services: ServiceQuery,
  remoteId: string,
): Promise<OfficeCopy> {
  // The read is a second statement, so that it sees the version that this one waited for.
  await services.select('id').where('services.id', '=', remoteId).forUpdate().execute();
  return getOfficeCopy(services, remoteId);
}
