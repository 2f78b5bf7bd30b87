import { z } from 'zod';

export const relationshipSchema = z.enum([
  'spouse',
  'civil_partner',
  'cohabitant',
  'child',
  'parent',
  'sibling',
  'grandchild',
  'nephew_or_niece',
  'in_law',
  'other_relative',
  'guardian',
  'other',
]);
export const maritalStatusSchema = z.enum([
  'never_married',
  'married',
  'widowed',
  'divorced',
  'civil_union',
  'surviving_civil_partner',
  'dissolved_union',
  'unknown',
]);
export const ashesDestinationSchema = z.enum([
  'niche',
  'interment',
  'family_custody',
  'outdoor_scattering',
  'cemetery_scattering',
  'communal_repository',
  'undecided',
]);
export const burialTypeSchema = z.enum(['earth', 'wall_niche', 'family_tomb', 'undecided']);
export const sexSchema = z.enum(['M', 'F', 'X']);
export const idDocumentTypeSchema = z.enum(['id_card', 'passport', 'licence']);
export const idDocumentSourceSchema = z.enum(['scan', 'manual']);
export const placeTypeSchema = z.enum(['home', 'hospital', 'other']);
export const causeCategorySchema = z.enum(['natural', 'accident', 'other']);
export const dispositionSchema = z.enum(['burial', 'cremation']);
export const procedureStateSchema = z.enum(['todo', 'done', 'not_needed']);

export type Relationship = z.infer<typeof relationshipSchema>;
export type MaritalStatus = z.infer<typeof maritalStatusSchema>;
export type AshesDestination = z.infer<typeof ashesDestinationSchema>;
export type BurialType = z.infer<typeof burialTypeSchema>;
export type Sex = z.infer<typeof sexSchema>;
export type IdDocumentType = z.infer<typeof idDocumentTypeSchema>;
export type IdDocumentSource = z.infer<typeof idDocumentSourceSchema>;
export type PlaceType = z.infer<typeof placeTypeSchema>;
export type CauseCategory = z.infer<typeof causeCategorySchema>;
export type Disposition = z.infer<typeof dispositionSchema>;
export type ProcedureState = z.infer<typeof procedureStateSchema>;
