import { getOwnerParams, type MatrixRow } from '../matrix-row';
import type { Scenario } from '../scenario';

const READABLE_UNLESS_BLOCKED = { blocked: 404, others: 200 };
const getPostParams = ({ postId }: Scenario) => [postId];
const getReactionParams = ({ postId }: Scenario) => [postId, 'fire'];

export const communityRows: MatrixRow[] = [
  { route: 'GET /feed', statuses: { others: 200 } },
  { route: 'POST /posts', getBody: () => ({ text: 'Leg day' }), statuses: { others: 200 } },
  {
    route: 'POST /posts',
    variant: "with the owner's session",
    getBody: ({ entities }) => ({ sessionId: entities.session.id }),
    statuses: { owner: 200, others: 400 },
  },
  {
    route: 'POST /posts',
    variant: "with the owner's photo",
    getBody: ({ photoUrls }) => ({ photoUrl: photoUrls.unattached }),
    statuses: { owner: 200, others: 400 },
  },
  {
    route: 'POST /posts',
    variant: 'with a plate photo',
    getBody: ({ photoUrls }) => ({ photoUrl: photoUrls.plate }),
    statuses: { others: 400 },
  },
  {
    route: 'POST /posts',
    variant: "with the id of the owner's post",
    getBody: ({ postId }) => ({ id: postId, text: 'Replaced' }),
    statuses: { owner: 200, others: 409 },
  },
  { route: 'GET /posts/:id', getParams: getPostParams, statuses: READABLE_UNLESS_BLOCKED },
  { route: 'DELETE /posts/:id', getParams: getPostParams, statuses: { owner: 204, others: 404 } },
  { route: 'GET /posts/:id/reactions', getParams: getPostParams, statuses: READABLE_UNLESS_BLOCKED },
  { route: 'PUT /posts/:id/reactions/:kind', getParams: getReactionParams, statuses: { blocked: 404, others: 204 } },
  { route: 'DELETE /posts/:id/reactions/:kind', getParams: getReactionParams, statuses: { others: 204 } },
  { route: 'GET /posts/:id/comments', getParams: getPostParams, statuses: READABLE_UNLESS_BLOCKED },
  {
    route: 'POST /posts/:id/comments',
    getParams: getPostParams,
    getBody: () => ({ text: 'Nice lift' }),
    statuses: READABLE_UNLESS_BLOCKED,
  },
  { route: 'DELETE /comments/:id', getParams: ({ commentId }) => [commentId], statuses: { owner: 204, others: 404 } },
  { route: 'GET /me/privacy', statuses: { others: 200 } },
  {
    route: 'PUT /me/privacy',
    getBody: ({ owner }) => ({ userId: owner.id, showPRs: true }),
    statuses: { others: 200 },
  },
  { route: 'GET /users', query: 'query=lifter&limit=100', statuses: { others: 200 } },
  { route: 'GET /users/:id', getParams: getOwnerParams, statuses: READABLE_UNLESS_BLOCKED },
  { route: 'GET /users/:id/posts', getParams: getOwnerParams, statuses: READABLE_UNLESS_BLOCKED },
  { route: 'GET /users/:id/followers', getParams: getOwnerParams, statuses: READABLE_UNLESS_BLOCKED },
  { route: 'GET /users/:id/following', getParams: getOwnerParams, statuses: READABLE_UNLESS_BLOCKED },
  { route: 'PUT /follows/:userId', getParams: getOwnerParams, statuses: { owner: 400, blocked: 404, others: 204 } },
  { route: 'DELETE /follows/:userId', getParams: getOwnerParams, statuses: { others: 204 } },
  { route: 'GET /blocks', statuses: { others: 200 } },
  { route: 'PUT /blocks/:userId', getParams: getOwnerParams, statuses: { owner: 400, others: 204 } },
  { route: 'DELETE /blocks/:userId', getParams: getOwnerParams, statuses: { others: 204 } },
];
