import { accessLogRequestSchema, accessLogResponseSchema } from '@/shared/contract/accessLog';
import { storeAccessLog } from '../audit/auditLog';
import type { ApiServer } from '../http/apiServer';
import type { ServerContext } from '../serverContext';

export function registerAccessLogRoutes(
  server: ApiServer,
  { database, clock }: ServerContext,
): void {
  server.post('/access-log', {
    schema: {
      summary: 'Store the opens and changes that a device buffered',
      body: accessLogRequestSchema,
      response: { 200: accessLogResponseSchema },
    },
    handler: async ({ user, body: { entries } }) => {
      await storeAccessLog(database, user.id, entries, clock.now());
      return { receivedIds: entries.map(({ id }) => id) };
    },
  });
}
