import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionLabel } from '@/components/SectionLabel';
import type { PersonRole } from '@/shared/model/serviceContent';
import { ChoiceField } from '../fields/ChoiceField';
import { DateField } from '../fields/DateField';
import { FieldRow } from '../fields/FieldRow';
import { TextInputField } from '../fields/TextInputField';

export function IdDocumentSection({ person }: { person: PersonRole }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('wizard.sections.idDocument')}</SectionLabel>
      <FieldRow>
        <ChoiceField path={`${person}.idDoc.type`} />
      </FieldRow>
      <FieldRow>
        <TextInputField path={`${person}.idDoc.number`} />
        <TextInputField path={`${person}.idDoc.issuer`} />
      </FieldRow>
      <FieldRow>
        <DateField path={`${person}.idDoc.issueDate`} />
        <DateField path={`${person}.idDoc.expiryDate`} returnKeyType="done" />
      </FieldRow>
    </>
  );
}
