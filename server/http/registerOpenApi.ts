import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { errorResponseSchema } from '@/shared/contract/common';
import type { ApiServer } from './apiServer';

const errorResponse = {
  description: 'A refusal or a failure',
  content: { 'application/json': { schema: errorResponseSchema } },
};

/** Serves a document generated from the schemas of the routes that are registered afterwards. */
export async function registerOpenApi(server: ApiServer): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Cipresso office API', version: '1' },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: (route) => {
      const response = { ...(route.schema.response as object), default: errorResponse };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });
  server.get('/openapi.json', {
    schema: { summary: 'Get this document' },
    handler: async () => server.swagger(),
  });
}
