import {
  allowInsecureRequests,
  authorizationCodeGrant,
  buildAuthorizationUrl,
  type Configuration,
  calculatePKCECodeChallenge,
  discovery,
  fetchUserInfo,
} from 'openid-client';
import type { OpenIdProvider } from '../configuration';
import { computeKeyedHash } from '../hashing';

const PROVIDER_TIMEOUT_SECONDS = 10;

/** One authorization code flow between this server and the provider. */
interface ProviderFlow {
  provider: OpenIdProvider;
  tokenSecret: string;
  state: string;
}

/** Runs for each sign-in, so a provider that is down never stops the server from starting. */
function discoverProvider({
  issuer,
  clientId,
  clientSecret,
}: OpenIdProvider): Promise<Configuration> {
  const issuerUrl = new URL(issuer);
  return discovery(issuerUrl, clientId, clientSecret, undefined, {
    timeout: PROVIDER_TIMEOUT_SECONDS,
    // The configuration accepts http only for a loopback address.
    execute: issuerUrl.protocol === 'http:' ? [allowInsecureRequests] : [],
  });
}

/** Derived from `state`, so that no instance has to remember them. */
function deriveSecrets({ tokenSecret, state }: ProviderFlow): {
  codeVerifier: string;
  nonce: string;
} {
  return {
    codeVerifier: computeKeyedHash(tokenSecret, 'sso-verifier', state),
    nonce: computeKeyedHash(tokenSecret, 'sso-nonce', state),
  };
}

export async function buildProviderUrl(flow: ProviderFlow): Promise<string> {
  const { codeVerifier, nonce } = deriveSecrets(flow);
  return buildAuthorizationUrl(await discoverProvider(flow.provider), {
    redirect_uri: flow.provider.callbackUrl,
    scope: 'openid email',
    state: flow.state,
    nonce,
    code_challenge: await calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
    // On a shared device, the provider's cookie may belong to the previous user.
    prompt: 'login',
  }).href;
}

/** Redeems the provider's code. Returns null unless the provider has verified the user's email. */
export async function fetchVerifiedEmail(
  flow: ProviderFlow,
  callbackQuery: Record<string, string>,
): Promise<string | null> {
  const { codeVerifier, nonce } = deriveSecrets(flow);
  const client = await discoverProvider(flow.provider);
  const callbackUrl = new URL(`?${new URLSearchParams(callbackQuery)}`, flow.provider.callbackUrl);
  const tokens = await authorizationCodeGrant(client, callbackUrl, {
    pkceCodeVerifier: codeVerifier,
    expectedNonce: nonce,
    expectedState: flow.state,
  });
  const idToken = tokens.claims();
  if (!idToken) return null;
  // OpenID Connect lets a provider put the email in either place.
  const claims = idToken.email
    ? idToken
    : await fetchUserInfo(client, tokens.access_token, idToken.sub);
  return claims.email_verified === true && typeof claims.email === 'string' ? claims.email : null;
}
