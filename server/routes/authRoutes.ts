import { z } from 'zod';
import {
  loginRequestSchema,
  refreshRequestSchema,
  sessionResponseSchema,
} from '@/shared/contract/auth';
import { endSession, refreshSession } from '../auth/sessions';
import { signInWithPassword } from '../auth/signInWithPassword';
import type { ApiServer } from '../http/apiServer';
import type { ServerContext } from '../serverContext';

export function registerAuthRoutes(server: ApiServer, context: ServerContext): void {
  server.post('/auth/login', {
    schema: {
      summary: 'Sign in with an email and a password',
      body: loginRequestSchema,
      response: { 200: sessionResponseSchema },
    },
    handler: (request) => signInWithPassword(context, request.body, request.ip),
  });

  server.post('/auth/refresh', {
    schema: {
      summary: 'Exchange a refresh token for a new token pair',
      body: refreshRequestSchema,
      response: { 200: sessionResponseSchema },
    },
    handler: (request) => refreshSession(context, request.body.refreshToken),
  });

  server.post('/auth/logout', {
    schema: {
      summary: 'End the session of a refresh token',
      body: refreshRequestSchema,
      response: { 204: z.null() },
    },
    handler: async (request, reply) => {
      await endSession(context.database, request.body.refreshToken);
      return reply.code(204).send(null);
    },
  });
}
