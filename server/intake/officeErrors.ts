import type { Language } from '@/shared/model/primitives';
import { getFieldStep } from '@/shared/model/steps';
import type { MEDIA_MISSING_CODE, ValidationError } from '@/shared/model/validationError';
import { fillTemplate } from '@/shared/rules/template';
import { messages } from '../http/messages';

/** Returns an error for a check that only the server can make. */
export function createOfficeError(
  field: string,
  code: 'invalid_value' | 'deceased_already_recorded' | typeof MEDIA_MISSING_CODE,
  language: Language,
  placeholderValues: Record<string, string> = {},
): ValidationError {
  const message = fillTemplate(messages[language][code], placeholderValues);
  return { field, step: getFieldStep(field), code, message, origin: 'office' };
}
