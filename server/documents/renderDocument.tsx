import type { ComponentType, ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { DocumentKind } from '@/shared/contract/documents';
import type { Language } from '@/shared/model/primitives';
import { DocumentContext, type DocumentData } from './documentContext';
import { HtmlPage } from './layout/HtmlPage';
import { BurialRequest } from './templates/BurialRequest';
import { CremationRequest } from './templates/CremationRequest';
import { DeathDeclaration } from './templates/DeathDeclaration';
import { DeathNotice } from './templates/DeathNotice';
import { Mandate } from './templates/Mandate';
import { documentTexts } from './texts/documentTexts';

const templates: Record<DocumentKind, ComponentType> = {
  mandate: Mandate,
  death_declaration: DeathDeclaration,
  burial_request: BurialRequest,
  cremation_request: CremationRequest,
  death_notice: DeathNotice,
};

function renderHtml(page: ReactElement): string {
  return `<!doctype html>${renderToStaticMarkup(page)}`;
}

export function renderDocument(kind: DocumentKind, data: DocumentData): string {
  const Template = templates[kind];
  const { language } = data.ruleSet;
  const title = `${documentTexts[language].titles[kind]} ${data.reference}`;
  return renderHtml(
    <HtmlPage language={language} title={title}>
      <DocumentContext value={data}>
        <Template />
      </DocumentContext>
    </HtmlPage>,
  );
}

export function renderExpiredLinkPage(language: Language): string {
  const { title, advice } = documentTexts[language].expiredLink;
  return renderHtml(
    <HtmlPage language={language} title={title}>
      <main className="sheet">
        <h1>{title}</h1>
        <p>{advice}</p>
      </main>
    </HtmlPage>,
  );
}
