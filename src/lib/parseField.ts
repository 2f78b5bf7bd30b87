import { fieldKinds, type FieldPath } from '@/shared/model/fields';
import { MAX_TEXT_LENGTH } from '@/shared/model/limits';
import type { DateTimeInput, DraftFields } from '@/shared/model/serviceDraft';
import type { IssueDetail } from '@/shared/rules/issue';
import { normalizeTaxCode } from '@/shared/rules/taxCode';
import { normalizeSymbols, sanitizeText } from '@/shared/text/sanitizeText';
import { toInstant } from '@/shared/time/zonedTime';
import { capitalizeName } from './capitalization';
import { safeParseDateInput } from './parseDateInput';
import { parseTimeInput } from './parseTimeInput';

interface ParsedField {
  value: string | boolean | null;
  /** Set when the input cannot be parsed, so that it is never dropped silently. */
  error?: IssueDetail;
}

/** `+44 (0)20`. Only Italian numbers keep that zero after the country code. */
const TRUNK_PREFIX_PATTERN = /^(\+(?!39)\d{1,3})\(0\)/;

/** The iOS keyboard types a curly apostrophe, and Android's a straight one. */
function normalizePlainText(text: string): string {
  return sanitizeText(text).replace(/[‘’]/g, "'");
}

/** Capitalises a name that was typed in one case. Mixed case, as in "de Santis", is deliberate. */
export function normalizeName(text: string): string {
  const name = normalizePlainText(text);
  return name === name.toLowerCase() || name === name.toUpperCase() ? capitalizeName(name) : name;
}

/** Removes separators and writes the international prefix 00 as +. Any other character stays. */
export function normalizePhone(text: string): string {
  return normalizeSymbols(text)
    .replace(/^tel:?|[ ./-]/gi, '')
    .replace(/^\(?00/, '+')
    .replace(TRUNK_PREFIX_PATTERN, '$1')
    .replace(/[()]/g, '');
}

/** Takes the address out of a link or `Name <address>`, and removes what a keyboard inserts. */
function normalizeEmail(text: string): string {
  return normalizeSymbols(text)
    .toLowerCase()
    .replace(/^[^<@]*<([^<>]+)>$/, '$1')
    .replace(/^mailto:|(?<=\w)\.$/g, '')
    .replace(/ ?([.@]) ?/g, '$1');
}

function normalizeText(path: FieldPath, text: string): string {
  if (path.endsWith('.taxCode')) return normalizeTaxCode(text);
  if (path.endsWith('Name')) return normalizeName(text);
  switch (fieldKinds[path]) {
    case 'code':
      return normalizeSymbols(text).replaceAll(' ', '').toUpperCase();
    case 'phone':
      return normalizePhone(text);
    case 'email':
      return normalizeEmail(text);
    default:
      return normalizePlainText(text);
  }
}

function parseDateTime(input: DateTimeInput, timeZone: string): ParsedField {
  const hasDate = sanitizeText(input.date) !== '';
  const hasTime = sanitizeText(input.time) !== '';
  if (!hasDate) return hasTime ? { value: null, error: { code: 'date_missing' } } : { value: null };

  const date = safeParseDateInput(input.date);
  if (!date.value) return date;
  const time = parseTimeInput(input.time);
  if (!time) return { value: null, error: { code: hasTime ? 'invalid_time' : 'time_missing' } };

  const value = toInstant({ date: date.value, time }, timeZone);
  return value ? { value } : { value, error: { code: 'time_skipped' } };
}

export function parseField(
  path: FieldPath,
  input: DraftFields[FieldPath],
  timeZone: string,
): ParsedField {
  if (input === null || typeof input === 'boolean') return { value: input };
  if (typeof input === 'object') return parseDateTime(input, timeZone);
  if (fieldKinds[path] === 'date') {
    return sanitizeText(input) === '' ? { value: null } : safeParseDateInput(input);
  }

  // A change of case can lengthen a text past the input's own limit: "ß" becomes "SS".
  const value = normalizeText(path, input);
  return value.length > MAX_TEXT_LENGTH ? { value, error: { code: 'too_long' } } : { value };
}
