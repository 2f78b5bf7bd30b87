import { z } from 'zod';
import { idSchema, instantSchema, textSchema } from '../model/primitives';
import { serviceContentSchema } from '../model/serviceContent';
import { validationErrorSchema } from '../model/validationError';
import { severitySchema } from '../rules/ruleSet';
import { accessLogBatchSchema } from './accessLog';
import { errorResponseSchema, homeQuerySchema } from './common';

const versionSchema = z.int32().positive();

const ruleOutcomeSchema = z.object({
  field: textSchema,
  code: textSchema,
  severity: severitySchema,
});

/** What Send fixes. Every retry posts the same submission. */
export const submissionSchema = z.object({
  submissionId: idSchema,
  localId: idSchema,
  /** With `baseVersion`, null for a new service and set for an edit. */
  remoteId: idSchema.nullable(),
  baseVersion: versionSchema.nullable(),
  /** The device's time at Send. */
  submittedAt: instantSchema,
  content: serviceContentSchema,
  ruleOutcomes: z.array(ruleOutcomeSchema).max(1000),
});

/** `POST /services` */
export const submitServiceRequestSchema = submissionSchema
  .extend({ accessLog: accessLogBatchSchema })
  .refine((request) => (request.remoteId === null) === (request.baseVersion === null), {
    path: ['baseVersion'],
    message: 'remoteId and baseVersion must both be set or both be null',
  });

/** Status 200 */
export const receiptSchema = z.object({
  submissionId: idSchema,
  remoteId: idSchema,
  reference: z.string(),
  version: versionSchema,
  receivedAt: instantSchema,
});

/** Status 409: `baseVersion` is stale, or another submission already created this `localId`. */
export const conflictResponseSchema = errorResponseSchema.extend({ remoteId: idSchema });

/** Status 422 */
export const rejectionResponseSchema = z.array(validationErrorSchema).min(1);

/** `GET /services/{remoteId}`. The server logs `open` as an open and `cache` as a download. */
export const officeCopyQuerySchema = homeQuerySchema.extend({
  purpose: z.enum(['open', 'cache']).default('open'),
});

export const officeCopySchema = z.object({
  remoteId: idSchema,
  homeId: idSchema,
  reference: z.string(),
  version: versionSchema,
  updatedAt: instantSchema,
  content: serviceContentSchema,
});

/** `GET /services`, most recently updated first. */
export const serviceListQuerySchema = homeQuerySchema.extend({
  search: textSchema.optional(),
  cursor: textSchema.optional(),
  limit: z.coerce.number().int().min(1).max(100).default(50),
});

const serviceSummarySchema = officeCopySchema.omit({ homeId: true, content: true }).extend({
  /** The `localId` of the submission that created the service. An edit does not change it. */
  localId: idSchema,
  deceasedName: z.string(),
});

export const servicePageSchema = z.object({
  items: z.array(serviceSummarySchema),
  nextCursor: z.string().nullable(),
});

export type Submission = z.infer<typeof submissionSchema>;
export type SubmitServiceRequest = z.infer<typeof submitServiceRequestSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
export type OfficeCopy = z.infer<typeof officeCopySchema>;
export type ServiceSummary = z.infer<typeof serviceSummarySchema>;
export type ServicePage = z.infer<typeof servicePageSchema>;
