import { uniqBy } from 'es-toolkit/array';
import { z } from 'zod';
import { fieldKinds, fieldPathSchema, listFieldsOfKind } from '../model/fields';
import { MAX_NOTE_LENGTH, MAX_PROCEDURE_COUNT } from '../model/limits';
import { createTextSchema, languageSchema, textSchema } from '../model/primitives';
import { optionLabels } from '../text/optionLabels';
import { isValidTimeZone } from '../time/zonedTime';
import { listPlaceholders } from './template';

const MAX_RULE_COUNT = 500;
const MAX_USUAL_PLACE_COUNT = 500;
const MAX_PRIVACY_NOTICE_LENGTH = 20_000;

export const severitySchema = z.enum(['error', 'warning']);

/** Holds when `field` is answered and, if `values` is given, has one of them. */
const fieldTestSchema = z
  .strictObject({ field: fieldPathSchema, values: z.array(textSchema).min(1).optional() })
  .refine(
    ({ field, values = [] }) => {
      const options: Partial<Record<string, object>> = { ...optionLabels.en };
      const labels = options[fieldKinds[field]];
      return !labels || values.every((value) => Object.hasOwn(labels, value));
    },
    { path: ['values'], message: 'Contains a value that is not an option of this field' },
  );

const conditionSchema = z.strictObject({
  match: z.enum(['all', 'any']),
  tests: z.array(fieldTestSchema).min(1),
});

const dateFieldSchema = z.enum(listFieldsOfKind('date', 'dateTime'), 'Must be a date field');
const baseRuleSchema = z.strictObject({
  severity: severitySchema,
  when: conditionSchema.optional(),
});

const ruleSchema = z.discriminatedUnion('kind', [
  baseRuleSchema.extend({ kind: z.literal('required'), field: fieldPathSchema }),
  baseRuleSchema.extend({
    kind: z.literal('format'),
    field: z.enum(listFieldsOfKind('text', 'code', 'phone', 'email'), 'Must be a text field'),
    format: z.enum(['tax_code', 'phone', 'email']),
  }),
  baseRuleSchema.extend({ kind: z.literal('not_future'), field: dateFieldSchema }),
  baseRuleSchema.extend({ kind: z.literal('not_expired'), field: dateFieldSchema }),
  baseRuleSchema.extend({
    kind: z.literal('before'),
    field: dateFieldSchema,
    otherField: dateFieldSchema,
  }),
  baseRuleSchema.extend({
    kind: z.literal('after'),
    field: dateFieldSchema,
    otherField: dateFieldSchema,
  }),
  baseRuleSchema.extend({
    kind: z.literal('minimum_interval'),
    field: dateFieldSchema,
    otherField: dateFieldSchema,
    hours: z.int32().positive(),
  }),
  baseRuleSchema.extend({
    kind: z.literal('tax_code_consistent'),
    person: z.enum(['principal', 'deceased']),
  }),
  baseRuleSchema.extend({ kind: z.literal('nearest_relatives_signed') }),
]);

const procedureGroupSchema = z.enum(['permits', 'notices', 'transport']);
export const procedureGroups = procedureGroupSchema.options;

const procedureDefinitionSchema = z.strictObject({
  code: z.string().regex(/^[a-z0-9_]{1,60}$/),
  group: procedureGroupSchema,
  label: z.object({ en: textSchema.min(1), it: textSchema.min(1) }),
  /** Absent when the procedure always applies. */
  when: conditionSchema.optional(),
});

function createTemplateSchema(
  maxLength: number,
  allowedPlaceholders: string[],
): z.ZodObject<{ en: z.ZodString; it: z.ZodString }> {
  const templateSchema = createTextSchema(maxLength)
    .min(1)
    .refine(
      (template) => listPlaceholders(template).every((name) => allowedPlaceholders.includes(name)),
      `Unknown placeholder; allowed: ${allowedPlaceholders.map((name) => `{${name}}`).join(', ')}`,
    );
  return z.object({ en: templateSchema, it: templateSchema });
}

const statementSchema = createTemplateSchema(MAX_NOTE_LENGTH, [
  'firm',
  'deceased',
  'principal',
  'relationship',
  'disposition',
]);
const placeListSchema = z.array(textSchema.min(1)).max(MAX_USUAL_PLACE_COUNT);

/** A rule set as the office publishes it. A misspelt key is an error, not an ignored setting. */
export const ruleSetSchema = z.strictObject({
  firmName: textSchema.min(1),
  /** The language of the documents. */
  language: languageSchema,
  timeZone: textSchema.refine(isValidTimeZone, 'Must be an IANA time zone, such as Europe/Rome'),
  rules: z.array(ruleSchema).max(MAX_RULE_COUNT),
  procedures: z
    .array(procedureDefinitionSchema)
    .max(MAX_PROCEDURE_COUNT)
    .refine(
      (items) => uniqBy(items, (item) => item.code).length === items.length,
      'Codes must be unique',
    ),
  statements: z.object({
    principal: statementSchema,
    family: statementSchema,
    cremation: statementSchema,
  }),
  privacyNotice: createTemplateSchema(MAX_PRIVACY_NOTICE_LENGTH, ['firm']),
  usualPlaces: z.object({
    hospitals: placeListSchema,
    churches: placeListSchema,
    cemeteries: placeListSchema,
    crematoria: placeListSchema,
    viewingRooms: placeListSchema,
  }),
});

function createKnownItemsSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .transform((items) =>
      items.map((item) => itemSchema.safeParse(item).data).filter((item) => item !== undefined),
    );
}

/**
 * `GET /rules` as the app reads it. It skips the rules and procedures of a newer server that it
 * does not understand, and the server still enforces them.
 */
export const receivedRuleSetSchema: z.ZodType<RuleSet> = z.object({
  ...ruleSetSchema.shape,
  rules: createKnownItemsSchema(ruleSchema),
  procedures: createKnownItemsSchema(procedureDefinitionSchema),
});

export type Severity = z.infer<typeof severitySchema>;
export type Condition = z.infer<typeof conditionSchema>;
export type Rule = z.infer<typeof ruleSchema>;
export type ProcedureGroup = z.infer<typeof procedureGroupSchema>;
export type ProcedureDefinition = z.infer<typeof procedureDefinitionSchema>;
export type RuleSet = z.infer<typeof ruleSetSchema>;
