import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { compactVerify, decodeJwt, SignJWT } from 'jose';
import type { z } from 'zod';
import type { ssoStartQuerySchema } from '@/shared/contract/auth';
import { computeKeyedHash } from '../hashing';
import { HttpError } from '../http/httpError';
import type { ServerContext } from '../serverContext';

const ATTEMPT_LIFETIME_MINUTES = 15;

export type SsoRequest = z.infer<typeof ssoStartQuerySchema>;

/** The app's request, while the user is at the provider. */
interface SsoAttempt extends SsoRequest {
  expiresAt: string;
}

function getSigningKey({ configuration }: ServerContext): Buffer {
  return Buffer.from(computeKeyedHash(configuration.tokenSecret, 'sso-attempt', 'key'));
}

/**
 * Returns the `state` that goes to the provider. It carries the whole attempt, so any instance can
 * take the callback, and a caller who has not signed in stores nothing.
 */
export function signAttempt(context: ServerContext, request: SsoRequest): Promise<string> {
  const expiresAt = addMinutes(context.clock.now(), ATTEMPT_LIFETIME_MINUTES).toISOString();
  return new SignJWT({ ...request, expiresAt })
    .setProtectedHeader({ alg: 'HS256' })
    .setJti(randomUUID())
    .sign(getSigningKey(context));
}

/** Returns an expired attempt too, so that its browser can be sent back to the app. */
export async function verifyAttempt(
  context: ServerContext,
  providerState: string,
): Promise<SsoAttempt> {
  try {
    await compactVerify(providerState, getSigningKey(context), { algorithms: ['HS256'] });
  } catch {
    throw new HttpError('invalid_request', { detail: 'querystring.state' });
  }
  return decodeJwt<SsoAttempt>(providerState);
}
