import { z } from 'zod';
import { createTextSchema, textSchema } from '../model/primitives';
import { funeralHomeSchema, userSchema } from '../model/user';

/** A refresh token expires, and the app asks for a new sign-in, after this long without use. */
export const SESSION_LIFETIME_DAYS = 14;

/** `POST /auth/login` */
export const loginRequestSchema = z.object({ email: textSchema, password: textSchema });

/** `POST /auth/refresh` and `POST /auth/logout` */
export const refreshRequestSchema = z.object({ refreshToken: textSchema });

/**
 * `GET /auth/sso/start`, opened in a browser. The flow ends at `redirectUri` with `state` and
 * either `code` or `error` (`unknown_user`, `denied` or `unavailable`).
 */
export const ssoStartQuerySchema = z.object({
  /** The unpadded base64url SHA-256 of `codeVerifier`. */
  codeChallenge: z.string().regex(/^[\w-]{43}$/),
  state: textSchema,
  redirectUri: createTextSchema(500),
});

/** `POST /auth/sso` */
export const ssoExchangeRequestSchema = z.object({ code: textSchema, codeVerifier: textSchema });

/** The answer to a login, a single sign-on exchange and a refresh. */
export const sessionResponseSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
  homes: z.array(funeralHomeSchema),
});

export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type SsoExchangeRequest = z.infer<typeof ssoExchangeRequestSchema>;
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
