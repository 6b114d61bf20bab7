import { authResponseSchema, passwordChangeSchema } from '@ironweek/core/accounts/credentials';
import {
  passwordResetAvailabilitySchema,
  passwordResetSchema,
  resetCodeRequestSchema,
} from '@ironweek/core/accounts/password-reset';
import { noContentResponse } from '../../common/route-schemas';
import type { ServerModule } from '../../server-module';
import { getClientAddress } from '../rate-limits/client-address';
import { resetMailJob } from './reset-mail-job';
import { changePassword, requestResetCode, resetPassword } from './service';

export const passwordsModule: ServerModule = {
  jobs: [resetMailJob],

  registerRoutes(app, context) {
    app.put(
      '/me/password',
      { schema: { summary: 'Change the password', body: passwordChangeSchema, response: noContentResponse } },
      async (request, reply) => {
        await changePassword(context, request.user, request.body);
        return reply.code(204).send();
      },
    );

    app.get(
      '/auth/password-reset',
      {
        schema: {
          summary: 'Check whether reset codes can be mailed',
          response: { 200: passwordResetAvailabilitySchema },
        },
      },
      () => ({ available: context.adapters.mailer !== undefined }),
    );

    app.post(
      '/auth/password-reset/codes',
      {
        schema: { summary: 'Request a reset code by mail', body: resetCodeRequestSchema, response: noContentResponse },
      },
      async (request, reply) => {
        await requestResetCode(context, request.body.email, getClientAddress(request));
        return reply.code(204).send();
      },
    );

    app.post(
      '/auth/password-reset',
      {
        schema: {
          summary: 'Reset the password with a code',
          body: passwordResetSchema,
          response: { 200: authResponseSchema },
        },
      },
      (request) => resetPassword(context, request.body, getClientAddress(request)),
    );
  },
};
