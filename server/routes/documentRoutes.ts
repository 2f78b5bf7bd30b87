import { z } from 'zod';
import { homeQuerySchema, serviceParamsSchema } from '@/shared/contract/common';
import {
  documentLinkParamsSchema,
  documentLinkSchema,
  documentListSchema,
} from '@/shared/contract/documents';
import { selectAccessibleServices } from '../auth/access';
import { listDocumentKinds } from '../documents/documentKinds';
import { createDocumentLink } from '../documents/documentLinks';
import { CONTENT_SECURITY_POLICY } from '../documents/layout/HtmlPage';
import { openDocumentLink } from '../documents/openDocumentLink';
import { renderExpiredLinkPage } from '../documents/renderDocument';
import { documentTexts } from '../documents/texts/documentTexts';
import type { ApiServer } from '../http/apiServer';
import { HttpError } from '../http/httpError';
import { getRequestLanguage } from '../http/messages';
import type { ServerContext } from '../serverContext';
import { getOfficeCopy } from '../services/officeCopy';

const pageHeaders = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': CONTENT_SECURITY_POLICY,
  'x-robots-tag': 'noindex',
};

export function registerDocumentRoutes(
  server: ApiServer,
  { database, clock }: ServerContext,
): void {
  server.get('/services/:remoteId/documents', {
    schema: {
      summary: 'List the documents that apply to a service',
      params: serviceParamsSchema,
      querystring: homeQuerySchema,
      response: { 200: documentListSchema },
    },
    handler: async (request) => {
      const services = selectAccessibleServices(database, request.user, request.query.homeId);
      const { content } = await getOfficeCopy(services, request.params.remoteId);
      const { titles } = documentTexts[getRequestLanguage(request)];
      return listDocumentKinds(content).map((kind) => ({ kind, title: titles[kind] }));
    },
  });

  server.post('/services/:remoteId/documents/:kind/link', {
    schema: {
      summary: 'Create a short-lived link to a document',
      params: documentLinkParamsSchema,
      querystring: homeQuerySchema,
      response: { 200: documentLinkSchema },
    },
    handler: async ({ user, sessionId, params: { remoteId, kind }, query: { homeId } }) => {
      const copy = await getOfficeCopy(selectAccessibleServices(database, user, homeId), remoteId);
      return createDocumentLink(database, { copy, kind, sessionId }, clock.now());
    },
  });
}

/** A browser opens this route, so it takes no access token and refuses with a page. */
export function registerDocumentPageRoute(
  server: ApiServer,
  { database, clock }: ServerContext,
): void {
  server.get('/documents/:token', {
    schema: {
      summary: 'Show the document of a link, as HTML',
      params: z.object({ token: z.string() }),
    },
    handler: async (request, reply) => {
      try {
        const page = await openDocumentLink(database, request.params.token, clock.now());
        return reply.headers(pageHeaders).send(page);
      } catch (error) {
        if (!(error instanceof HttpError)) throw error;
        const page = renderExpiredLinkPage(getRequestLanguage(request));
        return reply.code(404).headers(pageHeaders).send(page);
      }
    },
  });
}
