import type { ApiServer } from '../server-module';

interface SerializedError {
  [key: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** Keeps an error's type, code and stack frames. Messages are dropped, because they quote inputs and SQL parameters. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    message: 'code' in error ? String(error.code) : '',
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
    constraint: 'constraint' in error ? error.constraint : undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs one line per request, with the route's pattern instead of its URL. */
export function registerRequestLogging(app: ApiServer): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, durationMs }, 'request completed');
    done();
  });
}
