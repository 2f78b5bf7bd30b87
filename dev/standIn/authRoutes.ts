import type { FastifyInstance } from 'fastify';
import {
  loginRequestSchema,
  refreshRequestSchema,
  type SessionResponse,
  ssoExchangeRequestSchema,
  ssoStartQuerySchema,
} from '@/shared/contract/auth';
import type { User } from '@/shared/model/user';
import { SAMPLE_PASSWORD, sampleHomes, sampleUsers } from '../sampleData/sampleAccounts';
import { sendError } from './scriptedAnswers';
import type { StandInOffice } from './standInOffice';

const SSO_CODE = 'stand-in-sso-code';
const REFRESH_TOKEN = 'stand-in-refresh-token';
/** An unsigned JWT that expires in 2100. The app reads only its expiry. */
export const ACCESS_TOKEN = 'eyJhbGciOiJub25lIn0.eyJleHAiOjQxMDI0NDQ4MDB9.';

export function createStandInSession(user: User): SessionResponse {
  const homes = sampleHomes
    .filter(({ id }) => user.homeIds.includes(id))
    .map(({ id, name }) => ({ id, name }));
  return { accessToken: ACCESS_TOKEN, refreshToken: REFRESH_TOKEN, user, homes };
}

export function registerAuthRoutes(server: FastifyInstance, office: StandInOffice): void {
  server.post('/auth/login', async (request, reply) => {
    const { email, password } = loginRequestSchema.parse(request.body);
    const user = Object.values(sampleUsers).find(
      (candidate) => candidate.email === email.trim().toLowerCase(),
    );
    if (!user || password !== SAMPLE_PASSWORD) return sendError(reply, 401);
    office.user = user;
    return createStandInSession(user);
  });

  server.get('/auth/sso/start', async (request, reply) => {
    const { redirectUri, state } = ssoStartQuerySchema.parse(request.query);
    return reply.redirect(`${redirectUri}?code=${SSO_CODE}&state=${encodeURIComponent(state)}`);
  });

  server.post('/auth/sso', async (request, reply) =>
    ssoExchangeRequestSchema.parse(request.body).code === SSO_CODE
      ? createStandInSession(office.user)
      : sendError(reply, 401),
  );

  server.post('/auth/refresh', async (request, reply) =>
    refreshRequestSchema.parse(request.body).refreshToken === REFRESH_TOKEN
      ? createStandInSession(office.user)
      : sendError(reply, 401),
  );

  server.post('/auth/logout', async (_request, reply) => reply.code(204).send());
}
