import { inviteCodeInputSchema, inviteCodeSchema } from '@ironweek/core/coach/invite-codes';
import { createPageSchema, pageQuerySchema } from '@ironweek/core/common/pagination';
import { noContentResponse } from '../../common/route-schemas';
import type { ServerContext } from '../../server-context';
import type { ApiServer } from '../../server-module';
import { consumeRateLimit } from '../rate-limits/service';
import { requireEnrollment } from './enrollment';
import { createInviteCode, listInviteCodes, revokeInviteCode } from './invite-codes';
import { CODE_CREATION_LIMIT } from './rate-limits';

export function registerInviteCodeRoutes(app: ApiServer, context: ServerContext): void {
  const { database } = context;

  app.post(
    '/coach/invite-codes',
    {
      onRequest: requireEnrollment,
      schema: { summary: 'Create an invitation code', response: { 200: inviteCodeSchema } },
    },
    async ({ user }) => {
      await consumeRateLimit(context, CODE_CREATION_LIMIT, user.id);
      return createInviteCode(database, user.id);
    },
  );

  app.get(
    '/coach/invite-codes',
    {
      onRequest: requireEnrollment,
      schema: {
        summary: 'List the valid invitation codes, newest first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(inviteCodeSchema) },
      },
    },
    ({ user, query }) => listInviteCodes(database, user.id, query),
  );

  app.delete(
    '/coach/invite-codes/:code',
    {
      onRequest: requireEnrollment,
      schema: { summary: 'Revoke an invitation code', params: inviteCodeInputSchema, response: noContentResponse },
    },
    async ({ user, params }, reply) => {
      await revokeInviteCode(database, user.id, params.code);
      return reply.code(204).send();
    },
  );
}
