import { once } from 'node:events';
import { loadConfiguration } from './configuration';
import { startServer } from './startServer';

async function runServer(): Promise<void> {
  const server = await startServer(loadConfiguration(process.env));
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  server.log.info('Draining');
  await server.close();
}

runServer().catch((error: NodeJS.ErrnoException) => {
  // A connection that every address of a host refuses has a code and no message.
  console.error(`The server cannot run. ${error.message || error.code}`);
  process.exitCode = 1;
});
