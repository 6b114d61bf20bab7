import {
  accountDeletionSchema,
  authResponseSchema,
  refreshRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
  tokenPairSchema,
} from '@ironweek/core/accounts/credentials';
import { profileUpdateSchema, userSchema } from '@ironweek/core/accounts/user';
import { noContentResponse } from '../../common/route-schemas';
import type { ServerModule } from '../../server-module';
import { getClientAddress } from '../rate-limits/client-address';
import { deleteAccount, purgeJob } from './deletion';
import { deleteExpiredLogins, refreshLogin, revokeLogin, revokeUserLogins } from './logins';
import { updateProfile } from './profile';
import { signIn, signUp } from './service';
import { getUser } from './users';

export const accountsModule: ServerModule = {
  jobs: [purgeJob, { name: 'delete-expired-logins', schedule: '20 3 * * *', run: deleteExpiredLogins }],

  registerRoutes(app, context) {
    const { database } = context;

    app.post(
      '/auth/signup',
      { schema: { summary: 'Create an account', body: signUpRequestSchema, response: { 200: authResponseSchema } } },
      (request) => signUp(context, request.body, getClientAddress(request)),
    );

    app.post(
      '/auth/login',
      { schema: { summary: 'Sign in', body: signInRequestSchema, response: { 200: authResponseSchema } } },
      (request) => signIn(context, request.body, getClientAddress(request)),
    );

    app.post(
      '/auth/refresh',
      { schema: { summary: 'Rotate the tokens', body: refreshRequestSchema, response: { 200: tokenPairSchema } } },
      (request) => refreshLogin(context, request.body.refreshToken, getClientAddress(request)),
    );

    app.post(
      '/auth/logout',
      { schema: { summary: 'Sign out this device', body: refreshRequestSchema, response: noContentResponse } },
      async (request, reply) => {
        await revokeLogin(database, request.body.refreshToken);
        return reply.code(204).send();
      },
    );

    app.get('/me', { schema: { summary: 'Get the account', response: { 200: userSchema } } }, (request) =>
      getUser(database, request.user.id),
    );

    app.patch(
      '/me',
      { schema: { summary: 'Update the profile', body: profileUpdateSchema, response: { 200: userSchema } } },
      (request) => updateProfile(database, request.user.id, request.body),
    );

    app.delete(
      '/me/other-logins',
      { schema: { summary: 'Sign out every other device', response: noContentResponse } },
      async (request, reply) => {
        await revokeUserLogins(database, request.user.id, request.user.loginId);
        return reply.code(204).send();
      },
    );

    app.delete(
      '/me',
      { schema: { summary: 'Delete the account', body: accountDeletionSchema, response: noContentResponse } },
      async (request, reply) => {
        await deleteAccount(context, request.user.id);
        return reply.code(204).send();
      },
    );
  },
};
