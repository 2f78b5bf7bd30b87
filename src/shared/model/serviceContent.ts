import { z } from 'zod';
import { MAX_FAMILY_MEMBER_COUNT, MAX_NOTE_LENGTH, MAX_PROCEDURE_COUNT } from './limits';
import { type MediaKind, type MediaReference, photoSchema } from './media';
import {
  ashesDestinationSchema,
  burialTypeSchema,
  causeCategorySchema,
  dispositionSchema,
  idDocumentSourceSchema,
  idDocumentTypeSchema,
  maritalStatusSchema,
  placeTypeSchema,
  procedureStateSchema,
  relationshipSchema,
  sexSchema,
} from './options';
import { createTextSchema, dateSchema, idSchema, instantSchema, textSchema } from './primitives';
import { signatureSchema } from './signature';

// Unanswered text is '', and any other unanswered value is null. The rule set decides which
// answers are required.

const idDocumentSchema = z.object({
  type: idDocumentTypeSchema.nullable(),
  number: textSchema,
  issuer: textSchema,
  issueDate: dateSchema.nullable(),
  expiryDate: dateSchema.nullable(),
  source: idDocumentSourceSchema,
});

const personSchema = z.object({
  firstName: textSchema,
  lastName: textSchema,
  taxCode: textSchema,
  hasNoTaxCode: z.boolean(),
  birthDate: dateSchema.nullable(),
  birthPlace: textSchema,
  idDoc: idDocumentSchema,
});

const principalSchema = personSchema.extend({
  relationship: relationshipSchema.nullable(),
  phone: textSchema,
  email: textSchema,
  address: textSchema,
  isNearestRelative: z.boolean(),
});

const deceasedSchema = personSchema.extend({
  sex: sexSchema.nullable(),
  citizenship: textSchema,
  residence: textSchema,
  maritalStatus: maritalStatusSchema.nullable(),
  spouseName: textSchema,
});

const deathSchema = z.object({
  dateTime: instantSchema.nullable(),
  placeType: placeTypeSchema.nullable(),
  place: textSchema,
  causeCategory: causeCategorySchema.nullable(),
  doctor: textSchema,
});

const funeralSchema = z.object({
  dateTime: instantSchema.nullable(),
  ceremonyPlace: textSchema,
  disposition: dispositionSchema.nullable(),
  cemetery: textSchema,
  burialType: burialTypeSchema.nullable(),
  crematorium: textSchema,
  ashesDestination: ashesDestinationSchema.nullable(),
  transferDateTime: instantSchema.nullable(),
  transferDestination: textSchema,
});

const procedureSchema = z.object({
  code: textSchema,
  label: textSchema,
  state: procedureStateSchema,
  /** False while `state` follows the answers. */
  isStateSetByUser: z.boolean(),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

const familyMemberSchema = z.object({
  id: idSchema,
  name: textSchema,
  relationship: relationshipSchema.nullable(),
  phone: textSchema,
  isNearestRelative: z.boolean(),
});

/** Everything that is recorded about a service, in the normalised form that the office stores. */
export const serviceContentSchema = z.object({
  principal: principalSchema,
  deceased: deceasedSchema,
  death: deathSchema,
  funeral: funeralSchema,
  procedures: z.array(procedureSchema).max(MAX_PROCEDURE_COUNT),
  familyMembers: z.array(familyMemberSchema).max(MAX_FAMILY_MEMBER_COUNT),
  signatures: z.array(signatureSchema).max(MAX_FAMILY_MEMBER_COUNT + 1),
  photo: photoSchema.nullable(),
});

export type IdDocument = z.infer<typeof idDocumentSchema>;
export type Procedure = z.infer<typeof procedureSchema>;
export type FamilyMember = z.infer<typeof familyMemberSchema>;
export type ServiceContent = z.infer<typeof serviceContentSchema>;
export type PersonRole = 'principal' | 'deceased';

export function formatFullName(person: { firstName: string; lastName: string }): string {
  return `${person.firstName.trim()} ${person.lastName.trim()}`.trim();
}

export function listMediaReferences(
  content: Pick<ServiceContent, 'photo' | 'signatures'>,
): { kind: MediaKind; reference: MediaReference }[] {
  return [
    ...(content.photo ? [{ kind: 'photo' as const, reference: content.photo }] : []),
    ...content.signatures.map((reference) => ({ kind: 'signature' as const, reference })),
  ];
}
