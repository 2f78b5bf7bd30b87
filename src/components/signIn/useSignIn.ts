import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import type { SignInFailure, SignInResult } from '@/auth/authenticator';
import type { SsoCallback } from '@/auth/singleSignOn';
import type { LoginRequest } from '@/shared/contract/auth';
import { useRuntime } from '@/startup/runtimeHooks';

type SignInMethod = 'password' | 'sso';

interface SignInControls {
  pendingMethod: SignInMethod | null;
  failure: SignInFailure | null;
  signInWithPassword: (credentials: LoginRequest) => Promise<void>;
  signInWithSso: () => Promise<void>;
}

/** Also finishes a single sign-on whose redirect arrives as the route's query. */
export function useSignIn(): SignInControls {
  const { authenticator } = useRuntime();
  const { state, code, error } = useLocalSearchParams<SsoCallback>();
  const [pendingMethod, setPendingMethod] = useState<SignInMethod | null>(state ? 'sso' : null);
  const [failure, setFailure] = useState<SignInFailure | null>(null);

  const showResult = useCallback((result: SignInResult) => {
    setPendingMethod(null);
    if (result !== 'signed_in' && result !== 'cancelled') setFailure(result);
  }, []);

  useEffect(() => {
    if (state) void authenticator.completeSso({ state, code, error }).then(showResult);
  }, [authenticator, showResult, state, code, error]);

  async function runSignIn(
    method: SignInMethod,
    signIn: () => Promise<SignInResult>,
  ): Promise<void> {
    if (pendingMethod) return;
    Keyboard.dismiss();
    setPendingMethod(method);
    setFailure(null);
    showResult(await signIn());
  }

  return {
    pendingMethod,
    failure,
    signInWithPassword: (credentials) =>
      runSignIn('password', () => authenticator.signInWithPassword(credentials)),
    signInWithSso: () => runSignIn('sso', authenticator.signInWithSso),
  };
}
