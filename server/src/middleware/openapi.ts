import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@ironweek/core/errors/error-codes';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import packageManifest from '../../package.json' with { type: 'json' };
import type { ApiServer } from '../server-module';
import { publicRoutes } from './authentication';

/** Serves `GET /openapi.json`, generated from the schemas of the routes registered afterwards. */
export async function registerOpenApi(app: ApiServer): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Ironweek API', version: packageManifest.version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) => {
      const { schema: { produces = ['application/json'], ...schema } = {}, route, url } = document;
      const security = publicRoutes.has(`${String(route.method)} ${url}`) ? [] : [{ accessToken: [] }];
      const content = Object.fromEntries(produces.map((contentType) => [contentType, { schema: z.unknown() }]));
      const response = Object.assign({ default: errorResponseSchema }, schema.response ?? { 200: { content } });
      const body = schema.consumes?.includes('multipart/form-data') ? z.object({ file: z.file() }) : schema.body;
      return jsonSchemaTransform({ ...document, schema: { ...schema, body, security, response } });
    },
  });
  app.get('/openapi.json', { schema: { summary: 'Get this document' } }, () => app.swagger());
}
