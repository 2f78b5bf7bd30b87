import { z } from 'zod';
import { MAX_PHOTO_BYTES, MAX_SIGNATURE_BYTES } from './limits';
import { idSchema, sha256Schema } from './primitives';

export const mediaKindSchema = z.enum(['photo', 'signature']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

export const mediaFormats: Record<MediaKind, { contentType: string; maxBytes: number }> = {
  photo: { contentType: 'image/jpeg', maxBytes: MAX_PHOTO_BYTES },
  signature: { contentType: 'image/png', maxBytes: MAX_SIGNATURE_BYTES },
};

/** Points to image bytes that are stored apart from the service, under `id`. */
export const mediaReferenceSchema = z.object({
  id: idSchema,
  sha256: sha256Schema,
  /** Null until the bytes are uploaded. */
  remoteKey: idSchema.nullable(),
});
export type MediaReference = z.infer<typeof mediaReferenceSchema>;

export const photoSchema = mediaReferenceSchema.extend({
  width: z.int32().positive(),
  height: z.int32().positive(),
});
export type Photo = z.infer<typeof photoSchema>;
