import { uuidSchema } from '@ironweek/core/common/field-schemas';
import { createPageSchema, pageQuerySchema } from '@ironweek/core/common/pagination';
import { FOLLOW_LISTS, listedPersonSchema, peopleSearchSchema, personSchema } from '@ironweek/core/community/people';
import { privacySettingsSchema, publicProfileSchema } from '@ironweek/core/community/profile';
import { z } from 'zod';
import { idParamsSchema, noContentResponse } from '../../common/route-schemas';
import type { ServerContext } from '../../server-context';
import type { ApiServer } from '../../server-module';
import { consumeRateLimit } from '../rate-limits/service';
import { listBlockedUsers, listFollows, listReactors, searchPeople } from './people';
import { getPrivacySettings, getPublicProfile, updatePrivacySettings } from './profiles';
import { FOLLOW_LIMIT, PEOPLE_SEARCH_LIMIT } from './rate-limits';
import { blockUser, followUser, unblockUser, unfollowUser } from './relationships';

const peopleResponse = { 200: createPageSchema(listedPersonSchema) };
const peopleListSchemas = { params: idParamsSchema, querystring: pageQuerySchema, response: peopleResponse };
const privacyResponse = { 200: privacySettingsSchema.extend({ userId: z.string() }) };
const relationshipSchemas = { params: z.object({ userId: uuidSchema }), response: noContentResponse };

export function registerPeopleRoutes(app: ApiServer, context: ServerContext): void {
  const { database } = context;

  app.get('/me/privacy', { schema: { summary: 'Get the privacy settings', response: privacyResponse } }, ({ user }) =>
    getPrivacySettings(database, user.id),
  );

  app.put(
    '/me/privacy',
    {
      schema: { summary: 'Change privacy settings', body: privacySettingsSchema.partial(), response: privacyResponse },
    },
    ({ user, body }) => updatePrivacySettings(database, user.id, body),
  );

  app.get(
    '/users',
    { schema: { summary: 'Find users by name', querystring: peopleSearchSchema, response: peopleResponse } },
    async ({ user, query }) => {
      await consumeRateLimit(context, PEOPLE_SEARCH_LIMIT, user.id);
      return searchPeople(database, user.id, query);
    },
  );

  app.get(
    '/users/:id',
    { schema: { summary: 'Get a public profile', params: idParamsSchema, response: { 200: publicProfileSchema } } },
    ({ user, params }) => getPublicProfile(database, user, params.id),
  );

  for (const list of FOLLOW_LISTS) {
    app.get(
      `/users/:id/${list}`,
      { schema: { summary: `Get a user's ${list} list`, ...peopleListSchemas } },
      ({ user, params, query }) => listFollows(database, user, params.id, list, query),
    );
  }

  app.get(
    '/posts/:id/reactions',
    { schema: { summary: 'List the users who reacted to a post', ...peopleListSchemas } },
    ({ user, params, query }) => listReactors(database, user, params.id, query),
  );

  app.put(
    '/follows/:userId',
    { schema: { summary: 'Follow a user', ...relationshipSchemas } },
    async ({ user, params }, reply) => {
      await consumeRateLimit(context, FOLLOW_LIMIT, user.id);
      await followUser(context, user, params.userId);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/follows/:userId',
    { schema: { summary: 'Unfollow a user', ...relationshipSchemas } },
    async ({ user, params }, reply) => {
      await unfollowUser(database, user.id, params.userId);
      return reply.code(204).send();
    },
  );

  app.get(
    '/blocks',
    {
      schema: {
        summary: 'List blocked users',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(personSchema) },
      },
    },
    ({ user, query }) => listBlockedUsers(database, user.id, query),
  );

  app.put(
    '/blocks/:userId',
    { schema: { summary: 'Block a user', ...relationshipSchemas } },
    async ({ user, params }, reply) => {
      await blockUser(context, user.id, params.userId);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/blocks/:userId',
    { schema: { summary: 'Unblock a user', ...relationshipSchemas } },
    async ({ user, params }, reply) => {
      await unblockUser(database, user.id, params.userId);
      return reply.code(204).send();
    },
  );
}
