import type { ReactElement } from 'react';
import type { Signature } from '@/shared/model/signature';
import { hasCurrentSignature, listSigners, type Signer } from '@/shared/rules/signers';
import { type DocumentData, useDocument } from '../documentContext';
import { ChoiceField, Field, FieldSection } from '../layout/Fields';
import { FormLayout } from '../layout/FormLayout';
import { CremationFields } from '../layout/FuneralFields';
import { DeceasedSection, PrincipalSection } from '../layout/PersonSections';
import { Statement } from '../layout/Signatures';

/** A signature that was made before the office chose cremation is no declaration of that wish. */
function findDeclarationSignature(
  signer: Signer,
  originalFacts: DocumentData['originalFacts'],
): Signature | null {
  if (!hasCurrentSignature(signer)) return null;
  return originalFacts.get(signer.signature.id)?.hasCremationParagraph ? signer.signature : null;
}

function RelativeDeclaration({ signer }: { signer: Signer }): ReactElement {
  const { content, originalFacts, texts, labels } = useDocument();
  const relationship = signer.relationship && labels.relationship[signer.relationship];
  const documentNumber = signer.type === 'principal' ? content.principal.idDoc.number : '';
  return (
    <Statement signer={signer} signature={findDeclarationSignature(signer, originalFacts)}>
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
