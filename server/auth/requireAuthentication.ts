import type { User } from '@/shared/model/user';
import type { ApiServer } from '../http/apiServer';
import { HttpError } from '../http/httpError';
import type { ServerContext } from '../serverContext';
import { verifyAccessToken } from './accessTokens';
import { findSessionUser } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only on the routes behind `requireAuthentication`. */
    user: User;
    sessionId: string;
  }
}

/**
 * Answers 401 on every route of `scope`, before the body is read, unless the request has a valid
 * access token. The session is read each time, so that ending it takes effect at once.
 */
export function requireAuthentication(scope: ApiServer, context: ServerContext): void {
  scope.decorateRequest('user');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
  scope.addHook('onRequest', async (request) => {
    const accessToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const sessionId = accessToken && (await verifyAccessToken(context, accessToken));
    const user = sessionId && (await findSessionUser(context.database, sessionId));
    if (!sessionId || !user) throw new HttpError('unauthorized');
    request.user = user;
    request.sessionId = sessionId;
  });
}
