import { subHours } from 'date-fns/subHours';
import { sql, type RawBuilder } from 'kysely';
import { SESSION_LIFETIME_DAYS, type SessionResponse } from '@/shared/contract/auth';
import type { User } from '@/shared/model/user';
import type { Database } from '../db/database';
import { type Placeholders, prepareQuery } from '../db/prepareQuery';
import { listUserHomes } from '../homes/homes';
import { computeKeyedHash, computeSha256, createRandomToken } from '../hashing';
import { HttpError } from '../http/httpError';
import type { ServerContext } from '../serverContext';
import { signAccessToken } from './accessTokens';
import { selectEnabledUsers } from './users';

/** A session that was last refreshed at or before this instant has expired. */
function getExpiryCutoff(now: Date): Date {
  return subHours(now, SESSION_LIFETIME_DAYS * 24);
}

function matchRefreshToken(refreshToken: string): RawBuilder<boolean> {
  return sql`${computeSha256(refreshToken)} IN (token_hash, previous_token_hash)`;
}

const selectSessionUser = prepareQuery(
  (database, { sessionId }: Placeholders<{ sessionId: string }>) =>
    selectEnabledUsers(database)
      .innerJoin('sessions', 'sessions.userId', 'users.id')
      .where('sessions.id', '=', sessionId),
);

export function findSessionUser(database: Database, sessionId: string): Promise<User | undefined> {
  return selectSessionUser(database, { sessionId });
}

async function buildSessionResponse(
  context: ServerContext,
  sessionId: string,
  refreshToken: string,
): Promise<SessionResponse> {
  const user = await findSessionUser(context.database, sessionId);
  if (!user) throw new HttpError('unauthorized');
  return {
    accessToken: await signAccessToken(context, { id: sessionId, userId: user.id }),
    refreshToken,
    user,
    homes: await listUserHomes(context.database, user.id),
  };
}

/** Signs in a user whose identity the caller has verified. */
export async function createSession(
  context: ServerContext,
  userId: string,
): Promise<SessionResponse> {
  const refreshToken = createRandomToken();
  const { id } = await context.database
    .insertInto('sessions')
    .values({ userId, tokenHash: computeSha256(refreshToken), refreshedAt: context.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return buildSessionResponse(context, id, refreshToken);
}

/**
 * Rotates `refreshToken`, which stays valid until its successor is used. The successor is derived
 * from it, so a retry after a lost response and a concurrent refresh get the same one.
 */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<SessionResponse> {
  const now = context.clock.now();
  const nextToken = computeKeyedHash(context.configuration.tokenSecret, 'refresh', refreshToken);
  const { id } = await context.database
    .updateTable('sessions')
    .set({
      tokenHash: computeSha256(nextToken),
      previousTokenHash: computeSha256(refreshToken),
      refreshedAt: now,
    })
    .where(matchRefreshToken(refreshToken))
    .where('refreshedAt', '>', getExpiryCutoff(now))
    .returning('id')
    .executeTakeFirstOrThrow(() => new HttpError('unauthorized'));
  return buildSessionResponse(context, id, nextToken);
}

export async function endSession(database: Database, refreshToken: string): Promise<void> {
  await database.deleteFrom('sessions').where(matchRefreshToken(refreshToken)).execute();
}

export async function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('sessions').where('refreshedAt', '<=', getExpiryCutoff(now)).execute();
}
