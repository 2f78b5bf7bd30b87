import { z } from 'zod';

export const wizardStepSchema = z.enum([
  'principal',
  'deceased',
  'death',
  'funeral',
  'procedures',
  'summary',
]);
export type WizardStep = z.infer<typeof wizardStepSchema>;
export const wizardSteps = wizardStepSchema.options;

/** Returns the step that edits `field`. Family members, signatures and the rest are on Summary. */
export function getFieldStep(field: string): WizardStep {
  if (field === 'photo') return 'deceased';
  if (field === 'principal.isNearestRelative') return 'summary';
  const [section] = field.split('.');
  return wizardSteps.find((step) => step === section) ?? 'summary';
}
