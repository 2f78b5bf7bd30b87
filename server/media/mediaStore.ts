import { subDays } from 'date-fns/subDays';
import type { Insertable } from 'kysely';
import type { OfficeCopy } from '@/shared/contract/services';
import { mediaFormats } from '@/shared/model/media';
import { listMediaReferences } from '@/shared/model/serviceContent';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { HttpError } from '../http/httpError';

export const UNUSED_UPLOAD_LIFETIME_DAYS = 7;

type Upload = Omit<Insertable<Tables['media']>, 'remoteKey' | 'serviceId'>;

/** Returns the `remoteKey`. Repeating an upload gives the same key, and no bytes are replaced. */
export async function storeUpload(database: Database, upload: Upload): Promise<string> {
  const { remoteKey } = await database
    .insertInto('media')
    .values(upload)
    .onConflict((conflict) =>
      conflict
        .columns(['mediaId', 'localId', 'homeId', 'uploaderId', 'kind', 'sha256'])
        .doUpdateSet({ uploadedAt: upload.uploadedAt }),
    )
    .returning('remoteKey')
    .executeTakeFirstOrThrow();
  return remoteKey;
}

/** Reads the photo or a signature of a service that the caller has already been given access to. */
export async function readServiceMedia(
  database: Database,
  { remoteId, content }: OfficeCopy,
  mediaId: string,
): Promise<{ contentType: string; bytes: Buffer }> {
  const media = listMediaReferences(content).find(({ reference }) => reference.id === mediaId);
  if (!media) throw new HttpError('not_found', { detail: 'mediaId' });
  const { bytes } = await database
    .selectFrom('media')
    .select('bytes')
    .where('remoteKey', '=', media.reference.remoteKey)
    .where('serviceId', '=', remoteId)
    .executeTakeFirstOrThrow();
  return { contentType: mediaFormats[media.kind].contentType, bytes };
}

export async function deleteExpiredUploads(database: Database, now: Date): Promise<void> {
  await database
    .deleteFrom('media')
    .where('serviceId', 'is', null)
    .where('uploadedAt', '<', subDays(now, UNUSED_UPLOAD_LIFETIME_DAYS))
    .execute();
}
