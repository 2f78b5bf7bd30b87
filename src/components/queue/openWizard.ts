import { router } from 'expo-router';
import type { ValidationError } from '@/shared/model/validationError';

/** Opens the wizard at the field of `error`, or where the user left it. */
export function openWizard(localId: string, error?: ValidationError): void {
  const location = error && { step: error.step, field: error.field };
  // Unlike push, navigate opens no second wizard on a double tap.
  router.navigate({ pathname: '/wizard/[localId]', params: { localId, ...location } });
}
