import { APP_REDIRECT_URI, loadConfiguration, SSO_CALLBACK_PATH } from '../../server/configuration';
import { createDatabase } from '../../server/db/database';
import { migrateDatabase } from '../../server/db/migrateDatabase';
import { startServer } from '../../server/startServer';
import { sampleUsers } from '../sampleData/sampleAccounts';
import type { ProviderAccount } from './AccountChooser';
import { seedDatabase } from './seedDatabase';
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
  /** An existing database. It is migrated and, while it has no home, seeded. */
  databaseUrl: string;
  port: number;
  /** The origin of the browser preview, such as `http://localhost:8081`. */
  previewUrl: string;
  host?: string;
  providerPort?: number;
}

export interface Backend {
  url: string;
  close(): Promise<void>;
}

/** Starts the real server on the sample data, with the development OpenID provider. */
export async function startBackend({
  databaseUrl,
  port,
  previewUrl,
  host = '127.0.0.1',
  providerPort = 0,
}: BackendOptions): Promise<Backend> {
  const database = createDatabase(databaseUrl);
  try {
    await migrateDatabase(database);
    await seedDatabase(database, new Date());
  } finally {
    await database.destroy();
  }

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
      url,
      async close() {
        await Promise.all([server.close(), provider.close()]);
      },
    };
  } catch (error) {
    await provider.close();
    throw error;
  }
}
