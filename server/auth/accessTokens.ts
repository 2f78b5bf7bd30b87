import { subtle } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { memoize } from 'es-toolkit/function';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { ServerContext } from '../serverContext';

export const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const ALGORITHM = 'HS256';

const importSigningKey = memoize((secret: string) =>
  subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]),
);

export async function signAccessToken(
  { configuration, clock }: ServerContext,
  session: { id: string; userId: string },
): Promise<string> {
  const now = clock.now();
  return new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(session.userId)
    .setIssuedAt(now)
    .setExpirationTime(addMinutes(now, ACCESS_TOKEN_LIFETIME_MINUTES))
    .sign(await importSigningKey(configuration.tokenSecret));
}

/** Returns the id of the session, or null for an invalid or expired `accessToken`. */
export async function verifyAccessToken(
  { configuration, clock }: ServerContext,
  accessToken: string,
): Promise<string | null> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(
      accessToken,
      await importSigningKey(configuration.tokenSecret),
      { algorithms: [ALGORITHM], requiredClaims: ['sid', 'exp'], currentDate: clock.now() },
    );
    return payload.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
