import { z } from 'zod';
import { isStorableText } from '../text/sanitizeText';
import { MAX_TEXT_LENGTH } from './limits';

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, { abort: true })
    .refine(isStorableText, 'Must not contain a control character or an unpaired surrogate');
}

export const textSchema = createTextSchema(MAX_TEXT_LENGTH);
export const idSchema = z.uuid();
/** A calendar date, `YYYY-MM-DD`. It never passes through a time zone. */
export const dateSchema = z.iso.date().regex(/^[12]/, 'Year must be from 1000 to 2999');
/** An instant in UTC, as `Date.prototype.toISOString` writes it. */
export const instantSchema = z.iso.datetime().regex(/^[12]/, 'Year must be from 1000 to 2999');
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

export const languageSchema = z.enum(['en', 'it']);
export type Language = z.infer<typeof languageSchema>;
