import type { ReactElement } from 'react';
import { useDocument } from '../documentContext';
import { Field, FieldSection } from '../layout/Fields';
import { FormLayout } from '../layout/FormLayout';
import { BurialFields, CeremonyFields } from '../layout/FuneralFields';
import { DeceasedSection, PrincipalSection } from '../layout/PersonSections';

/** Nobody signed this text on a device, so it is signed by hand. */
export function BurialRequest(): ReactElement {
  const { titles, requests, sections, fields, signers } = useDocument().texts;
  return (
    <FormLayout
      title={titles.burial_request}
      request={requests.burial}
      signerCaptions={[signers.applicant, signers.concessionHolder]}
    >
      <PrincipalSection title={sections.applicant} />
      <DeceasedSection />
      <FieldSection title={sections.burial}>
        <CeremonyFields />
        <BurialFields />
        <Field label={fields.arrival} width="quarter" />
        <Field label={fields.plot} width="quarter" />
        <Field label={fields.concessionHolder} />
      </FieldSection>
    </FormLayout>
  );
}
