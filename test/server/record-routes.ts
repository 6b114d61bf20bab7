import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { FastifyInstance, RouteOptions } from 'fastify';

/** Returns an array that receives every route of the next server, including those hidden from the OpenAPI document. */
export function recordRoutesOfNextServer(): RouteOptions[] {
  const routes: RouteOptions[] = [];
  function addRouteHook(message: unknown): void {
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', (route) => void routes.push(route));
    unsubscribe('fastify.initialization', addRouteHook);
  }
  subscribe('fastify.initialization', addRouteHook);
  return routes;
}
