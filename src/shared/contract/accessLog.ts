import { z } from 'zod';
import { MAX_ACCESS_LOG_BATCH_SIZE } from '../model/limits';
import { idSchema, instantSchema } from '../model/primitives';

/** An open or a change made on the device. It holds field names and no personal data. */
const accessLogEntrySchema = z.object({
  id: idSchema,
  homeId: idSchema,
  localId: idSchema.nullable(),
  remoteId: idSchema.nullable(),
  action: z.enum(['open', 'change']),
  changedFields: z.array(z.string().regex(/^[A-Za-z.]{1,50}$/)).max(80),
  occurredAt: instantSchema,
});
export type AccessLogEntry = z.infer<typeof accessLogEntrySchema>;

export const accessLogBatchSchema = z.array(accessLogEntrySchema).max(MAX_ACCESS_LOG_BATCH_SIZE);

/** `POST /access-log` */
export const accessLogRequestSchema = z.object({ entries: accessLogBatchSchema });
export const accessLogResponseSchema = z.object({ receivedIds: z.array(idSchema) });
