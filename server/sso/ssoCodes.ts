import { hash } from 'node:crypto';
import { addSeconds } from 'date-fns/addSeconds';
import type { SessionResponse, SsoExchangeRequest } from '@/shared/contract/auth';
import { createSession } from '../auth/sessions';
import type { Database } from '../db/database';
import { computeSha256, createRandomToken } from '../hashing';
import { HttpError } from '../http/httpError';
import type { ServerContext } from '../serverContext';

const CODE_LIFETIME_SECONDS = 120;

/** Returns a one-time code that is useless without the verifier of `codeChallenge`. */
export async function createSsoCode(
  { database, clock }: ServerContext,
  userId: string,
  codeChallenge: string,
): Promise<string> {
  const code = createRandomToken();
  const expiresAt = addSeconds(clock.now(), CODE_LIFETIME_SECONDS);
  await database
    .insertInto('ssoCodes')
    .values({ codeHash: computeSha256(code), codeChallenge, userId, expiresAt })
    .execute();
  return code;
}

export async function exchangeSsoCode(
  context: ServerContext,
  { code, codeVerifier }: SsoExchangeRequest,
): Promise<SessionResponse> {
  const { userId } = await context.database
    .deleteFrom('ssoCodes')
    .where('codeHash', '=', computeSha256(code))
    .where('codeChallenge', '=', hash('sha256', codeVerifier, 'base64url'))
    .where('expiresAt', '>', context.clock.now())
    .returning('userId')
    .executeTakeFirstOrThrow(() => new HttpError('unauthorized'));
  return createSession(context, userId);
}

export async function deleteExpiredSsoCodes(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('ssoCodes').where('expiresAt', '<=', now).execute();
}
