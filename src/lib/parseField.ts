import { parseDateInput } from './parseDateInput';
import { parseTimeInput } from './parseTimeInput';
import { fieldKinds, type FieldPath } from '@/shared/model/fields';
import { MAX_TEXT_LENGTH } from '@/shared/model/limits';
import type { DateTimeInput, DraftFields } from '@/shared/model/serviceDraft';
import type { IssueDetail } from '@/shared/rules/issue';
import { normalizeTaxCode } from '@/shared/rules/taxCode';
import { sanitizeText } from '@/shared/text/sanitizeText';
import { toInstant } from '@/shared/time/zonedTime';

interface ParsedField {
  value: string | boolean | null;
  /** Set when the input cannot be parsed, so that it is never dropped silently. */
  error?: IssueDetail;
}

/** Removes separators and writes the international prefix 00 as +. Any other character stays. */
export function normalizePhone(text: string): string {
  return sanitizeText(text)
    .replace(/[\s./()\-\u2010-\u2015\u202A-\u202E]/g, '')
    .replace(/^00/, '+');
}

function normalizeText(path: FieldPath, input: string): string {
  const text = sanitizeText(input);
  if (path.endsWith('.taxCode')) return normalizeTaxCode(text);
  switch (fieldKinds[path]) {
    case 'code':
      return text.replace(/ /g, '').toUpperCase();
    case 'phone':
      return normalizePhone(text);
    case 'email':
      return text.toLowerCase();
    default:
      return text;
  }
}

function parseDate(input: string): ParsedField {
  if (input.trim() === '') return { value: null };
  const value = parseDateInput(input);
  return value ? { value } : { value, error: { code: 'invalid_date' } };
}

function parseDateTime(input: DateTimeInput, timeZone: string): ParsedField {
  const hasDate = input.date.trim() !== '';
  const hasTime = input.time.trim() !== '';
  if (!hasDate && !hasTime) return { value: null };

  const date = parseDateInput(input.date);
  if (!date) return { value: null, error: { code: hasDate ? 'invalid_date' : 'date_missing' } };
  const time = parseTimeInput(input.time);
  if (!time) return { value: null, error: { code: hasTime ? 'invalid_time' : 'time_missing' } };

  const value = toInstant({ date, time }, timeZone);
  return value ? { value } : { value, error: { code: 'time_skipped' } };
}

export function parseField(
  path: FieldPath,
  input: DraftFields[FieldPath],
  timeZone: string,
): ParsedField {
  if (input === null || typeof input === 'boolean') return { value: input };
  if (typeof input === 'object') return parseDateTime(input, timeZone);
  if (fieldKinds[path] === 'date') return parseDate(input);

  // A change of case can lengthen a text past the input's own limit: "ß" becomes "SS".
  const value = normalizeText(path, input);
  return value.length > MAX_TEXT_LENGTH ? { value, error: { code: 'too_long' } } : { value };
}
