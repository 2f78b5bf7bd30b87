import type { ReactElement } from 'react';
import { hasCurrentSignature, listSigners } from '@/shared/rules/signers';
import { useDocument } from '../documentContext';
import { Field, FieldSection } from '../layout/Fields';
import { FormLayout } from '../layout/FormLayout';
import { BurialFields, CeremonyFields, CremationFields } from '../layout/FuneralFields';
import { DeceasedSection, PrincipalSection } from '../layout/PersonSections';
import { Statement } from '../layout/Signatures';

export function Mandate(): ReactElement {
  const { content, texts, labels, formatDateTime } = useDocument();
  const { fields, sections } = texts;
  const { transferDateTime, transferDestination, disposition } = content.funeral;
  const signers = listSigners(content).filter(
    (signer) => signer.type === 'principal' || hasCurrentSignature(signer),
  );
  return (
    <FormLayout title={texts.titles.mandate} signerCaptions={[texts.signers.firm]}>
      <PrincipalSection title={sections.principal} />
      <DeceasedSection />
      <FieldSection title={sections.arrangements}>
        <Field
          label={fields.transferDateTime}
          value={transferDateTime && formatDateTime(transferDateTime)}
        />
        <Field label={fields.transferDestination} value={transferDestination} />
        <CeremonyFields />
        <Field label={fields.disposition} value={disposition && labels.disposition[disposition]} />
        {disposition === 'cremation' ? <CremationFields /> : <BurialFields />}
      </FieldSection>
      <section>
        <h2>{sections.statements}</h2>
        {signers.map((signer) => (
          <Statement
            key={signer.id}
            signer={signer}
            signature={hasCurrentSignature(signer) ? signer.signature : null}
          />
        ))}
      </section>
    </FormLayout>
  );
}
