import { scheduleQuerySchema, scheduleResponseSchema } from '@/shared/contract/schedule';
import { selectAccessibleServices } from '../auth/access';
import { getRuleSet } from '../homes/ruleSets';
import type { ApiServer } from '../http/apiServer';
import type { ServerContext } from '../serverContext';
import { listSchedule } from '../services/listSchedule';

export function registerScheduleRoutes(server: ApiServer, { database }: ServerContext): void {
  server.get('/schedule', {
    schema: {
      summary: "List transfers and funerals between two dates in the home's time zone",
      querystring: scheduleQuerySchema,
      response: { 200: scheduleResponseSchema },
    },
    handler: async ({ user, query: { homeId, from, to } }) => {
      const services = selectAccessibleServices(database, user, homeId);
      const { timeZone } = await getRuleSet(database, homeId);
      return listSchedule(services, { from, to, timeZone });
    },
  });
}
