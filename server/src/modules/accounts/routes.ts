import {
  authResponseSchema,
  refreshRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
  tokenPairSchema,
} from '@ironweek/core/accounts/credentials';
import { profileUpdateSchema, userSchema } from '@ironweek/core/accounts/user';
import { noContentResponse } from '../../common/route-schemas';
import type { ServerModule } from '../../server-module';
import { deleteExpiredLogins, refreshLogin, revokeLogin } from './logins';
import { signIn, signUp } from './service';
import { getUser, updateUser } from './users';

export const accountsModule: ServerModule = {
  jobs: [{ name: 'delete-expired-logins', schedule: '20 3 * * *', run: deleteExpiredLogins }],

  registerRoutes(app, context) {
    const { database } = context;

    app.post(
      '/auth/signup',
      { schema: { summary: 'Create an account', body: signUpRequestSchema, response: { 200: authResponseSchema } } },
      (request) => signUp(context, request.body, request.ip),
    );

    app.post(
      '/auth/login',
      { schema: { summary: 'Sign in', body: signInRequestSchema, response: { 200: authResponseSchema } } },
      (request) => signIn(context, request.body, request.ip),
    );

    app.post(
      '/auth/refresh',
      { schema: { summary: 'Rotate the tokens', body: refreshRequestSchema, response: { 200: tokenPairSchema } } },
      (request) => refreshLogin(context, request.body.refreshToken),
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
      {
        schema: {
          summary: 'Update the profile',
          body: profileUpdateSchema.omit({ avatarUrl: true }),
          response: { 200: userSchema },
        },
      },
      (request) => updateUser(database, request.user.id, request.body),
    );
  },
};
