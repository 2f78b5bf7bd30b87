import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Configuration, InteractionResults, Provider } from 'oidc-provider';
import { renderToStaticMarkup } from 'react-dom/server';
import { AccountChooser, type ProviderAccount } from './AccountChooser';
import { createMemoryAdapter } from './createMemoryAdapter';

const CLIENT_ID = 'cipresso';
const CLIENT_SECRET = 'development-client-secret';
const LIFETIME_SECONDS = 900;

interface ProviderOptions {
  port: number;
  callbackUrl: string;
  accounts: ProviderAccount[];
}

export interface DevelopmentProvider {
  /** The variables that point the server to this provider. */
  environment: Record<string, string>;
  close(): Promise<void>;
}

function createConfiguration({ callbackUrl, accounts }: ProviderOptions): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const modelNames = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];
  return {
    adapter: createMemoryAdapter,
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: CLIENT_SECRET,
        redirect_uris: [callbackUrl],
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    claims: { email: ['email', 'email_verified'] },
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false } },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    pkce: { required: () => true },
    ttl: Object.fromEntries(modelNames.map((name) => [name, LIFETIME_SECONDS])),
    findAccount(_context, email) {
      const account = accounts.find((candidate) => candidate.email === email);
      if (!account) return undefined;
      const claims = { sub: email, email, email_verified: account.isEmailVerified };
      return { accountId: email, claims: () => claims };
    },
  };
}

async function createLoginResult(provider: Provider, email: string): Promise<InteractionResults> {
  const grant = new provider.Grant({ accountId: email, clientId: CLIENT_ID });
  grant.addOIDCScope('openid email');
  return { login: { accountId: email }, consent: { grantId: await grant.save() } };
}

/** Starts a real OpenID provider on the loopback address. Its login page asks for no password. */
export async function startOpenIdProvider(options: ProviderOptions): Promise<DevelopmentProvider> {
  const { Provider } = await import('oidc-provider');
  const server = createServer().listen(options.port, '127.0.0.1');
  await once(server, 'listening');
  const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const provider = new Provider(issuer, createConfiguration(options));

  provider.use(async (context, next) => {
    if (!context.path.startsWith('/interaction/')) return next();
    const { req, res, query } = context;
    if (typeof query.email !== 'string') {
      context.body = `<!doctype html>${renderToStaticMarkup(<AccountChooser accounts={options.accounts} />)}`;
      return;
    }
    const result = query.email
      ? await createLoginResult(provider, query.email)
      : { error: 'access_denied' };
    context.redirect(await provider.interactionResult(req, res, result));
  });
  server.on('request', provider.callback());

  return {
    environment: {
      OIDC_ISSUER: issuer,
      OIDC_CLIENT_ID: CLIENT_ID,
      OIDC_CLIENT_SECRET: CLIENT_SECRET,
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
