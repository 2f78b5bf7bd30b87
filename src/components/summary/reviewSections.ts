import { compact } from 'es-toolkit/array';
import type { TFunction } from 'i18next';
import type { Formatters } from '@/i18n/formatters';
import { computePersonAge } from '@/intake/form/personAge';
import {
  fieldKinds,
  type FieldPath,
  fieldPaths,
  getFieldValue,
  isFieldAnswered,
} from '@/shared/model/fields';
import type { Language } from '@/shared/model/primitives';
import {
  formatFullName,
  type PersonRole,
  type ServiceContent,
} from '@/shared/model/serviceContent';
import { getFieldStep } from '@/shared/model/steps';
import { optionLabels } from '@/shared/text/optionLabels';
import { toWallTime } from '@/shared/time/zonedTime';

export const formSteps = ['principal', 'deceased', 'death', 'funeral'] as const;
export type FormStep = (typeof formSteps)[number];

export interface ReviewEntry {
  path: FieldPath;
  label: string;
  text: string;
}

interface ReviewSection {
  /** The person's name, or the event's date and time. */
  headline: string;
  /** Every other answer of the step, in form order. */
  entries: ReviewEntry[];
}

interface ReviewContext {
  t: TFunction;
  language: Language;
  formatters: Formatters;
  timeZone: string;
  now: Date;
}

/** Matches the fields of a headline, and how a document was entered, which is not an answer. */
const OMITTED_FIELD_PATTERN = /\.(firstName|lastName|dateTime|source)$/;

function formatAge(content: ServiceContent, person: PersonRole, context: ReviewContext): string {
  const { t, timeZone, now } = context;
  const currentDate = toWallTime(now, timeZone).date;
  const age = computePersonAge(
    { evaluation: { content }, ruleSet: { timeZone }, currentDate },
    person,
  );
  return age === null ? '' : t('common.age', { count: age });
}

function formatAnswer(content: ServiceContent, path: FieldPath, context: ReviewContext): string {
  const { language, formatters } = context;
  const value = String(getFieldValue(content, path));
  if (path === 'principal.birthDate' || path === 'deceased.birthDate') {
    const person = path === 'principal.birthDate' ? 'principal' : 'deceased';
    return compact([formatters.formatLongDate(value), formatAge(content, person, context)]).join(
      '\n',
    );
  }

  const kind = fieldKinds[path];
  if (kind === 'date') return formatters.formatLongDate(value);
  if (kind === 'dateTime') return formatters.formatDateTime(value);
  const labelsByKind: Partial<Record<string, Record<string, string>>> = {
    ...optionLabels[language],
  };
  return labelsByKind[kind]?.[value] ?? value;
}

function buildEntry(content: ServiceContent, path: FieldPath, context: ReviewContext): ReviewEntry {
  const { t } = context;
  return path.endsWith('.hasNoTaxCode')
    ? { path, label: t('fields.deceased.taxCode'), text: t(`fields.${path}`) }
    : { path, label: t(`fields.${path}`), text: formatAnswer(content, path, context) };
}

function formatHeadline(content: ServiceContent, step: FormStep, context: ReviewContext): string {
  const { t, formatters } = context;
  if (step === 'principal' || step === 'deceased')
    return formatFullName(content[step]) || t('summary.noName');
  const { dateTime } = content[step];
  if (dateTime) return formatters.formatWeekdayDateTime(dateTime);
  return t(step === 'death' ? 'summary.noDeathDate' : 'summary.noFuneralDate');
}

export function buildReviewSection(
  content: ServiceContent,
  step: FormStep,
  context: ReviewContext,
): ReviewSection {
  const entries = fieldPaths
    .filter((path) => getFieldStep(path) === step && !OMITTED_FIELD_PATTERN.test(path))
    .filter((path) => isFieldAnswered(content, path))
    .map((path) => buildEntry(content, path, context));
  return { headline: formatHeadline(content, step, context), entries };
}
