import { sql } from 'kysely';
import { healthResponseSchema } from '@/shared/contract/common';
import type { ApiServer } from '../http/apiServer';
import { HttpError } from '../http/httpError';
import type { ServerContext } from '../serverContext';

export function registerHealthRoutes(server: ApiServer, { database }: ServerContext): void {
  server.get('/health', {
    schema: {
      summary: 'Check that the server reaches its database',
      response: { 200: healthResponseSchema },
    },
    handler: async (request) => {
      try {
        await sql`SELECT 1`.execute(database);
      } catch (error) {
        request.log.error({ err: error }, 'Database is unreachable');
        throw new HttpError('unavailable');
      }
      return { status: 'ok' as const };
    },
  });
}
