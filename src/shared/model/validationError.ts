import { z } from 'zod';
import { wizardStepSchema } from './steps';

/** The `field` of a message about the whole service. */
export const SERVICE_FIELD = 'service';

/** The `code` of an upload that the server lacks. The send worker answers by uploading it again. */
export const MEDIA_MISSING_CODE = 'media_missing';

export const validationErrorSchema = z.object({
  /**
   * A field path, `photo`, `familyMembers.<id>.<property>`, `signatures.<signerId>` or `service`.
   * A newer server may name a field that this app lacks.
   */
  field: z.string(),
  step: wizardStepSchema,
  code: z.string(),
  message: z.string(),
  origin: z.enum(['local', 'office']),
});
export type ValidationError = z.infer<typeof validationErrorSchema>;
