import type { TestServer } from '../server/testServer';

/** Returns every version of every service of a home, oldest first. */
export function listOfficeVersions({ database }: TestServer, homeId: string) {
  return database
    .selectFrom('serviceVersions')
    .innerJoin('services', 'services.id', 'serviceVersions.serviceId')
    .select(['serviceId as remoteId', 'deceasedName', 'authorId', 'content'])
    .where('homeId', '=', homeId)
    .orderBy('reference')
    .orderBy('serviceVersions.version')
    .execute();
}

export function listOfficeMedia({ database }: TestServer, homeId: string) {
  return database.selectFrom('media').selectAll().where('homeId', '=', homeId).execute();
}

/** Does what the server's cleanup does to uploads that no accepted service holds. */
export async function expireUploads({ database }: TestServer, homeId: string) {
  await database
    .deleteFrom('media')
    .where('homeId', '=', homeId)
    .where('serviceId', 'is', null)
    .execute();
}
