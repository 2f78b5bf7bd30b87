import { fromByteArray } from 'base64-js';
import { z } from 'zod';
import type { AuthApi } from '@/api/authApi';
import type { AppDependencies } from '@/device/appDependencies';
import { toHex } from '@/lib/toHex';
import { createSecureEntry } from './secureEntry';

const RANDOM_BYTE_COUNT = 32;

const pendingRequestSchema = z.object({ state: z.string(), codeVerifier: z.string() });

/** The query with which the browser returns to the app. */
export type SsoCallback = Partial<Record<'state' | 'code' | 'error', string>>;

interface SingleSignOn {
  /** Opens the provider's page. Resolves to null when the user closes it. */
  openProvider(): Promise<SsoCallback | null>;
  /** Returns the PKCE verifier of the request that has `state`, once, and otherwise null. */
  takeCodeVerifier(state: string | undefined): Promise<string | null>;
}

function encodeBase64Url(bytes: Uint8Array): string {
  return fromByteArray(bytes).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export function createSingleSignOn(
  { browser, cryptography, secureStore }: AppDependencies,
  authApi: AuthApi,
): SingleSignOn {
  // Stored, because Android can kill the app while the browser is in front.
  const pendingRequest = createSecureEntry(secureStore, 'ssoRequest', pendingRequestSchema);

  return {
    async openProvider() {
      const state = cryptography.createUuid();
      const codeVerifier = toHex(await cryptography.getRandomBytes(RANDOM_BYTE_COUNT));
      await pendingRequest.write({ state, codeVerifier });

      const digest = await cryptography.computeSha256(new TextEncoder().encode(codeVerifier));
      const startUrl = authApi.buildSsoStartUrl({
        state,
        codeChallenge: encodeBase64Url(digest),
        redirectUri: browser.ssoRedirectUri,
      });
      const callbackUrl = await browser.openAuthSession(startUrl);
      return callbackUrl === null ? null : Object.fromEntries(new URL(callbackUrl).searchParams);
    },

    async takeCodeVerifier(state) {
      const request = await pendingRequest.read();
      if (!request || request.state !== state) return null;
      await pendingRequest.delete();
      return request.codeVerifier;
    },
  };
}
