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
import { formatNumericDate } from '@/shared/time/calendarDate';
import { toWallTime } from '@/shared/time/zonedTime';
import { formatPhone } from './formatPhone';

export const formSteps = ['principal', 'deceased', 'death', 'funeral'] as const;
export type FormStep = (typeof formSteps)[number];

export interface ReviewEntry {
  label: string;
  text: string;
  isMono?: boolean;
  /** Smaller lines under `text`. */
  detail?: string;
}

interface ReviewSection {
  /** The person's name, or the event's date and time. */
  headline: string;
  /** The person's birth and age. */
  subtitle?: string;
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

/** Matches the fields that the headline, the subtitle or the document's entry combines. */
const COMBINED_FIELD_PATTERN = /\.(firstName|lastName|dateTime|birthDate|birthPlace|idDoc)\b/;

function formatAnswer(content: ServiceContent, path: FieldPath, context: ReviewContext): string {
  const value = String(getFieldValue(content, path));
  const kind = fieldKinds[path];
  if (kind === 'phone') return formatPhone(value);
  if (kind === 'dateTime') return context.formatters.formatDateTime(value);
  const labelsByKind: Partial<Record<string, Record<string, string>>> = {
    ...optionLabels[context.language],
  };
  return labelsByKind[kind]?.[value] ?? value;
}

function buildEntry(content: ServiceContent, path: FieldPath, context: ReviewContext): ReviewEntry {
  const label = context.t(`fields.${path}`);
  const isMono = fieldKinds[path] === 'code' || fieldKinds[path] === 'phone';
  return path.endsWith('.hasNoTaxCode')
    ? { label: context.t('fields.deceased.taxCode'), text: label }
    : { label, text: formatAnswer(content, path, context), isMono };
}

/** Returns null when no detail of the document is entered. */
function buildIdDocumentEntry(
  { type, number, issuer, issueDate, expiryDate }: ServiceContent[PersonRole]['idDoc'],
  { t, language }: ReviewContext,
): ReviewEntry | null {
  const detail = compact([
    issuer,
    issueDate && t('summary.issuedOn', { date: formatNumericDate(issueDate) }),
    expiryDate && t('summary.validUntil', { date: formatNumericDate(expiryDate) }),
  ]).join('\n');
  if (!type && !number && !detail) return null;
  const label = type
    ? optionLabels[language].idDocumentType[type]
    : t('wizard.sections.idDocument');
  return { label, text: number, isMono: true, detail };
}

function formatBirth(
  content: ServiceContent,
  person: PersonRole,
  { t, formatters, timeZone, now }: ReviewContext,
): string {
  const { birthDate, birthPlace } = content[person];
  const currentDate = toWallTime(now, timeZone).date;
  const age = computePersonAge(
    { evaluation: { content }, ruleSet: { timeZone }, currentDate },
    person,
  );
  const details = compact([
    birthPlace && t('summary.birthPlace', { place: birthPlace }),
    birthDate && t('summary.birthDate', { date: formatters.formatLongDate(birthDate) }),
  ]).join(' ');
  return compact([
    details && t('summary.birth', { details }),
    age !== null && t('common.age', { count: age }),
  ]).join(', ');
}

function listAnsweredFields(content: ServiceContent, step: FormStep): FieldPath[] {
  return fieldPaths.filter(
    (path) =>
      getFieldStep(path) === step &&
      !COMBINED_FIELD_PATTERN.test(path) &&
      isFieldAnswered(content, path),
  );
}

export function buildReviewSection(
  content: ServiceContent,
  step: FormStep,
  context: ReviewContext,
): ReviewSection {
  const { t, formatters } = context;
  const entries = listAnsweredFields(content, step).map((path) =>
    buildEntry(content, path, context),
  );
  if (step === 'principal' || step === 'deceased') {
    return {
      headline: formatFullName(content[step]) || t('summary.noName'),
      subtitle: formatBirth(content, step, context),
      entries: compact([...entries, buildIdDocumentEntry(content[step].idDoc, context)]),
    };
  }
  const { dateTime } = content[step];
  const headline = dateTime
    ? formatters.formatWeekdayDateTime(dateTime)
    : t(step === 'death' ? 'summary.noDeathDate' : 'summary.noFuneralDate');
  return { headline, entries };
}
