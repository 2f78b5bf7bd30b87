import { z } from 'zod';
import { instantSchema } from '../model/primitives';
import { serviceParamsSchema } from './common';

export const documentKindSchema = z.enum([
  'mandate',
  'death_declaration',
  'burial_request',
  'cremation_request',
  'death_notice',
]);
export type DocumentKind = z.infer<typeof documentKindSchema>;

const serviceDocumentSchema = z.object({ kind: z.string(), title: z.string() });
export type ServiceDocument = z.infer<typeof serviceDocumentSchema>;

/** `GET /services/{remoteId}/documents`. Titles follow `Accept-Language`. */
export const documentListSchema = z.array(serviceDocumentSchema);

/** `POST /services/{remoteId}/documents/{kind}/link` */
export const documentLinkParamsSchema = serviceParamsSchema.extend({ kind: documentKindSchema });

/** `path` is relative to the server's address. */
export const documentLinkSchema = z.object({
  path: z.string().startsWith('/'),
  expiresAt: instantSchema,
});
