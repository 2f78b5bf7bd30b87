import { program } from 'commander';
import { startBackend } from './backend/startBackend';
import {
  getDevelopmentDatabaseUrl,
  hasUpcomingFuneral,
  prepareDevelopmentDatabase,
} from './launcher/developmentDatabase';
import { getAvailablePort } from './launcher/ports';
import { reportFailure } from './launcher/reportFailure';
import { runPreview } from './launcher/runPreview';

const STALE_SAMPLE_HINT = 'The sample week has passed, so Today has nothing to come.';
const commandHints = [
  'To act as the office:        npm run dev:admin -- --help',
  'To renew the sample week:    npm run dev -- --reset   (deletes the services that you sent)',
];

async function startDevelopment(options: { reset: boolean }): Promise<void> {
  const serverPort = await getAvailablePort('SERVER_PORT');
  const providerPort = await getAvailablePort('PROVIDER_PORT');
  const previewPort = await getAvailablePort('PREVIEW_PORT');
  await prepareDevelopmentDatabase(options);
  const hintLines = (await hasUpcomingFuneral(new Date()))
    ? commandHints
    : [STALE_SAMPLE_HINT, ...commandHints];
  const backend = await startBackend({
    databaseUrl: getDevelopmentDatabaseUrl(),
    host: '0.0.0.0',
    port: serverPort,
    providerPort,
    previewUrl: `http://localhost:${previewPort}`,
  });
  await runPreview({ previewPort, serverPort, hintLines }).finally(() => backend.close());
}

program
  .name('npm run dev --')
  .description('Run the server on sample data, an OpenID provider and the browser preview')
  .option('--reset', 'drop the development database and seed it again', false)
  .addHelpText(
    'after',
    '\nVariables: DATABASE_URL, DEVELOPMENT_DATABASE, SERVER_PORT, PROVIDER_PORT, PREVIEW_PORT',
  )
  .action(startDevelopment)
  .parseAsync()
  .catch(reportFailure);
