import type { ReactElement, ReactNode } from 'react';
import type { Signature } from '@/shared/model/signature';
import type { Signer } from '@/shared/rules/signers';
import { buildStatement } from '@/shared/rules/statements';
import { fillTemplate } from '@/shared/rules/template';
import { useDocument } from '../documentContext';

interface SignatureLineProps {
  caption: string;
  imageUri?: string;
  note?: string;
}

export function SignatureLine({ caption, imageUri, note }: SignatureLineProps): ReactElement {
  return (
    <figure className="signature">
      <div className="signature-area">{imageUri && <img src={imageUri} alt={caption} />}</div>
      <figcaption>
        {caption}
        {note && <small>{note}</small>}
      </figcaption>
    </figure>
  );
}

interface StatementProps {
  signer: Signer;
  /** Without one, the current statement is printed above a blank line. */
  signature: Signature | null;
  /** The fields that identify the signer. */
  children?: ReactNode;
}

/** The only component that prints a signature's image, always with the text that was signed. */
export function Statement({ signer, signature, children }: StatementProps): ReactElement {
  const { ruleSet, imageUris, texts, formatDateTime } = useDocument();
  const { statement, language } = signature ?? buildStatement(signer, ruleSet, ruleSet.language);
  return (
    <article className="statement">
      {children && <dl className="fields">{children}</dl>}
      <blockquote lang={language}>
        {statement.split('\n\n').map((paragraph, index) => (
          <p key={index}>{paragraph}</p>
        ))}
      </blockquote>
      {signature ? (
        <SignatureLine
          caption={signature.facts.signer}
          imageUri={imageUris.get(signature.id)}
          note={fillTemplate(texts.signedOnDevice, {
            dateAndTime: formatDateTime(signature.signedAt),
          })}
        />
      ) : (
        <SignatureLine caption={signer.name} />
      )}
    </article>
  );
}
