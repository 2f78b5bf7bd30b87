import { runAdmin } from '../server/cli/runAdmin';
import { getDevelopmentDatabaseUrl } from './launcher/developmentDatabase';
import { getPort } from './launcher/ports';
import { reportFailure } from './launcher/reportFailure';
import { triesteHome } from './sampleData/sampleAccounts';

async function runDevelopmentAdmin(): Promise<void> {
  const { stdin, stdout, stderr } = process;
  const env = {
    DATABASE_URL: getDevelopmentDatabaseUrl(),
    PUBLIC_URL: `http://localhost:${getPort('SERVER_PORT')}`,
    ADMIN_HOME: triesteHome.name,
  };
  process.exitCode = await runAdmin(process.argv.slice(2), { env, stdin, stdout, stderr });
}

runDevelopmentAdmin().catch(reportFailure);
