import { homeQuerySchema } from '@/shared/contract/common';
import { ruleSetSchema } from '@/shared/rules/ruleSet';
import { assertHomeMember } from '../auth/access';
import { getRuleSet } from '../homes/ruleSets';
import type { ApiServer } from '../http/apiServer';
import type { ServerContext } from '../serverContext';

export function registerRuleRoutes(server: ApiServer, { database }: ServerContext): void {
  server.get('/rules', {
    schema: {
      summary: "Get the home's rule set",
      querystring: homeQuerySchema,
      response: { 200: ruleSetSchema },
    },
    handler: async ({ user, query }) => {
      assertHomeMember(user, query.homeId);
      return getRuleSet(database, query.homeId);
    },
  });
}
