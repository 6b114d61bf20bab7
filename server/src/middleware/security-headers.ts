import cors from '@fastify/cors';
import helmet from 'helmet';
import type { Config } from '../config/config';
import type { ApiServer } from '../server-module';

const PREFLIGHT_MAX_AGE_SEC = 86_400;

export async function registerSecurityHeaders(app: ApiServer, config: Config): Promise<void> {
  // @fastify/helmet would build this middleware again for every request.
  const setHelmetHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] } },
  });
  app.addHook('onRequest', (request, reply, done) => setHelmetHeaders(request.raw, reply.raw, () => done()));
  await app.register(cors, {
    origin: config.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'retry-after'],
    maxAge: PREFLIGHT_MAX_AGE_SEC,
    strictPreflight: false,
  });
  // Keeps responses out of the phone's HTTP cache. A route that serves cacheable files overrides the header.
  app.addHook('onRequest', (_request, reply, done) => {
    void reply.header('cache-control', 'no-store');
    done();
  });
}
