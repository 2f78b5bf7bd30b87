import { homeQuerySchema } from '@/shared/contract/common';
import {
  mediaDownloadParamsSchema,
  mediaUploadParamsSchema,
  mediaUploadQuerySchema,
  mediaUploadResponseSchema,
} from '@/shared/contract/media';
import { MAX_PHOTO_BYTES } from '@/shared/model/limits';
import { mediaFormats } from '@/shared/model/media';
import { z } from 'zod';
import { appendAuditEntry } from '../audit/auditLog';
import { assertHomeMember, selectAccessibleServices } from '../auth/access';
import type { ApiServer } from '../http/apiServer';
import { checkUpload } from '../media/checkUpload';
import { readServiceMedia, storeUpload } from '../media/mediaStore';
import type { ServerContext } from '../serverContext';
import { getOfficeCopy } from '../services/officeCopy';

const imageContentTypes = Object.values(mediaFormats).map(({ contentType }) => contentType);
const imageSchema = z
  .custom<Buffer>(Buffer.isBuffer, `Must be ${imageContentTypes.join(' or ')}`)
  .meta({ type: 'string', format: 'binary' });

export function registerMediaRoutes(server: ApiServer, { database, clock }: ServerContext): void {
  server.addContentTypeParser(imageContentTypes, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  server.put('/media/:serviceId/:kind', {
    bodyLimit: MAX_PHOTO_BYTES,
    schema: {
      summary: 'Upload a photo (JPEG) or a signature (PNG); serviceId is the localId',
      consumes: imageContentTypes,
      params: mediaUploadParamsSchema,
      querystring: mediaUploadQuerySchema,
      body: imageSchema,
      response: { 200: mediaUploadResponseSchema },
    },
    handler: async ({ user, params: { serviceId, kind }, query, body: bytes }) => {
      assertHomeMember(user, query.homeId);
      checkUpload(kind, bytes, query.sha256);
      const remoteKey = await storeUpload(database, {
        ...query,
        localId: serviceId,
        kind,
        bytes,
        uploaderId: user.id,
        uploadedAt: clock.now(),
      });
      return { remoteKey, sha256: query.sha256 };
    },
  });

  server.get('/services/:remoteId/media/:mediaId', {
    schema: {
      summary: 'Download the photo or a signature of a service',
      produces: imageContentTypes,
      params: mediaDownloadParamsSchema,
      querystring: homeQuerySchema,
      response: { 200: imageSchema },
    },
    handler: async ({ user, params: { remoteId, mediaId }, query: { homeId } }, reply) => {
      const copy = await getOfficeCopy(selectAccessibleServices(database, user, homeId), remoteId);
      const { contentType, bytes } = await readServiceMedia(database, copy, mediaId);
      await appendAuditEntry(database, {
        homeId,
        serviceId: remoteId,
        userId: user.id,
        action: 'open_media',
        serverTime: clock.now(),
      });
      return reply.type(contentType).send(bytes);
    },
  });
}
