import type { SendAttempt } from '@/db/outboxRepository';
import { listMediaReferences, type ServiceContent } from '@/shared/model/serviceContent';
import type { SendContext } from './sendContext';

/**
 * Uploads the images that the office lacks, one in memory at a time, and returns the content with
 * their remote keys. Each key is stored at once, so a later attempt resumes at the next image.
 */
export async function uploadMedia(
  { api, media, createUploadSignal, reportProgress }: SendContext,
  { service: { localId, homeId }, submission }: SendAttempt,
): Promise<ServiceContent> {
  const content = structuredClone(submission.content);
  const localMedia = listMediaReferences(content).filter(({ reference }) => !reference.remoteKey);

  for (const [index, { kind, reference }] of localMedia.entries()) {
    const { id: mediaId, sha256 } = reference;
    reference.remoteKey = await media.findRemoteKey(mediaId);
    if (reference.remoteKey) continue;
    // Without its bytes the reference stays unresolved, and the office names it in a message.
    const bytes = await media.readBytes(mediaId);
    if (!bytes) continue;

    reportProgress({ localId, uploadNumber: index + 1, uploadCount: localMedia.length });
    const upload = { localId, kind, mediaId, sha256, bytes, signal: createUploadSignal() };
    reference.remoteKey = await api.uploadMedia(homeId, upload);
    await media.saveRemoteKey(mediaId, reference.remoteKey);
  }
  reportProgress(null);
  return content;
}
