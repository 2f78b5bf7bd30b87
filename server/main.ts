import { loadConfiguration } from './configuration';
import { startServer } from './startServer';

const DRAIN_TIMEOUT_MS = 25_000;

/** The listeners stay, because npm and a process manager can each deliver the same signal. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function runServer(): Promise<void> {
  const server = await startServer(loadConfiguration(process.env));
  const signal = await waitForStopSignal();
  server.log.info({ signal }, 'Draining');
  setTimeout(() => server.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
  await server.close();
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
