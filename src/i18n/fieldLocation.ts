import type { TFunction } from 'i18next';
import { isFieldPath } from '@/shared/model/fields';
import type { ValidationError } from '@/shared/model/validationError';

/**
 * Returns where a message belongs, such as "Death · Date and time". A field that this app lacks
 * is named by its step alone, so that no field path reaches the screen.
 */
export function formatFieldLocation(
  t: TFunction,
  { field, step }: Pick<ValidationError, 'field' | 'step'>,
): string {
  const stepName = t(`steps.${step}`);
  if (isFieldPath(field) || field === 'photo') return `${stepName} · ${t(`fields.${field}`)}`;
  const [collection] = field.split('.');
  return collection === 'familyMembers' || collection === 'signatures'
    ? t(`fields.${collection}`)
    : stepName;
}
