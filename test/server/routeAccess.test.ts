import { describe, expect } from 'vitest';
import type { OfficeCopy } from '@/shared/contract/services';
import { assignService } from '../../server/services/assignService';
import { createSignedContent, FIXTURE_NOW } from '../support/fixtures/serviceFixtures';
import { serverTest } from '../support/server/serverTest';
import {
  createAccessLogEntry,
  createService,
  postSubmission,
  prepareEdit,
  putMedia,
} from '../support/server/serviceRequests';
import { connectCaller, createTestCaller, type TestCaller } from '../support/server/testHome';

const callerKinds = [
  'nobody',
  'an owner of another home who names this home',
  'an owner of another home who names their own',
  'an unassigned operator',
  'an assigned operator',
  'the owner',
] as const;

type CallerKind = (typeof callerKinds)[number];

interface ProtectedRoute {
  /** In the order of `callerKinds`. */
  statusCodes: number[];
  /** Whether a caller with access finds the service's id in the answer. */
  returnsService?: boolean;
  sendRequest(caller: TestCaller, service: OfficeCopy): ReturnType<TestCaller['sendRequest']>;
}

const FOR_ANY_USER = [401, 200, 200, 200, 200, 200];
const FOR_HOME_MEMBERS = [401, 403, 200, 200, 200, 200];
const FOR_SERVICE_ACCESS = [401, 403, 404, 404, 200, 200];

const protectedRoutes: Record<string, ProtectedRoute> = {
  'POST /access-log': {
    statusCodes: FOR_ANY_USER,
    sendRequest: (caller) =>
      caller.sendRequest({
        method: 'POST',
        url: '/access-log',
        body: { entries: [createAccessLogEntry(caller.homeId)] },
      }),
  },
  'GET /rules': {
    statusCodes: FOR_HOME_MEMBERS,
    sendRequest: (caller) => caller.sendRequest({ url: '/rules' }),
  },
  'PUT /media/{serviceId}/{kind}': {
    statusCodes: FOR_HOME_MEMBERS,
    sendRequest: (caller) => putMedia(caller, 'photo'),
  },
  'GET /schedule': {
    statusCodes: FOR_HOME_MEMBERS,
    returnsService: true,
    sendRequest: (caller) => caller.sendRequest({ url: '/schedule?from=2027-01-08&to=2027-01-14' }),
  },
  'GET /services': {
    statusCodes: FOR_HOME_MEMBERS,
    returnsService: true,
    sendRequest: (caller) => caller.sendRequest({ url: '/services' }),
  },
  'POST /services': {
    statusCodes: FOR_SERVICE_ACCESS,
    returnsService: true,
    sendRequest: async (caller, service) =>
      postSubmission(caller, await prepareEdit(caller, service)),
  },
  'GET /services/{remoteId}': {
    statusCodes: FOR_SERVICE_ACCESS,
    returnsService: true,
    sendRequest: (caller, { remoteId }) => caller.sendRequest({ url: `/services/${remoteId}` }),
  },
  'GET /services/{remoteId}/media/{mediaId}': {
    statusCodes: FOR_SERVICE_ACCESS,
    sendRequest: (caller, { remoteId, content }) =>
      caller.sendRequest({ url: `/services/${remoteId}/media/${content.signatures[0]!.id}` }),
  },
  'GET /services/{remoteId}/documents': {
    statusCodes: FOR_SERVICE_ACCESS,
    sendRequest: (caller, { remoteId }) =>
      caller.sendRequest({ url: `/services/${remoteId}/documents` }),
  },
  'POST /services/{remoteId}/documents/{kind}/link': {
    statusCodes: FOR_SERVICE_ACCESS,
    sendRequest: (caller, { remoteId }) =>
      caller.sendRequest({ method: 'POST', url: `/services/${remoteId}/documents/mandate/link` }),
  },
};

/** The status that every caller gets without the route's own credential or parameters. */
const publicRouteStatusCodes: Record<string, number> = {
  'GET /health': 200,
  'GET /openapi.json': 200,
  'POST /auth/login': 400,
  'POST /auth/refresh': 400,
  'POST /auth/logout': 400,
  'POST /auth/sso': 400,
  'GET /auth/sso/start': 400,
  'GET /auth/sso/callback': 400,
  'GET /documents/{token}': 404,
};

const test = serverTest.extend<{ service: OfficeCopy; callers: Record<CallerKind, TestCaller> }>({
  service: async ({ server, home }, provide) => {
    const author = await createTestCaller(server, home.id);
    const content = createSignedContent({ 'funeral.dateTime': '2027-01-11T08:00:00.000Z' });
    const service = await createService(author, content);
    await assignService(server.database, service.remoteId, [home.operator.user.id], FIXTURE_NOW);
    await provide(service);
  },
  callers: ({ server, home, otherHome }, provide) =>
    provide({
      nobody: {
        ...home.operator,
        sendRequest: (request) =>
          server.api.inject({ ...request, query: { homeId: home.id, ...request.query } }),
      },
      'an owner of another home who names this home': connectCaller(
        server,
        otherHome.owner,
        home.id,
      ),
      'an owner of another home who names their own': otherHome.owner,
      'an unassigned operator': home.otherOperator,
      'an assigned operator': home.operator,
      'the owner': home.owner,
    }),
});

test('the tables of this file list every route', ({ server }) => {
  const routeNames = Object.entries(server.api.swagger().paths!).flatMap(([path, operations]) =>
    Object.keys(operations!).map((method) => `${method.toUpperCase()} ${path}`),
  );

  expect(Object.keys({ ...protectedRoutes, ...publicRouteStatusCodes }).sort()).toEqual(
    routeNames.sort(),
  );
});

describe.each(Object.entries(protectedRoutes))('%s', (_routeName, route) => {
  test.for(callerKinds.map((kind, index) => [route.statusCodes[index], kind] as const))(
    'answers %i to %s',
    async ([statusCode, kind], { callers, service }) => {
      const hasAccess = kind === 'an assigned operator' || kind === 'the owner';

      const response = await route.sendRequest(callers[kind], service);

      expect(response).toMatchObject({ statusCode, headers: { 'cache-control': 'no-store' } });
      expect(response.body.includes(service.remoteId)).toBe(
        hasAccess && Boolean(route.returnsService),
      );
    },
  );
});

test.for(Object.entries(publicRouteStatusCodes))(
  '%s answers %i to every kind of caller',
  async ([routeName, statusCode], { callers }) => {
    const [method, url] = routeName.split(' ') as ['GET' | 'POST', string];

    for (const caller of Object.values(callers)) {
      expect(await caller.sendRequest({ method, url })).toMatchObject({
        statusCode,
        headers: { 'cache-control': 'no-store' },
      });
    }
  },
);
