import type { MatrixRow } from '../matrix-row';

export const notificationRows: MatrixRow[] = [
  { route: 'GET /notifications', statuses: { others: 200 } },
  { route: 'GET /notifications/unread-count', statuses: { others: 200 } },
  {
    route: 'POST /notifications/read',
    getBody: () => ({ until: new Date().toISOString() }),
    statuses: { others: 200 },
  },
  { route: 'GET /me/notification-settings', statuses: { others: 200 } },
  { route: 'PUT /me/notification-settings', getBody: () => ({ follow: false }), statuses: { others: 200 } },
  {
    route: 'PUT /me/device-token',
    getBody: ({ actor }) => ({ token: actor, platform: 'ios' }),
    statuses: { others: 204 },
  },
];
