import type { LoginRequest, SessionResponse } from '@/shared/contract/auth';
import { HttpError } from '../http/httpError';
import type { ServerContext } from '../serverContext';
import { countLoginAttempt, recordLoginSuccess } from './loginThrottle';
import { verifyPassword } from './passwords';
import { createSession } from './sessions';
import { normalizeEmail, selectEnabledUsers } from './users';

/** An unknown email, a disabled user and a wrong password all get the same answer. */
export async function signInWithPassword(
  context: ServerContext,
  { email, password }: LoginRequest,
  clientAddress: string,
): Promise<SessionResponse> {
  const attempt = { email: normalizeEmail(email), address: clientAddress };
  await countLoginAttempt(context, attempt);

  const user = await selectEnabledUsers(context.database)
    .select('passwordHash')
    .where('email', '=', attempt.email)
    .executeTakeFirst();
  const isPasswordCorrect = await verifyPassword(password, user?.passwordHash ?? null);
  if (!user || !isPasswordCorrect) throw new HttpError('invalid_credentials');
  await recordLoginSuccess(context, attempt);

  return context.database.transaction().execute(async (transaction) => {
    // Without this lock, a password reset during the verification would miss the new session.
    await selectEnabledUsers(transaction)
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(() => new HttpError('invalid_credentials'));
    return createSession({ ...context, database: transaction }, user.id);
  });
}
