import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionLabel } from '@/components/SectionLabel';
import {
  type ChecklistGroup,
  checklistGroups,
  countProcedures,
  getProcedureGroup,
  isProcedureRelevant,
} from '@/intake/form/checklist';
import { isFieldWithin } from '@/intake/form/isFieldWithin';
import type { DraftState } from '@/stores/draft/draftState';
import { useDraft, useDraftStore } from '../draftContext';
import { OfficeMessages } from '../fields/OfficeMessages';
import { ProcedureRow } from './ProcedureRow';

function ProcedureCard({ title, codes }: { title: string; codes: string[] }): ReactNode {
  const { t } = useTranslation();
  const counts = useDraft(
    useShallow(({ evaluation }) =>
      countProcedures(evaluation.content.procedures.filter(({ code }) => codes.includes(code))),
    ),
  );
  if (codes.length === 0) return null;

  const progress = (
    <AppText variant="caption" color="textMuted">
      {t('summary.proceduresDone', counts)}
    </AppText>
  );
  return (
    <>
      <SectionLabel action={counts.totalCount > 0 && progress}>{title}</SectionLabel>
      <Card>
        {codes.map((code) => (
          <ProcedureRow key={code} code={code} />
        ))}
      </Card>
    </>
  );
}

interface ProcedureGroupCardProps {
  group: ChecklistGroup;
  excludedCodes: string[];
}

function ProcedureGroupCard({ group, excludedCodes }: ProcedureGroupCardProps): ReactNode {
  const { t } = useTranslation();
  const codes = useDraft(
    useShallow(({ evaluation, ruleSet }) =>
      evaluation.content.procedures
        .filter((procedure) => getProcedureGroup(procedure, ruleSet) === group)
        .map(({ code }) => code)
        .filter((code) => !excludedCodes.includes(code)),
    ),
  );
  return <ProcedureCard title={t(`wizard.procedures.groups.${group}`)} codes={codes} />;
}

/** The office's messages about the whole checklist, or about a procedure that has no row. */
function ChecklistMessages(): ReactNode {
  const procedures = useDraft((state) => state.evaluation.content.procedures);
  const hasRow = (field: string): boolean =>
    procedures.some(({ code }) => isFieldWithin(field, `procedures.${code}`));
  return (
    <OfficeMessages
      includesField={(field) => isFieldWithin(field, 'procedures') && !hasRow(field)}
    />
  );
}

function listIrrelevantCodes({ evaluation, officeErrors }: DraftState): string[] {
  return evaluation.content.procedures
    .filter((procedure) => !isProcedureRelevant(procedure))
    .map(({ code }) => code)
    .filter(
      (code) => !officeErrors.some(({ field }) => isFieldWithin(field, `procedures.${code}`)),
    );
}

export function ProceduresStep(): ReactNode {
  const { t } = useTranslation();
  const store = useDraftStore();
  const [isExpanded, setIsExpanded] = useState(false);
  // Computed once, so that no row is removed while the user is editing it.
  const [irrelevantCodes] = useState(() => listIrrelevantCodes(store.getState()));

  return (
    <>
      <AppText variant="caption" color="textMuted">
        {t('wizard.procedures.explanation')}
      </AppText>
      <ChecklistMessages />
      {checklistGroups.map((group) => (
        <ProcedureGroupCard key={group} group={group} excludedCodes={irrelevantCodes} />
      ))}
      {isExpanded ? (
        <ProcedureCard title={t('wizard.procedures.irrelevant')} codes={irrelevantCodes} />
      ) : (
        irrelevantCodes.length > 0 && (
          <Button
            variant="text"
            icon="chevron-down"
            label={t('wizard.procedures.showOthers', { count: irrelevantCodes.length })}
            onPress={() => setIsExpanded(true)}
          />
        )
      )}
    </>
  );
}
