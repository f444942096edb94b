import swagger from '@fastify/swagger';
import { refusalSchema } from '@waybills/domain';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Serves an OpenAPI document made from the schemas of the routes that are added after this. */
export async function describeApi(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Waybills', version: '1' },
      components: {
        securitySchemes: {
          bearer: { type: 'http', scheme: 'bearer', description: 'An access token, or a service key for /integration' },
        },
      },
      security: [{ bearer: [] }],
    },
    transform: ({ schema, ...route }) =>
      jsonSchemaTransform({
        ...route,
        schema: { ...schema, response: { ...(schema?.response as object), '4XX': refusalSchema } },
      }),
  });
  api.get('/openapi.json', { schema: { summary: 'This document', security: [] } }, () => api.swagger());
}
