import { createPageSchema, pageQuerySchema } from '@ironweek/core/common/pagination';
import {
  accountStandingSchema,
  moderationActionSchema,
  moderationCaseSchema,
  moderationRequestSchema,
  reportRequestSchema,
  reportSchema,
} from '@ironweek/core/moderation/schemas';
import { ApiError } from '../../common/api-error';
import type { Database } from '../../database/database';
import type { ApiServer, ServerModule } from '../../server-module';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service';
import { applyModerationAction, listModerationActions, listSuspensions } from './actions';
import { listModerationCases } from './queue';
import { createReport, removeUserFromReports } from './reports';
import { findSuspension } from './suspension';

const REPORT_LIMIT: RateLimit = { name: 'report', maxAttempts: 30, windowSec: 3600 };
const actionListSchemas = { querystring: pageQuerySchema, response: { 200: createPageSchema(moderationActionSchema) } };

function registerStaffRoutes(app: ApiServer, database: Database): void {
  app.addHook('onRequest', async ({ user }) => {
    if (user.role === 'staff' && user.status === 'active') return;
    throw new ApiError('forbidden', 'moderation requires an active account with the role staff');
  });

  app.get(
    '/moderation/queue',
    {
      schema: {
        summary: 'List open reports by target',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(moderationCaseSchema) },
      },
    },
    ({ user, query }) => listModerationCases(database, user.id, query),
  );

  app.post(
    '/moderation/actions',
    {
      schema: {
        summary: 'Dismiss, hide, restore, suspend or reinstate',
        body: moderationRequestSchema,
        response: { 200: moderationActionSchema },
      },
    },
    ({ user, body }) => applyModerationAction(database, user.id, body),
  );

  app.get('/moderation/actions', { schema: { summary: 'List the audit trail', ...actionListSchemas } }, ({ query }) =>
    listModerationActions(database, query),
  );

  app.get(
    '/moderation/suspensions',
    { schema: { summary: 'List current suspensions', ...actionListSchemas } },
    ({ query }) => listSuspensions(database, query),
  );
}

export const moderationModule: ServerModule = {
  handleAccountDeletion: removeUserFromReports,

  async registerRoutes(app, context) {
    const { database } = context;

    app.post(
      '/reports',
      {
        schema: {
          summary: 'Report a post, comment or user',
          body: reportRequestSchema,
          response: { 200: reportSchema },
        },
      },
      async ({ user, body }) => {
        await consumeRateLimit(context, REPORT_LIMIT, user.id);
        return createReport(database, user, body);
      },
    );

    app.get(
      '/me/standing',
      { schema: { summary: 'Get the reason of a suspension', response: { 200: accountStandingSchema } } },
      async ({ user }) => ({ suspension: await findSuspension(database, user) }),
    );

    await app.register(async (scope: ApiServer) => registerStaffRoutes(scope, database));
  },
};
