import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionLabel } from '@/components/SectionLabel';
import { ChoiceField } from '../fields/ChoiceField';
import { DateTimeField } from '../fields/DateTimeField';
import { FieldRow } from '../fields/FieldRow';
import { TextInputField } from '../fields/TextInputField';

export function DeathStep(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('wizard.sections.deathTime')}</SectionLabel>
      <FieldRow>
        <DateTimeField path="death.dateTime" />
      </FieldRow>

      <SectionLabel>{t('wizard.sections.deathPlace')}</SectionLabel>
      <FieldRow>
        <ChoiceField path="death.placeType" />
        <TextInputField path="death.place" />
      </FieldRow>

      <SectionLabel>{t('wizard.sections.certification')}</SectionLabel>
      <FieldRow>
        <ChoiceField path="death.causeCategory" />
        <TextInputField path="death.doctor" returnKeyType="done" />
      </FieldRow>
    </>
  );
}
