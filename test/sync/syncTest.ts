import { test } from 'vitest';
import { createTestHome, type TestHome } from '../support/server/testHome';
import { startTestServer, type TestServer } from '../support/server/testServer';
import { startTestPhone, type TestPhone } from '../support/sync/testPhone';

interface SyncFixtures {
  server: TestServer;
  home: TestHome;
  phone: TestPhone;
}

/** One real server for each file, and a new home with an operator's phone for each test. */
export const it = test.extend<SyncFixtures>({
  server: [
    // Vitest reads a fixture's dependencies from the destructuring pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  home: async ({ server }, provide) => provide(await createTestHome(server)),
  phone: async ({ server, home }, provide) => {
    const phone = await startTestPhone(server.url, home.operator);
    await provide(phone);
    phone.device.disposeDevice();
  },
});
