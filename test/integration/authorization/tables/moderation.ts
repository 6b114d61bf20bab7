import type { MatrixRow } from '../matrix-row';

const STAFF_ONLY = { staff: 200, others: 403 };

export const moderationRows: MatrixRow[] = [
  {
    route: 'POST /reports',
    getBody: ({ postId }) => ({ targetType: 'post', targetId: postId, reason: 'spam' }),
    statuses: { owner: 400, blocked: 404, others: 200 },
  },
  { route: 'GET /me/standing', statuses: { others: 200 } },
  { route: 'GET /moderation/queue', query: 'limit=100', statuses: STAFF_ONLY },
  { route: 'GET /moderation/actions', statuses: STAFF_ONLY },
  { route: 'GET /moderation/suspensions', statuses: STAFF_ONLY },
  {
    route: 'POST /moderation/actions',
    getBody: ({ postId }) => ({ targetType: 'post', targetId: postId, action: 'hide' }),
    statuses: STAFF_ONLY,
    writer: 'staff',
  },
];
