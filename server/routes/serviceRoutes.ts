import { serviceParamsSchema } from '@/shared/contract/common';
import {
  officeCopyQuerySchema,
  officeCopySchema,
  serviceListQuerySchema,
  servicePageSchema,
} from '@/shared/contract/services';
import { appendAuditEntry } from '../audit/auditLog';
import { selectAccessibleServices } from '../auth/access';
import type { ApiServer } from '../http/apiServer';
import type { ServerContext } from '../serverContext';
import { listServices } from '../services/listServices';
import { getOfficeCopy } from '../services/officeCopy';

export function registerServiceRoutes(server: ApiServer, { database, clock }: ServerContext): void {
  server.get('/services', {
    schema: {
      summary: 'List or search services, most recently updated first',
      querystring: serviceListQuerySchema,
      response: { 200: servicePageSchema },
    },
    handler: async ({ user, query }) =>
      listServices(selectAccessibleServices(database, user, query.homeId), query),
  });

  server.get('/services/:remoteId', {
    schema: {
      summary: 'Get the office copy of a service',
      params: serviceParamsSchema,
      querystring: officeCopyQuerySchema,
      response: { 200: officeCopySchema },
    },
    handler: async ({ user, params: { remoteId }, query: { homeId, purpose } }) => {
      const copy = await getOfficeCopy(selectAccessibleServices(database, user, homeId), remoteId);
      await appendAuditEntry(database, {
        homeId,
        serviceId: remoteId,
        userId: user.id,
        action: purpose === 'open' ? 'open' : 'download',
        serverTime: clock.now(),
      });
      return copy;
    },
  });
}
