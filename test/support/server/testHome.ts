import { randomUUID } from 'node:crypto';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import type { SessionResponse } from '@/shared/contract/auth';
import type { FuneralHome, Role } from '@/shared/model/user';
import { createSession } from '../../../server/auth/sessions';
import { createUser } from '../../../server/auth/users';
import { createHome } from '../../../server/homes/homes';
import { fixtureRuleSet } from '../fixtures/serviceFixtures';
import type { TestServer } from './testServer';

export const TEST_PASSWORD = 'correct horse battery';

export type TestRequest = Omit<InjectOptions, 'query'> & { query?: Record<string, string> };

/** A signed-in user of one home. */
export interface TestCaller extends SessionResponse {
  homeId: string;
  /** Injects a request with the access token and the `homeId` query parameter. */
  sendRequest(options: TestRequest): Promise<LightMyRequestResponse>;
}

export interface TestHome extends FuneralHome {
  owner: TestCaller;
  operator: TestCaller;
  otherOperator: TestCaller;
}

export function connectCaller(
  server: TestServer,
  session: SessionResponse,
  homeId: string,
): TestCaller {
  return {
    ...session,
    homeId,
    sendRequest: (options) =>
      server.api.inject({
        ...options,
        query: { homeId, ...options.query },
        headers: { authorization: `Bearer ${session.accessToken}`, ...options.headers },
      }),
  };
}

/** Hashing is slow, so the user has a password only when `password` is given. */
export async function createTestCaller(
  server: TestServer,
  homeId: string,
  { role = 'operator', password = null }: { role?: Role; password?: string | null } = {},
): Promise<TestCaller> {
  const user = await createUser(server.database, {
    email: `${role}.${randomUUID()}@example.test`,
    displayName: role === 'owner' ? 'Giulia Cossutta' : 'Luca Furlan',
    role,
    homeIds: [homeId],
    password,
  });
  return connectCaller(server, await createSession(server, user.id), homeId);
}

/** Creates a home with `fixtureRuleSet`. A home for each test keeps the tests of a file apart. */
export async function createTestHome(server: TestServer): Promise<TestHome> {
  const home = await createHome(server.database, fixtureRuleSet.firmName);
  return {
    ...home,
    owner: await createTestCaller(server, home.id, { role: 'owner' }),
    operator: await createTestCaller(server, home.id),
    otherOperator: await createTestCaller(server, home.id),
  };
}
