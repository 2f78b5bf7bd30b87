import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/useLanguage';
import { toDateTimeInput } from '@/intake/draft/createDraft';
import { countProcedures } from '@/intake/form/checklist';
import { computePersonAge } from '@/intake/form/personAge';
import { formatFullName } from '@/shared/model/serviceContent';
import type { WizardStep } from '@/shared/model/steps';
import { hasCurrentSignature, listSigners } from '@/shared/rules/signers';
import { optionLabels } from '@/shared/text/optionLabels';
import type { DraftState } from '@/stores/draft/draftState';
import { useDraft } from '../draftContext';

/** Returns the main answers of `step` on one line, or '' while it has none. */
export function useStepDigest(step: WizardStep): string {
  const { t } = useTranslation();
  const labels = optionLabels[useLanguage()];

  function listParts(state: DraftState): (string | null)[] {
    const { content } = state.evaluation;
    const { principal, deceased, death, funeral } = content;
    const { timeZone } = state.ruleSet;
    switch (step) {
      case 'principal':
        return [
          formatFullName(principal),
          principal.relationship && labels.relationship[principal.relationship],
        ];
      case 'deceased': {
        const age = computePersonAge(state, 'deceased');
        return [formatFullName(deceased), age === null ? null : t('common.age', { count: age })];
      }
      case 'death': {
        const { date, time } = toDateTimeInput(death.dateTime, timeZone);
        return [date, time];
      }
      case 'funeral':
        return [
          funeral.disposition && labels.disposition[funeral.disposition],
          toDateTimeInput(funeral.dateTime, timeZone).date,
        ];
      case 'procedures':
        return [t('summary.proceduresDone', countProcedures(content.procedures))];
      case 'summary': {
        const [principalSigner] = listSigners(content);
        return [
          t(`wizard.stepStatus.${hasCurrentSignature(principalSigner) ? 'signed' : 'unsigned'}`),
        ];
      }
    }
  }

  return useDraft((state) => listParts(state).filter(Boolean).join(' · '));
}
