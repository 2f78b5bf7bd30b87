import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/useLanguage';
import type { Relationship } from '@/shared/model/options';
import { optionLabels } from '@/shared/text/optionLabels';

/** Returns a function that names a relationship, or gives "Family member" for none. */
export function useRelationshipLabel(): (relationship: Relationship | null) => string {
  const { t } = useTranslation();
  const labels = optionLabels[useLanguage()].relationship;
  return (relationship) => (relationship ? labels[relationship] : t('signature.familyMember'));
}
