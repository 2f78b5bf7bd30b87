import { test } from 'vitest';
import { FIXTURE_NOW } from '../fixtures/serviceFixtures';
import { createTestClock } from './testClock';
import { createTestHome, type TestHome } from './testHome';
import { startInstance, startTestServer, type TestServer } from './testServer';

interface ServerFixtures {
  server: TestServer;
  secondInstance: TestServer;
  home: TestHome;
  otherHome: TestHome;
  clock: ReturnType<typeof createTestClock>;
}

const clock = createTestClock();

/** Vitest's `test`, with one server for the file, and new homes and a reset clock for each test. */
export const serverTest = test.extend<ServerFixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer({ clock });
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  secondInstance: async ({ server }, provide) => {
    const instance = await startInstance(server);
    await provide(instance);
    await instance.close();
  },
  home: async ({ server }, provide) => provide(await createTestHome(server)),
  otherHome: async ({ server }, provide) => provide(await createTestHome(server)),
  // eslint-disable-next-line no-empty-pattern -- Vitest reads dependencies from this pattern.
  clock: async ({}, provide) => {
    await provide(clock);
    clock.setTime(FIXTURE_NOW);
  },
});
