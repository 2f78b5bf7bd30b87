import { z } from 'zod';
import {
  type LoginRequest,
  type SessionResponse,
  sessionResponseSchema,
  type SsoExchangeRequest,
  type ssoStartQuerySchema,
} from '@/shared/contract/auth';
import { createJsonBody, type HttpClient } from './httpClient';

/** The calls that need no access token. Each rejects with an `ApiError`. */
export interface AuthApi {
  logIn(request: LoginRequest): Promise<SessionResponse>;
  buildSsoStartUrl(query: z.infer<typeof ssoStartQuerySchema>): string;
  exchangeSsoCode(request: SsoExchangeRequest): Promise<SessionResponse>;
  refreshSession(refreshToken: string): Promise<SessionResponse>;
  logOut(refreshToken: string): Promise<void>;
}

export function createAuthApi({ serverUrl, sendRequest }: HttpClient): AuthApi {
  const postJson = <Result>(
    path: string,
    value: unknown,
    responseSchema: z.ZodType<Result>,
  ): Promise<Result> =>
    sendRequest({ method: 'POST', path, body: createJsonBody(value), responseSchema });

  return {
    logIn: (request) => postJson('/auth/login', request, sessionResponseSchema),
    buildSsoStartUrl: (query) => `${serverUrl}/auth/sso/start?${new URLSearchParams(query)}`,
    exchangeSsoCode: (request) => postJson('/auth/sso', request, sessionResponseSchema),
    refreshSession: (refreshToken) =>
      postJson('/auth/refresh', { refreshToken }, sessionResponseSchema),
    logOut: async (refreshToken) => {
      await postJson('/auth/logout', { refreshToken }, z.unknown());
    },
  };
}
