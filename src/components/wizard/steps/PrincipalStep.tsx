import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScanIdButton } from '@/components/scanner/ScanIdButton';
import { SectionLabel } from '@/components/SectionLabel';
import { BirthDateChoice, BirthDateField, BirthPlaceField } from '../fields/BirthFields';
import { ChoiceField } from '../fields/ChoiceField';
import { ConditionalField } from '../fields/ConditionalField';
import { FieldRow } from '../fields/FieldRow';
import { TaxCodeField } from '../fields/TaxCodeField';
import { TextInputField } from '../fields/TextInputField';
import { IdDocumentSection } from './IdDocumentSection';

export function PrincipalStep(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScanIdButton person="principal" />
      <FieldRow>
        <TextInputField path="principal.firstName" size="medium" />
        <TextInputField path="principal.lastName" size="medium" />
      </FieldRow>
      <FieldRow>
        <ChoiceField path="principal.relationship" />
        <TaxCodeField person="principal" />
      </FieldRow>
      <BirthDateChoice person="principal" />
      <FieldRow>
        <BirthDateField person="principal" size="long" />
        <ConditionalField path="principal.birthPlace">
          <BirthPlaceField person="principal" />
        </ConditionalField>
      </FieldRow>

      <SectionLabel>{t('wizard.sections.contacts')}</SectionLabel>
      <FieldRow>
        <TextInputField path="principal.phone" />
        <TextInputField path="principal.email" />
      </FieldRow>
      <FieldRow>
        <TextInputField path="principal.address" />
      </FieldRow>

      <IdDocumentSection person="principal" />
    </>
  );
}
