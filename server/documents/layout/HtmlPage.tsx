import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { ReactElement, ReactNode } from 'react';
import type { Language } from '@/shared/model/primitives';

// An HTML parser reads CRLF as LF, so a checkout with CRLF would not match the policy's hash.
const stylesheet = ['page.css', 'form.css', 'notice.css']
  .map((fileName) => readFileSync(path.join(__dirname, fileName), 'utf8'))
  .join('')
  .replaceAll('\r', '');

/** Allows the one stylesheet and inline images: a page runs no script and makes no request. */
export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(stylesheet).digest('base64')}'`,
  'img-src data:',
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

interface HtmlPageProps {
  language: Language;
  /** Browsers keep it in their history, so it holds no personal data. */
  title: string;
  children: ReactNode;
}

export function HtmlPage({ language, title, children }: HtmlPageProps): ReactElement {
  return (
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <title>{title}</title>
        <style>{stylesheet}</style>
      </head>
      <body>{children}</body>
    </html>
  );
}
