import { limitAsync } from 'es-toolkit/promise';
import { type ApiFailure, getApiFailure } from '@/api/apiError';
import type { AuthApi } from '@/api/authApi';
import type { AppDependencies } from '@/device/appDependencies';
import type { LoginRequest, SessionResponse } from '@/shared/contract/auth';
import { createSingleSignOn, type SsoCallback } from './singleSignOn';
import type { DatabaseFailure } from './userDatabases';

export type SignInFailure =
  | 'invalid_credentials'
  | 'rate_limited'
  | 'unreachable'
  | 'no_home'
  | DatabaseFailure
  | 'device_error'
  | 'sso_unknown_user'
  | 'sso_denied'
  | 'sso_unavailable';

export type SignInResult = 'signed_in' | 'cancelled' | SignInFailure;

/** The ways to sign in. None of them rejects. */
export interface Authenticator {
  signInWithPassword(credentials: LoginRequest): Promise<SignInResult>;
  signInWithSso(): Promise<SignInResult>;
  /** Finishes a single sign-on whose redirect opened the app. An unknown `state` is ignored. */
  completeSso(callback: SsoCallback): Promise<SignInResult>;
}

interface AuthenticatorOptions {
  dependencies: AppDependencies;
  authApi: AuthApi;
  startSession: (response: SessionResponse) => Promise<SignInResult>;
}

function getSsoFailure(errorCode: string | undefined): SignInFailure {
  if (errorCode === 'unknown_user') return 'sso_unknown_user';
  return errorCode === 'denied' ? 'sso_denied' : 'sso_unavailable';
}

function getRequestFailure({ kind }: ApiFailure, refusal: SignInFailure): SignInFailure {
  if (kind === 'network' || kind === 'server') return 'unreachable';
  return kind === 'rate_limited' ? kind : refusal;
}

export function createAuthenticator({
  dependencies,
  authApi,
  startSession,
}: AuthenticatorOptions): Authenticator {
  const singleSignOn = createSingleSignOn(dependencies, authApi);

  /** `refusal` is the failure to report when the server answers with a 4xx. */
  function catchFailure(refusal: SignInFailure): (error: unknown) => SignInFailure {
    return (error) => {
      const failure = getApiFailure(error);
      if (failure) return getRequestFailure(failure, refusal);
      dependencies.crashReporter.reportError(error, 'signIn');
      return 'device_error';
    };
  }

  // Android delivers one redirect both to the browser session and as a link.
  const exchangeCode = limitAsync(async (callback: SsoCallback | null): Promise<SignInResult> => {
    const codeVerifier = await singleSignOn.takeCodeVerifier(callback?.state);
    if (!callback || codeVerifier === null) return 'cancelled';
    if (!callback.code) return getSsoFailure(callback.error);
    return startSession(await authApi.exchangeSsoCode({ code: callback.code, codeVerifier }));
  }, 1);

  return {
    signInWithPassword: ({ email, password }) =>
      authApi
        .logIn({ email: email.trim().toLowerCase(), password })
        .then(startSession)
        .catch(catchFailure('invalid_credentials')),
    signInWithSso: () =>
      singleSignOn.openProvider().then(exchangeCode).catch(catchFailure('sso_denied')),
    completeSso: (callback) => exchangeCode(callback).catch(catchFailure('sso_denied')),
  };
}
