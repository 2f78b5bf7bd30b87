import type { ReactElement, ReactNode } from 'react';
import { formatNumericDate } from '@/shared/time/calendarDate';
import { toWallTime } from '@/shared/time/zonedTime';
import { useDocument } from '../documentContext';
import { Field } from './Fields';
import { SignatureLine } from './Signatures';

interface FormLayoutProps {
  title: string;
  /** What the form asks of the municipality, when it is addressed to one. */
  request?: string;
  /** Who signs the printed page by hand. */
  signerCaptions: string[];
  children: ReactNode;
}

export function FormLayout({
  title,
  request,
  signerCaptions,
  children,
}: FormLayoutProps): ReactElement {
  const { reference, ruleSet, printedAt, texts } = useDocument();
  const printDate = formatNumericDate(toWallTime(printedAt, ruleSet.timeZone).date);
  // A table head is the one element that browsers repeat on every printed page.
  return (
    <main className="sheet">
      <table role="presentation">
        <thead>
          <tr>
            <td>
              <header className="letterhead">
                <p className="firm">{ruleSet.firmName}</p>
                <p className="reference">
                  {texts.reference} <strong>{reference}</strong>
                </p>
              </header>
            </td>
          </tr>
        </thead>
        <tbody>
          <tr>
            <td>
              <h1>{title}</h1>
              {request && (
                <>
                  <p className="addressee">{texts.addressee}</p>
                  <p>{request}</p>
                </>
              )}
              {children}
              <footer className="closing">
                <dl className="fields">
                  <Field label={texts.fields.place} width="quarter" />
                  <Field label={texts.fields.date} value={printDate} width="quarter" />
                </dl>
                {signerCaptions.map((caption) => (
                  <SignatureLine key={caption} caption={caption} />
                ))}
              </footer>
            </td>
          </tr>
        </tbody>
      </table>
    </main>
  );
}
