import type { ReactElement } from 'react';
import { createEmptyContent } from '@/shared/model/emptyContent';
import { useDocument } from '../documentContext';
import { Field, FieldSection } from '../layout/Fields';
import { FormLayout } from '../layout/FormLayout';
import { DeathFields, IdDocumentFields, IdentityFields } from '../layout/PersonSections';

/** Whoever takes the sheet to the municipality, usually staff, fills in their own details. */
const blankDeclarant = createEmptyContent().principal;

/** The cause of death is never printed: it belongs on the doctor's form. */
export function DeathDeclaration(): ReactElement {
  const { content, texts, labels } = useDocument();
  const { fields, sections } = texts;
  const { deceased, death } = content;
  const maritalStatus = deceased.maritalStatus && labels.maritalStatus[deceased.maritalStatus];
  return (
    <FormLayout title={texts.titles.death_declaration} signerCaptions={[texts.signers.declarant]}>
      <FieldSection title={sections.deceased}>
        <IdentityFields person={deceased} />
        <Field label={fields.sex} value={deceased.sex} width="quarter" />
        <Field label={fields.citizenship} value={deceased.citizenship} width="quarter" />
        <Field label={fields.maritalStatus} value={maritalStatus} width="quarter" />
        <Field label={fields.spouseName} value={deceased.spouseName} width="quarter" />
        <IdDocumentFields idDoc={deceased.idDoc} />
      </FieldSection>
      <FieldSection title={sections.death}>
        <DeathFields />
        <Field label={fields.doctor} value={death.doctor} />
        <Field
          label={fields.deathPlaceType}
          value={death.placeType && labels.placeType[death.placeType]}
        />
      </FieldSection>
      <FieldSection title={sections.declarant}>
        <IdentityFields person={blankDeclarant} />
        <IdDocumentFields idDoc={blankDeclarant.idDoc} />
      </FieldSection>
    </FormLayout>
  );
}
