import { inviteCodeInputSchema } from '@ironweek/core/coach/invite-codes';
import { coachLinkSchema, consentSchema } from '@ironweek/core/coach/links';
import { noContentResponse } from '../../common/route-schemas';
import type { ServerContext } from '../../server-context';
import type { ApiServer } from '../../server-module';
import { getClientAddress } from '../rate-limits/client-address';
import { consumeRateLimit, refundRateLimit } from '../rate-limits/service';
import { disconnectCoach, enterInviteCode, getLink, saveConsent } from './links';
import { FAILED_CODE_ADDRESS_LIMIT, FAILED_CODE_USER_LIMIT } from './rate-limits';

const response = { 200: coachLinkSchema };

/** The trainee's routes. */
export function registerLinkRoutes(app: ApiServer, context: ServerContext): void {
  const { database } = context;

  app.post(
    '/coach/link',
    {
      schema: {
        summary: 'Enter an invitation code; the link then awaits consent',
        body: inviteCodeInputSchema,
        response,
      },
    },
    async (request) => {
      const { user, body } = request;
      const address = getClientAddress(request);
      await consumeRateLimit(context, FAILED_CODE_USER_LIMIT, user.id);
      await consumeRateLimit(context, FAILED_CODE_ADDRESS_LIMIT, address);
      const link = await enterInviteCode(database, user, body.code);
      await refundRateLimit(context, FAILED_CODE_USER_LIMIT, user.id);
      await refundRateLimit(context, FAILED_CODE_ADDRESS_LIMIT, address);
      return link;
    },
  );

  app.get(
    '/coach/link',
    { schema: { summary: 'Get the active coach link, or else the latest', response } },
    ({ user }) => getLink(database, user.id),
  );

  app.put(
    '/coach/link/scopes',
    { schema: { summary: 'Consent to a coach, or change the scopes', body: consentSchema, response } },
    ({ user, body }) => saveConsent(context, user.id, body),
  );

  app.delete(
    '/coach/link',
    { schema: { summary: 'Disconnect from the coach', response: noContentResponse } },
    async ({ user }, reply) => {
      await disconnectCoach(database, user.id);
      return reply.code(204).send();
    },
  );
}
