import type { ReactElement } from 'react';
import { hasSignedCremationParagraph, listSigners, type Signer } from '@/shared/rules/signers';
import { useDocument } from '../documentContext';
import { ChoiceField, Field, FieldSection } from '../layout/Fields';
import { FormLayout } from '../layout/FormLayout';
import { CremationFields } from '../layout/FuneralFields';
import { DeceasedSection, PrincipalSection } from '../layout/PersonSections';
import { Statement } from '../layout/Signatures';

function RelativeDeclaration({ signer }: { signer: Signer }): ReactElement {
  const { content, texts, labels } = useDocument();
  const relationship = signer.relationship && labels.relationship[signer.relationship];
  const documentNumber = signer.type === 'principal' ? content.principal.idDoc.number : '';
  return (
    <Statement
      signer={signer}
      signature={hasSignedCremationParagraph(signer) ? signer.signature : null}
    >
      <Field label={texts.fields.fullName} value={<strong>{signer.name}</strong>} />
      <Field label={texts.fields.relationship} value={relationship} width="quarter" />
      <Field label={texts.fields.idDocument} value={documentNumber} width="quarter" />
    </Statement>
  );
}

export function CremationRequest(): ReactElement {
  const { content, texts } = useDocument();
  const { titles, requests, sections, fields, signers } = texts;
  const relatives = listSigners(content).filter(({ facts }) => facts.hasCremationParagraph);
  return (
    <FormLayout
      title={titles.cremation_request}
      request={requests.cremation}
      signerCaptions={[signers.applicant]}
    >
      <PrincipalSection title={sections.applicant} />
      <DeceasedSection />
      <FieldSection title={sections.cremation}>
        <CremationFields />
        <Field label={fields.custodian} />
        <ChoiceField label={fields.wishBasis} choices={texts.wishBases} />
        <ChoiceField label={fields.pacemaker} choices={texts.pacemakerStates} />
      </FieldSection>
      {relatives.length > 0 && (
        <section>
          <h2>{sections.relatives}</h2>
          {relatives.map((signer) => (
            <RelativeDeclaration key={signer.id} signer={signer} />
          ))}
        </section>
      )}
    </FormLayout>
  );
}
