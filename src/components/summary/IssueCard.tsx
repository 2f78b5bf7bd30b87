import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFieldLocation } from '@/i18n/fieldLocation';
import { useLanguage } from '@/i18n/useLanguage';
import { getProcedureLabel } from '@/intake/form/checklist';
import { getMessageStep } from '@/intake/form/stepProgress';
import type { ValidationError } from '@/shared/model/validationError';
import { listSigners } from '@/shared/rules/signers';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { Row } from '../Row';
import { useDraft, useDraftActions } from '../wizard/draftContext';

interface IssueCardProps {
  tone: 'danger' | 'warning';
  icon: IconName;
  title: string;
  subtitle?: string;
  errors: ValidationError[];
}

const SUMMARY_FIELD_PATTERN = /^(familyMembers\.|signatures)/;

export function IssueCard({ tone, errors, ...header }: IssueCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const ruleSet = useDraft((state) => state.ruleSet);
  const content = useDraft((state) => state.evaluation.content);
  const { openField } = useDraftActions();
  const signers = listSigners(content);

  /** Names the signer or the procedure of a `<collection>.<id>` field. */
  function findItemName({ field }: ValidationError): string | undefined {
    const [, itemId] = field.split('.');
    const procedure = content.procedures.find(({ code }) => code === itemId);
    if (procedure) return getProcedureLabel(procedure, ruleSet, language);
    return signers.find(({ id }) => id === itemId)?.name;
  }

  if (errors.length === 0) return null;
  return (
    <Card tone={tone}>
      <Row strong titleColor={tone} iconColor={tone} {...header} />
      {errors.map((error, index) => {
        // The office can also write about the whole service, or about a field that the form lacks.
        const hasControl =
          getMessageStep(content, error.field) !== 'summary' ||
          SUMMARY_FIELD_PATTERN.test(error.field);
        const location = compact([formatFieldLocation(t, error), findItemName(error)]).join(' · ');
        const hasLocation = hasControl || error.step !== 'summary';
        return (
          <Row
            key={index}
            overline={hasLocation ? location : undefined}
            title={error.message}
            hasChevron={hasControl}
            onPress={hasControl ? () => openField(error.field) : undefined}
          />
        );
      })}
    </Card>
  );
}
