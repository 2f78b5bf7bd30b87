import { z } from 'zod';
import { idSchema } from '../model/primitives';

/** Every call but `/auth`, `/access-log` and `/health` names its funeral home in the query. */
export const homeQuerySchema = z.object({ homeId: idSchema });

/** The code of the 403 for a `homeId` that is not one of the user's. */
export const HOME_FORBIDDEN_CODE = 'home_forbidden';

export const serviceParamsSchema = z.object({ remoteId: idSchema });

/** The body of every error answer but a 422. A body of another shape comes from a proxy. */
export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** For developers, not for the screen: the part of the request that was refused. */
  detail: z.string().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** `GET /health` */
export const healthResponseSchema = z.object({ status: z.literal('ok') });
