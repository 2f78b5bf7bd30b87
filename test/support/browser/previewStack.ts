import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import type { BrowserContextOptions, Route } from 'playwright-core';
import { seedDatabase } from '../../../dev/backend/seedDatabase';
import { startBackend } from '../../../dev/backend/startBackend';
import { createDatabase } from '../../../server/db/database';
import { createTestDatabase } from '../server/testDatabase';
import { launchChromium } from './launchChromium';

// The export inlines the server's address and Metro caches it, so the address is fixed and the
// browser maps it to the server's port.
export const SERVER_HOST = 'office.localhost';
const PREVIEW_URL = 'http://preview.localhost';
const EXPORT_DIRECTORY = 'dev/preview/dist';

const PHONE_VIEWPORT = { width: 390, height: 844 };

export type PreviewStack = Awaited<ReturnType<typeof startPreviewStack>>;

/** Builds the static preview that `startPreviewStack` serves. */
export async function exportPreview() {
  await promisify(execFile)('npm', ['run', '-w', 'preview', 'export'], {
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_PUBLIC_SERVER_URL: `http://${SERVER_HOST}`,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Answers from the export, so that the app loads offline as an installed one does. */
function serveExportedFile(route: Route) {
  const pathname = decodeURIComponent(new URL(route.request().url()).pathname);
  const fileName = path.extname(pathname) ? pathname : 'index.html';
  return route.fulfill({ path: path.join(EXPORT_DIRECTORY, fileName) });
}

/** Starts the real server on a new database with the sample data, and a browser for the preview. */
export async function startPreviewStack() {
  const port = await findFreePort();
  const testDatabase = await createTestDatabase();
  const backend = await startBackend({
    databaseUrl: testDatabase.url,
    port,
    previewUrl: PREVIEW_URL,
  });
  const database = createDatabase(testDatabase.url);
  await seedDatabase(database, new Date());
  const browser = await launchChromium(SERVER_HOST, port);

  return {
    database,

    /** Opens the app on a new simulated device. */
    async openDevice(options: BrowserContextOptions = {}) {
      const context = await browser.newContext({
        baseURL: PREVIEW_URL,
        viewport: PHONE_VIEWPORT,
        locale: 'en-GB',
        ...options,
      });
      await context.route(`${PREVIEW_URL}/**`, serveExportedFile);
      const page = await context.newPage();
      await page.goto('/');
      return page;
    },

    async close() {
      await browser.close();
      await Promise.all([backend.close(), database.destroy()]);
      await testDatabase.drop();
    },
  };
}
