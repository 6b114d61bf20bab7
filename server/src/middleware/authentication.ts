import { authenticateRequest, type AuthenticatedUser } from '../modules/accounts/authenticate-request';
import type { ServerContext } from '../server-context';
import type { ApiServer } from '../server-module';

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller. Set on every route except those in `publicRoutes`. */
    user: AuthenticatedUser;
  }
}

/** The only routes that answer without an access token. */
export const publicRoutes: ReadonlySet<string> = new Set([
  'GET /health',
  'GET /openapi.json',
  'GET /exercises/:exerciseId/animation.json',
  'POST /auth/signup',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/logout',
  'GET /auth/password-reset',
  'POST /auth/password-reset',
  'POST /auth/password-reset/codes',
]);

/** Authenticates before the body is read, so an anonymous caller cannot make the server parse one. */
export function registerAuthentication(app: ApiServer, context: ServerContext): void {
  app.decorateRequest('user');
  app.addHook('onRequest', async (request) => {
    const method = request.method === 'HEAD' ? 'GET' : request.method;
    if (request.is404 || publicRoutes.has(`${method} ${request.routeOptions.url}`)) return;
    request.user = await authenticateRequest(context, request.headers.authorization);
  });
}
