import type { FastifyBaseLogger } from 'fastify';
import { AuthorizationResponseError, ResponseBodyError } from 'openid-client';
import { findEnabledUser } from '../auth/users';
import { HttpError } from '../http/httpError';
import type { ServerContext } from '../serverContext';
import { buildProviderUrl, fetchVerifiedEmail } from './openIdClient';
import { signAttempt, type SsoRequest, verifyAttempt } from './ssoAttempts';
import { createSsoCode } from './ssoCodes';

type SsoResult = { code: string } | { error: 'unknown_user' | 'denied' | 'unavailable' };

function buildAppUrl({ redirectUri, state }: SsoRequest, result: SsoResult): string {
  const url = new URL(redirectUri);
  for (const [name, value] of Object.entries({ ...result, state })) {
    url.searchParams.set(name, value);
  }
  return url.href;
}

function reportFailure(error: unknown, log: FastifyBaseLogger): SsoResult {
  const isProviderAnswer =
    error instanceof AuthorizationResponseError || error instanceof ResponseBodyError;
  const providerError = isProviderAnswer ? error.error : undefined;
  if (providerError === 'access_denied') return { error: 'denied' };
  log.warn({ err: error, providerError }, 'Single sign-on failed');
  return { error: 'unavailable' };
}

/** Returns where the browser goes next: the provider, or the app with an error. */
export async function startSso(
  context: ServerContext,
  request: SsoRequest,
  log: FastifyBaseLogger,
): Promise<string> {
  const { ssoRedirectUris, openIdProvider: provider, tokenSecret } = context.configuration;
  if (!ssoRedirectUris.includes(request.redirectUri)) {
    throw new HttpError('invalid_request', {
      detail: 'querystring.redirectUri: not in SSO_REDIRECT_URIS',
    });
  }
  if (!provider) return buildAppUrl(request, { error: 'unavailable' });
  const state = await signAttempt(context, request);
  try {
    return await buildProviderUrl({ provider, tokenSecret, state });
  } catch (error) {
    return buildAppUrl(request, reportFailure(error, log));
  }
}

/** Handles the provider's answer and returns the app's URL, with a one-time code or an error. */
export async function finishSso(
  context: ServerContext,
  callbackQuery: { state: string; [name: string]: string },
  log: FastifyBaseLogger,
): Promise<string> {
  const { openIdProvider: provider, tokenSecret } = context.configuration;
  const { state } = callbackQuery;
  const attempt = await verifyAttempt(context, state);
  if (!provider) return buildAppUrl(attempt, { error: 'unavailable' });
  if (new Date(attempt.expiresAt) <= context.clock.now()) {
    return buildAppUrl(attempt, { error: 'denied' });
  }
  try {
    const email = await fetchVerifiedEmail({ provider, tokenSecret, state }, callbackQuery);
    const user = email && (await findEnabledUser(context.database, email));
    if (!user) return buildAppUrl(attempt, { error: 'unknown_user' });
    const code = await createSsoCode(context, user.id, attempt.codeChallenge);
    return buildAppUrl(attempt, { code });
  } catch (error) {
    return buildAppUrl(attempt, reportFailure(error, log));
  }
}
