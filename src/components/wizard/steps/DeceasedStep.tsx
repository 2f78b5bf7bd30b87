import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AddPhotoButton } from '@/components/photo/AddPhotoButton';
import { PhotoCard } from '@/components/photo/PhotoCard';
import { ScanIdButton } from '@/components/scanner/ScanIdButton';
import { SectionLabel } from '@/components/SectionLabel';
import { BirthDateChoice, BirthDateField, BirthPlaceField } from '../fields/BirthFields';
import { ChoiceField } from '../fields/ChoiceField';
import { ConditionalField } from '../fields/ConditionalField';
import { FieldCell, FieldRow } from '../fields/FieldRow';
import { OfficeMessages } from '../fields/OfficeMessages';
import { ResidenceField } from '../fields/ResidenceField';
import { TaxCodeField } from '../fields/TaxCodeField';
import { TextInputField } from '../fields/TextInputField';
import { IdDocumentSection } from './IdDocumentSection';

export function DeceasedStep(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FieldRow>
        <View style={styles.action}>
          <ScanIdButton person="deceased" />
        </View>
        <View style={styles.action}>
          <AddPhotoButton />
        </View>
      </FieldRow>
      <PhotoCard />
      <OfficeMessages includesField={(field) => field === 'photo'} />
      <FieldRow>
        <TextInputField path="deceased.firstName" size="medium" />
        <TextInputField path="deceased.lastName" size="medium" />
      </FieldRow>
      <FieldRow>
        <TaxCodeField person="deceased" />
      </FieldRow>
      <BirthDateChoice person="deceased" />
      <FieldRow>
        <FieldCell size="long">
          <FieldRow>
            <ChoiceField path="deceased.sex" size="medium" />
            <BirthDateField person="deceased" size="medium" />
          </FieldRow>
        </FieldCell>
        <BirthPlaceField person="deceased" />
        <ConditionalField path="deceased.citizenship">
          <TextInputField path="deceased.citizenship" />
        </ConditionalField>
      </FieldRow>

      <SectionLabel>{t('wizard.sections.residenceAndFamily')}</SectionLabel>
      <FieldRow>
        <ResidenceField />
      </FieldRow>
      <FieldRow>
        <ChoiceField path="deceased.maritalStatus" />
        <ConditionalField path="deceased.spouseName">
          <TextInputField path="deceased.spouseName" />
        </ConditionalField>
      </FieldRow>

      <IdDocumentSection person="deceased" />
    </>
  );
}

const styles = StyleSheet.create({
  // The buttons share a line only while neither label would wrap.
  action: { flexGrow: 1, flexShrink: 1, minWidth: '48%' },
});
