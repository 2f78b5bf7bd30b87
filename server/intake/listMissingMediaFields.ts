import type { MediaKind, MediaReference } from '@/shared/model/media';
import type { Database } from '../db/database';
import { listRemoteKeys } from '../media/mediaStore';
import type { ReceivedSubmission } from './receivedSubmission';

/**
 * Returns the field of each image that the submission cannot use. It can use what the service
 * already holds, and what this user uploaded for this `localId` and no service holds. An image
 * that belongs elsewhere counts as missing, which reveals nothing about it.
 */
export async function listMissingMediaFields(
  transaction: Database,
  { content, user, homeId, localId, remoteId }: ReceivedSubmission,
): Promise<string[]> {
  const usableMedia = await transaction
    .selectFrom('media')
    .select(['remoteKey', 'mediaId', 'kind', 'sha256'])
    .where((where) => where('remoteKey', '=', where.fn.any(where.val(listRemoteKeys(content)))))
    .where((where) =>
      where.or([
        where('serviceId', '=', remoteId),
        where.and({ homeId, localId, uploaderId: user.id }).and('serviceId', 'is', null),
      ]),
    )
    // Keeps the uploads from expiring before they are attached.
    .forUpdate()
    .execute();

  const isMissing = (kind: MediaKind, { id, remoteKey, sha256 }: MediaReference): boolean =>
    !usableMedia.some(
      (media) =>
        media.remoteKey === remoteKey &&
        media.mediaId === id.toLowerCase() &&
        media.kind === kind &&
        media.sha256 === sha256,
    );
  return [
    ...(content.photo && isMissing('photo', content.photo) ? ['photo'] : []),
    ...content.signatures
      .filter((signature) => isMissing('signature', signature))
      .map(({ signerId }) => `signatures.${signerId}`),
  ];
}
