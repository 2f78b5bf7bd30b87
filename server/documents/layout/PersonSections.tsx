import type { ReactElement } from 'react';
import {
  formatFullName,
  type IdDocument,
  type PersonRole,
  type ServiceContent,
} from '@/shared/model/serviceContent';
import { formatNumericDate } from '@/shared/time/calendarDate';
import { useDocument } from '../documentContext';
import { Field, FieldSection } from './Fields';

export function IdentityFields({ person }: { person: ServiceContent[PersonRole] }): ReactElement {
  const { fields, noTaxCode } = useDocument().texts;
  const birthDate = person.birthDate && formatNumericDate(person.birthDate);
  return (
    <>
      <Field label={fields.fullName} value={<strong>{formatFullName(person)}</strong>} />
      <Field label={fields.taxCode} value={person.hasNoTaxCode ? noTaxCode : person.taxCode} />
      <Field label={fields.birthPlace} value={person.birthPlace} width="quarter" />
      <Field label={fields.birthDate} value={birthDate} width="quarter" />
      <Field
        label={fields.residence}
        value={'address' in person ? person.address : person.residence}
      />
    </>
  );
}

export function IdDocumentFields({ idDoc }: { idDoc: IdDocument }): ReactElement {
  const { texts, labels } = useDocument();
  const { fields } = texts;
  const issueDate = idDoc.issueDate && formatNumericDate(idDoc.issueDate);
  const expiryDate = idDoc.expiryDate && formatNumericDate(idDoc.expiryDate);
  const typeLabel = idDoc.type ? labels.idDocumentType[idDoc.type] : fields.idDocument;
  return (
    <>
      <Field label={typeLabel} value={idDoc.number} width="quarter" />
      <Field label={fields.issuer} value={idDoc.issuer} width="quarter" />
      <Field label={fields.issueDate} value={issueDate} width="quarter" />
      <Field label={fields.expiryDate} value={expiryDate} width="quarter" />
    </>
  );
}

export function PrincipalSection({ title }: { title: string }): ReactElement {
  const { content, texts, labels } = useDocument();
  const { principal } = content;
  const relationship = principal.relationship && labels.relationship[principal.relationship];
  return (
    <FieldSection title={title}>
      <IdentityFields person={principal} />
      <Field label={texts.fields.relationship} value={relationship} width="quarter" />
      <Field label={texts.fields.phone} value={principal.phone} width="quarter" />
      <Field label={texts.fields.email} value={principal.email} />
      <IdDocumentFields idDoc={principal.idDoc} />
    </FieldSection>
  );
}

export function DeathFields(): ReactElement {
  const { content, texts, formatDateTime } = useDocument();
  const { dateTime, place } = content.death;
  return (
    <>
      <Field label={texts.fields.deathDateTime} value={dateTime && formatDateTime(dateTime)} />
      <Field label={texts.fields.deathPlace} value={place} />
    </>
  );
}

export function DeceasedSection(): ReactElement {
  const { content, texts } = useDocument();
  return (
    <FieldSection title={texts.sections.deceased}>
      <IdentityFields person={content.deceased} />
      <DeathFields />
    </FieldSection>
  );
}
