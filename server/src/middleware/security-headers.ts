import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { Config } from '../config/config';
import type { ApiServer } from '../server-module';

const PREFLIGHT_MAX_AGE_SEC = 86_400;

export async function registerSecurityHeaders(app: ApiServer, config: Config): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] } },
  });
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
