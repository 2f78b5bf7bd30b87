import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { type Selectable, sql } from 'kysely';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { computeKeyedHash } from '../hashing';
import { HttpError } from '../http/httpError';
import type { ServerContext } from '../serverContext';

export const LOGIN_WINDOW_MINUTES = 15;
const KNOWN_ADDRESS_LIFETIME_DAYS = 90;

/** The failed sign-ins that one window allows. */
export const loginLimits = { emailAndAddress: 10, address: 100, email: 50 };

type CounterScope = keyof typeof loginLimits;
type LoginCounter = Selectable<Tables['loginCounters']>;

/** `email` is normalised, and counted whether or not it has an account. */
interface LoginAttempt {
  email: string;
  address: string;
}

/** The keys are hashed, as people also type passwords into the email field. */
function getCounterKeys(
  { configuration: { tokenSecret } }: ServerContext,
  { email, address }: LoginAttempt,
): Record<CounterScope, string> {
  return {
    emailAndAddress: computeKeyedHash(tokenSecret, 'login-email-address', `${address} ${email}`),
    address: computeKeyedHash(tokenSecret, 'login-address', address),
    email: computeKeyedHash(tokenSecret, 'login-email', email),
  };
}

function incrementCounter(database: Database, keyHash: string, now: Date): Promise<LoginCounter> {
  const isWindowOpen = sql`login_counters.window_started_at > ${subMinutes(now, LOGIN_WINDOW_MINUTES)}`;
  return database
    .insertInto('loginCounters')
    .values({ keyHash, attemptCount: 1, windowStartedAt: now })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        attemptCount: sql`CASE WHEN ${isWindowOpen} THEN login_counters.attempt_count + 1 ELSE 1 END`,
        windowStartedAt: sql`CASE WHEN ${isWindowOpen} THEN login_counters.window_started_at ELSE ${now} END`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Counts `attempt` as failed before its password is checked, so that concurrent guesses cannot
 * exceed a limit. Throws `too_many_attempts` when one is exceeded.
 */
export async function countLoginAttempt(
  context: ServerContext,
  attempt: LoginAttempt,
): Promise<void> {
  const now = context.clock.now();
  const keys = getCounterKeys(context, attempt);

  async function enforceLimit(scope: CounterScope): Promise<LoginCounter> {
    const counter = await incrementCounter(context.database, keys[scope], now);
    if (counter.attemptCount <= loginLimits[scope]) return counter;
    const windowEnd = addMinutes(counter.windowStartedAt, LOGIN_WINDOW_MINUTES);
    throw new HttpError('too_many_attempts', {
      retryAfterSeconds: differenceInSeconds(windowEnd, now, { roundingMethod: 'ceil' }),
    });
  }

  await enforceLimit('address');
  const { hasSucceeded } = await enforceLimit('emailAndAddress');
  // An address where the user has signed in is exempt, so strangers cannot lock the user out.
  if (!hasSucceeded) await enforceLimit('email');
}

export async function recordLoginSuccess(
  context: ServerContext,
  attempt: LoginAttempt,
): Promise<void> {
  const keys = getCounterKeys(context, attempt);
  await context.database
    .updateTable('loginCounters')
    .set({ attemptCount: 0, hasSucceeded: true })
    .where('keyHash', '=', keys.emailAndAddress)
    .execute();
  await context.database
    .updateTable('loginCounters')
    .set({ attemptCount: sql`attempt_count - 1` })
    .where('keyHash', '=', keys.address)
    .execute();
}

export async function deleteExpiredLoginCounters(database: Database, now: Date): Promise<void> {
  await database
    .deleteFrom('loginCounters')
    .where('windowStartedAt', '<', subMinutes(now, LOGIN_WINDOW_MINUTES))
    .where((where) =>
      where.or([
        where('hasSucceeded', '=', false),
        where('windowStartedAt', '<', subDays(now, KNOWN_ADDRESS_LIFETIME_DAYS)),
      ]),
    )
    .execute();
}
