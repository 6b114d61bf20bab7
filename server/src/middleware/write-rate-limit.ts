import { consumeRateLimit, type RateLimit } from '../modules/rate-limits/service';
import type { ServerContext } from '../server-context';
import type { ApiServer } from '../server-module';
import { publicRoutes } from './authentication';

export const WRITE_LIMIT: RateLimit = { name: 'write', maxAttempts: 20_000, windowSec: 3600 };

/** Includes the routes that end logins, so that a stolen token cannot keep the owner from revoking it. */
const exemptRoutes = new Set([...publicRoutes, 'DELETE /me', 'DELETE /me/other-logins', 'PUT /me/password']);

/** Counts every write of a user before its body is read. Register it after the authentication. */
export function registerWriteRateLimit(app: ApiServer, context: ServerContext): void {
  app.addHook('onRequest', async (request) => {
    const { method } = request;
    if (
      method === 'GET' ||
      method === 'HEAD' ||
      request.is404 ||
      exemptRoutes.has(`${method} ${request.routeOptions.url}`)
    )
      return;
    await consumeRateLimit(context, WRITE_LIMIT, request.user.id);
  });
}
