import { z } from 'zod';
import { mediaKindSchema } from '../model/media';
import { idSchema, sha256Schema } from '../model/primitives';
import { homeQuerySchema, serviceParamsSchema } from './common';

/** `PUT /media/{serviceId}/{kind}`, with the bytes as its body. `serviceId` is the `localId`. */
export const mediaUploadParamsSchema = z.object({ serviceId: idSchema, kind: mediaKindSchema });

/** `mediaId` keeps two signatures of one service apart and makes the upload idempotent. */
export const mediaUploadQuerySchema = homeQuerySchema.extend({
  mediaId: idSchema,
  sha256: sha256Schema,
});

/** The `code` of a 400 whose body arrived damaged. Unlike other 400s, a retry can cure it. */
export const HASH_MISMATCH_CODE = 'hash_mismatch';

export const mediaUploadResponseSchema = z.object({ remoteKey: idSchema, sha256: sha256Schema });

/** `GET /services/{remoteId}/media/{mediaId}`, which answers with the bytes. */
export const mediaDownloadParamsSchema = serviceParamsSchema.extend({ mediaId: idSchema });
