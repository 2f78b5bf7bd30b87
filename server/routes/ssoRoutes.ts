import { z } from 'zod';
import {
  sessionResponseSchema,
  ssoExchangeRequestSchema,
  ssoStartQuerySchema,
} from '@/shared/contract/auth';
import { SSO_CALLBACK_PATH } from '../configuration';
import type { ApiServer } from '../http/apiServer';
import type { ServerContext } from '../serverContext';
import { exchangeSsoCode } from '../sso/ssoCodes';
import { finishSso, startSso } from '../sso/ssoFlow';

export function registerSsoRoutes(server: ApiServer, context: ServerContext): void {
  server.get('/auth/sso/start', {
    schema: {
      summary: 'Redirect a browser to the single sign-on provider',
      querystring: ssoStartQuerySchema,
    },
    handler: async ({ query, log }, reply) => reply.redirect(await startSso(context, query, log)),
  });

  server.get(SSO_CALLBACK_PATH, {
    schema: {
      summary: 'Redirect a browser from the provider to the app, with a one-time code',
      querystring: z.object({ state: z.string() }).catchall(z.string()),
    },
    handler: async ({ query, log }, reply) => reply.redirect(await finishSso(context, query, log)),
  });

  server.post('/auth/sso', {
    schema: {
      summary: 'Exchange a one-time code and its PKCE verifier for a token pair',
      body: ssoExchangeRequestSchema,
      response: { 200: sessionResponseSchema },
    },
    handler: (request) => exchangeSsoCode(context, request.body),
  });
}
