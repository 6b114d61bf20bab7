import {
  assignedRoutineSchema,
  assignmentRequestSchema,
  clientSchema,
  listedClientSchema,
} from '@ironweek/core/coach/clients';
import { createPageSchema, pageQuerySchema } from '@ironweek/core/common/pagination';
import { idParamsSchema, noContentResponse } from '../../common/route-schemas';
import type { ServerContext } from '../../server-context';
import type { ApiServer } from '../../server-module';
import { consumeRateLimit } from '../rate-limits/service';
import { buildEntitySchemas, presentEntity } from '../sync/route-schemas';
import { assignRoutine, listAssignedRoutines } from './assignments';
import { requireClientAccess } from './client-access';
import { getClient, listClients } from './clients';
import { requireEnrollment } from './enrollment';
import { endLink } from './links';
import { ASSIGNMENT_LIMIT } from './rate-limits';

export function registerClientRoutes(app: ApiServer, context: ServerContext): void {
  const { database } = context;

  app.get(
    '/coach/clients',
    {
      onRequest: requireEnrollment,
      schema: {
        summary: 'List the clients by name, with the recent training of those who share it',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(listedClientSchema) },
      },
    },
    ({ user, query }) => listClients(database, user.id, query),
  );

  app.get(
    '/coach/clients/:id',
    { schema: { summary: "Get a client's name and scopes", params: idParamsSchema, response: { 200: clientSchema } } },
    ({ user, params }) => getClient(database, user.id, params.id),
  );

  app.delete(
    '/coach/clients/:id',
    { schema: { summary: 'Remove a client', params: idParamsSchema, response: noContentResponse } },
    async ({ user, params }, reply) => {
      await requireClientAccess(database, user, params.id, 'client');
      await endLink(database, params.id, user.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/coach/clients/:id/routines',
    {
      schema: {
        summary: "Assign one of the caller's routines; returns the client's copy, which a repeated assignment updates",
        params: idParamsSchema,
        body: assignmentRequestSchema,
        response: { 200: buildEntitySchemas('routine').entityResponse },
      },
    },
    async ({ user, params, body }) => {
      await consumeRateLimit(context, ASSIGNMENT_LIMIT, user.id);
      return presentEntity('routine', params.id, await assignRoutine(context, user, params.id, body.routineId));
    },
  );

  app.get(
    '/coach/clients/:id/routines',
    {
      schema: {
        summary: "List which of the caller's routines were assigned to a client, latest first",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(assignedRoutineSchema) },
      },
    },
    async ({ user, params, query }) => {
      await requireClientAccess(database, user, params.id, 'routine_assignment');
      return listAssignedRoutines(database, user.id, params.id, query);
    },
  );
}
