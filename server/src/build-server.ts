import Fastify, { LogController } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Config } from './config/config';
import { configureConnection, connectDatabase } from './database/database';
import { createJobQueue } from './jobs/job-queue';
import { registerAuthentication } from './middleware/authentication';
import { registerBodyParsers } from './middleware/body-parsers';
import { handleError, handleUnknownRoute } from './middleware/error-handler';
import { registerRequestLogging, serializeError } from './middleware/logging';
import { registerOpenApi } from './middleware/openapi';
import { compileRequestValidator } from './middleware/request-validation';
import { compileResponseSerializer } from './middleware/response-serialization';
import { registerSecurityHeaders } from './middleware/security-headers';
import { registerWriteRateLimit } from './middleware/write-rate-limit';
import { serverModules } from './modules/registry';
import type { ServerAdapters, ServerContext } from './server-context';
import type { ApiServer } from './server-module';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
const REQUEST_TIMEOUT_MS = 300_000;
/** A new database connection must prepare and plan every statement again. */
const IDLE_CONNECTION_TIMEOUT_MS = 300_000;

declare module 'fastify' {
  interface FastifyInstance {
    context: ServerContext;
  }
}

export interface ServerOptions {
  config: Config;
  adapters: ServerAdapters;
  /** Receives the log's lines instead of standard output. */
  logStream?: { write(line: string): void };
}

/** Builds the API on a database that `prepareDatabase` has migrated. `close()` drains requests, jobs and the pool. */
export async function buildServer({ config, adapters, logStream }: ServerOptions): Promise<ApiServer> {
  const app: ApiServer = Fastify({
    logger: { level: config.LOG_LEVEL, serializers: { err: serializeError }, stream: logStream },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUSTED_PROXIES,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A request that arrives during shutdown is served, and its connection is then closed.
    return503OnClosing: false,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  const database = connectDatabase(config.DATABASE_URL, {
    max: config.DATABASE_POOL_SIZE,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    onConnect: configureConnection,
  });
  const jobQueue = createJobQueue(database, config.RUN_JOBS);
  const context: ServerContext = { config, adapters, database, jobQueue, logger: app.log, modules: serverModules };
  app.decorate('context', context);
  app.addHook('onReady', () => jobQueue.start(context));
  app.addHook('preClose', async () => {
    // A connection that is busy now would otherwise stay open after its response, and delay the shutdown.
    app.server.keepAliveTimeout = 1;
  });
  app.addHook('onClose', () => jobQueue.stop().finally(() => database.$client.end()));

  app.setValidatorCompiler(compileRequestValidator);
  app.setSerializerCompiler(compileResponseSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  registerRequestLogging(app);
  await registerSecurityHeaders(app, config);
  registerAuthentication(app, context);
  registerWriteRateLimit(app, context);
  await registerBodyParsers(app);
  await registerOpenApi(app);

  for (const serverModule of serverModules) {
    await app.register(async (scope: ApiServer) => serverModule.registerRoutes?.(scope, context));
  }
  return app;
}
