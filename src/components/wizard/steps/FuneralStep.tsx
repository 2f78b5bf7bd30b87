import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionLabel } from '@/components/SectionLabel';
import { ChoiceField } from '../fields/ChoiceField';
import { ConditionalField } from '../fields/ConditionalField';
import { DateTimeField } from '../fields/DateTimeField';
import { FieldRow } from '../fields/FieldRow';
import { TextInputField } from '../fields/TextInputField';

export function FuneralStep(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('wizard.sections.ceremony')}</SectionLabel>
      <FieldRow>
        <DateTimeField path="funeral.dateTime" />
        <TextInputField path="funeral.ceremonyPlace" />
      </FieldRow>

      <SectionLabel>{t('wizard.sections.destination')}</SectionLabel>
      <FieldRow>
        <ChoiceField path="funeral.disposition" />
        <TextInputField path="funeral.cemetery" />
        <ConditionalField path="funeral.burialType">
          <ChoiceField path="funeral.burialType" />
        </ConditionalField>
        <ConditionalField path="funeral.crematorium">
          <TextInputField path="funeral.crematorium" />
        </ConditionalField>
        <ConditionalField path="funeral.ashesDestination">
          <ChoiceField path="funeral.ashesDestination" />
        </ConditionalField>
      </FieldRow>

      <SectionLabel>{t('wizard.sections.transfer')}</SectionLabel>
      <FieldRow>
        <DateTimeField path="funeral.transferDateTime" />
        <ConditionalField path="funeral.transferDestination">
          <TextInputField path="funeral.transferDestination" returnKeyType="done" />
        </ConditionalField>
      </FieldRow>
    </>
  );
}
