import swagger from '@fastify/swagger';
import { problemSchema } from '@grocery/core/wire/problem';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import type { Routes } from './routes';

/** Serves a description of every route that is added after this call. */
export async function describeRoutes(app: Routes): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Grocery Deals Planner', version: '1.0.0' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(route) {
      const response = Object.assign({ default: problemSchema }, route.schema.response);
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
    transformObject: jsonSchemaTransformObject,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
