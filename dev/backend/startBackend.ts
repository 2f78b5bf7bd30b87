import { APP_REDIRECT_URI, loadConfiguration, SSO_CALLBACK_PATH } from '../../server/configuration';
import { startServer } from '../../server/startServer';
import { sampleUsers } from '../sampleData/sampleAccounts';
import type { ProviderAccount } from './AccountChooser';
import { startOpenIdProvider } from './startOpenIdProvider';

/** Fixed, so that a session survives a restart. */
const TOKEN_SECRET = 'development-token-secret-of-at-least-32-characters';

const providerAccounts: ProviderAccount[] = [
  ...Object.values(sampleUsers).map(({ email, displayName, role }) => ({
    email,
    description: `${displayName}, ${role}`,
    isEmailVerified: true,
  })),
  { email: 'unknown@cipresso.test', description: 'Has no office account', isEmailVerified: true },
];

interface BackendOptions {
  databaseUrl: string;
  port: number;
  /** The origin of the browser preview, such as `http://localhost:8081`. */
  previewUrl: string;
  host?: string;
  providerPort?: number;
}

interface Backend {
  close(): Promise<void>;
}

/** Starts the real server, and an OpenID provider that has the sample users. */
export async function startBackend({
  databaseUrl,
  port,
  previewUrl,
  host = '127.0.0.1',
  providerPort = 0,
}: BackendOptions): Promise<Backend> {
  const url = `http://localhost:${port}`;
  const provider = await startOpenIdProvider({
    port: providerPort,
    callbackUrl: url + SSO_CALLBACK_PATH,
    accounts: providerAccounts,
  });
  try {
    const server = await startServer(
      loadConfiguration({
        ...provider.environment,
        DATABASE_URL: databaseUrl,
        TOKEN_SECRET,
        HOST: host,
        PORT: String(port),
        PUBLIC_URL: url,
        CORS_ORIGINS: previewUrl,
        SSO_REDIRECT_URIS: `${APP_REDIRECT_URI},${previewUrl}/sso.html`,
        LOG_LEVEL: 'warn',
      }),
    );
    return {
      async close() {
        await Promise.all([server.close(), provider.close()]);
      },
    };
  } catch (error) {
    await provider.close();
    throw error;
  }
}
