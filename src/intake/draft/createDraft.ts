import { isEqual } from 'es-toolkit/predicate';
import { createEmptyContent } from '@/shared/model/emptyContent';
import { fieldKinds, type FieldPath, fieldPaths, getFieldValue } from '@/shared/model/fields';
import type { ServiceContent } from '@/shared/model/serviceContent';
import type { DateTimeInput, DraftFields, ServiceDraft } from '@/shared/model/serviceDraft';
import { formatNumericDate } from '@/shared/time/calendarDate';
import { toWallTime } from '@/shared/time/zonedTime';

export function toDateTimeInput(instant: string | null, timeZone: string): DateTimeInput {
  if (instant === null) return { date: '', time: '' };
  const { date, time } = toWallTime(instant, timeZone);
  return { date: formatNumericDate(date), time };
}

function toDraftValue(
  content: ServiceContent,
  path: FieldPath,
  timeZone: string,
): DraftFields[FieldPath] {
  const value = getFieldValue(content, path);
  if (typeof value === 'boolean') return value;
  if (fieldKinds[path] === 'dateTime') return toDateTimeInput(value, timeZone);
  if (fieldKinds[path] === 'date') return value === null ? '' : formatNumericDate(value);
  return value;
}

export function createDraftFromContent(content: ServiceContent, timeZone: string): ServiceDraft {
  const { procedures, familyMembers, signatures, photo } = content;
  const entries = fieldPaths.map((path) => [path, toDraftValue(content, path, timeZone)]);
  return {
    fields: Object.fromEntries(entries) as DraftFields,
    procedures,
    familyMembers,
    signatures,
    photo,
  };
}

export function createEmptyDraft(): ServiceDraft {
  return createDraftFromContent(createEmptyContent(), 'UTC');
}

export function isDraftEmpty(draft: ServiceDraft): boolean {
  return isEqual(draft, createEmptyDraft());
}
