import type { ReactElement } from 'react';
import { useDocument } from '../documentContext';
import { Field } from './Fields';

export function CeremonyFields(): ReactElement {
  const { content, texts, formatDateTime } = useDocument();
  const { dateTime, ceremonyPlace } = content.funeral;
  return (
    <>
      <Field label={texts.fields.funeralDateTime} value={dateTime && formatDateTime(dateTime)} />
      <Field label={texts.fields.ceremonyPlace} value={ceremonyPlace} />
    </>
  );
}

export function BurialFields(): ReactElement {
  const { content, texts, labels } = useDocument();
  const { cemetery, burialType } = content.funeral;
  return (
    <>
      <Field label={texts.fields.cemetery} value={cemetery} />
      <Field label={texts.fields.burialType} value={burialType && labels.burialType[burialType]} />
    </>
  );
}

export function CremationFields(): ReactElement {
  const { content, texts, labels } = useDocument();
  const { crematorium, ashesDestination, cemetery } = content.funeral;
  return (
    <>
      <Field label={texts.fields.crematorium} value={crematorium} />
      <Field
        label={texts.fields.ashesDestination}
        value={ashesDestination && labels.ashesDestination[ashesDestination]}
      />
      <Field label={texts.fields.cemetery} value={cemetery} />
    </>
  );
}
