import { z } from 'zod';
import { idSchema } from './primitives';

export const roleSchema = z.enum(['owner', 'operator']);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  homeIds: z.array(idSchema),
});
export type User = z.infer<typeof userSchema>;

export const funeralHomeSchema = z.object({ id: idSchema, name: z.string() });
export type FuneralHome = z.infer<typeof funeralHomeSchema>;
