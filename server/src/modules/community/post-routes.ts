import { createPageSchema, pageQuerySchema } from '@ironweek/core/common/pagination';
import {
  commentRequestSchema,
  commentSchema,
  postRequestSchema,
  postSchema,
  reactionKindSchema,
} from '@ironweek/core/community/posts';
import { idParamsSchema, noContentResponse } from '../../common/route-schemas';
import type { ServerContext } from '../../server-context';
import type { ApiServer } from '../../server-module';
import { refuseSuspendedUser } from '../moderation/suspension';
import { consumeRateLimit } from '../rate-limits/service';
import { createComment, deleteComment, listComments } from './comments';
import { listFeed } from './feed';
import { addReaction, createPost, deletePost, getPost, listUserPosts, removeReaction } from './posts';
import { COMMENT_LIMIT, POST_LIMIT, REACTION_LIMIT } from './rate-limits';

const postListSchemas = { querystring: pageQuerySchema, response: { 200: createPageSchema(postSchema) } };
const deletionSchemas = { params: idParamsSchema, response: noContentResponse };
const reactionSchemas = { params: idParamsSchema.extend({ kind: reactionKindSchema }), response: noContentResponse };

export function registerPostRoutes(app: ApiServer, context: ServerContext): void {
  const { database } = context;

  app.get('/feed', { schema: { summary: 'List own and followed posts', ...postListSchemas } }, ({ user, query }) =>
    listFeed(database, user.id, query),
  );

  app.get(
    '/users/:id/posts',
    { schema: { summary: "List a user's posts", params: idParamsSchema, ...postListSchemas } },
    ({ user, params, query }) => listUserPosts(database, user, params.id, query),
  );

  app.post(
    '/posts',
    { schema: { summary: 'Publish a post', body: postRequestSchema, response: { 200: postSchema } } },
    async ({ user, body }) => {
      await refuseSuspendedUser(database, user);
      await consumeRateLimit(context, POST_LIMIT, user.id);
      return createPost(database, user.id, body);
    },
  );

  app.get(
    '/posts/:id',
    { schema: { summary: 'Get a post', params: idParamsSchema, response: { 200: postSchema } } },
    ({ user, params }) => getPost(database, user.id, params.id),
  );

  app.delete('/posts/:id', { schema: { summary: 'Delete a post', ...deletionSchemas } }, async (request, reply) => {
    await deletePost(database, request.user.id, request.params.id);
    return reply.code(204).send();
  });

  app.put(
    '/posts/:id/reactions/:kind',
    { schema: { summary: 'React to a post', ...reactionSchemas } },
    async ({ user, params }, reply) => {
      await consumeRateLimit(context, REACTION_LIMIT, user.id);
      await addReaction(context, user, params.id, params.kind);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/posts/:id/reactions/:kind',
    { schema: { summary: 'Remove a reaction', ...reactionSchemas } },
    async ({ user, params }, reply) => {
      await removeReaction(database, user.id, params.id, params.kind);
      return reply.code(204).send();
    },
  );

  app.get(
    '/posts/:id/comments',
    {
      schema: {
        summary: "List a post's comments",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(commentSchema) },
      },
    },
    ({ user, params, query }) => listComments(database, user, params.id, query),
  );

  app.post(
    '/posts/:id/comments',
    {
      schema: {
        summary: 'Comment on a post',
        params: idParamsSchema,
        body: commentRequestSchema,
        response: { 200: commentSchema },
      },
    },
    async ({ user, params, body }) => {
      await refuseSuspendedUser(database, user);
      await consumeRateLimit(context, COMMENT_LIMIT, user.id);
      return createComment(context, user, params.id, body);
    },
  );

  app.delete(
    '/comments/:id',
    { schema: { summary: 'Delete a comment', ...deletionSchemas } },
    async ({ user, params }, reply) => {
      await deleteComment(database, user.id, params.id);
      return reply.code(204).send();
    },
  );
}
