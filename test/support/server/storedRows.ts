import type { TestServer } from './testServer';

export function listAuditEntries({ database }: TestServer, homeId: string) {
  return database
    .selectFrom('auditLog')
    .selectAll()
    .where('homeId', '=', homeId)
    .orderBy('id')
    .execute();
}

/** Returns every version of every service of the home. */
export function listStoredVersions({ database }: TestServer, homeId: string) {
  return database
    .selectFrom('serviceVersions')
    .innerJoin('services', 'services.id', 'serviceVersions.serviceId')
    .select(['reference', 'serviceVersions.version', 'content'])
    .where('homeId', '=', homeId)
    .orderBy('reference')
    .orderBy('serviceVersions.version')
    .execute();
}
