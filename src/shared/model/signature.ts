import { z } from 'zod';
import { MAX_STATEMENT_LENGTH, MAX_TEXT_LENGTH } from './limits';
import { mediaReferenceSchema } from './media';
import { dispositionSchema, relationshipSchema } from './options';
import { createTextSchema, idSchema, instantSchema, languageSchema } from './primitives';

/** The `signerId` of the principal. A family member's `signerId` is their `id`. */
export const PRINCIPAL_SIGNER_ID = 'principal';

const fullNameSchema = createTextSchema(2 * MAX_TEXT_LENGTH + 1);

const statementFactsSchema = z.object({
  signer: fullNameSchema,
  deceased: fullNameSchema,
  principal: fullNameSchema,
  relationship: relationshipSchema.nullable(),
  disposition: dispositionSchema.nullable(),
  hasCremationParagraph: z.boolean(),
});

export const signatureSchema = mediaReferenceSchema.extend({
  signerType: z.enum(['principal', 'family']),
  signerId: z.union([z.literal(PRINCIPAL_SIGNER_ID), idSchema]),
  signedAt: instantSchema,
  /** The exact text that the signer saw. Paragraphs are separated by a blank line. */
  statement: createTextSchema(MAX_STATEMENT_LENGTH),
  language: languageSchema,
  /** The facts that `statement` mentions. The signature is outdated once one of them differs. */
  facts: statementFactsSchema.partial().required({ signer: true, hasCremationParagraph: true }),
  /** The office's later values of those facts, which outdate no signature. */
  amendedFacts: statementFactsSchema.partial().optional(),
});

export type StatementFacts = z.infer<typeof statementFactsSchema>;
export type Signature = z.infer<typeof signatureSchema>;
