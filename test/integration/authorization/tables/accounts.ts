import { randomUUID } from 'node:crypto';
import { buildFakeReceipt } from '../../../fakes/fake-receipts';
import { TEST_PASSWORD } from '../../../server/test-user';
import type { MatrixRow } from '../matrix-row';
import type { Scenario } from '../scenario';

const OTHER_PASSWORD = 'press-row-chin-up';
const getTokenBody = ({ caller }: Scenario) => ({ refreshToken: caller?.refreshToken ?? 'unknown-token' });

export const accountRows: MatrixRow[] = [
  { route: 'GET /health', statuses: { anonymous: 200, others: 200 } },
  { route: 'GET /openapi.json', statuses: { anonymous: 200, others: 200 } },
  {
    route: 'POST /auth/signup',
    getBody: ({ owner }) => ({
      email: owner.email,
      password: OTHER_PASSWORD,
      displayName: 'Sam',
      disclaimerAccepted: true,
    }),
    statuses: { anonymous: 409, others: 409 },
  },
  {
    route: 'POST /auth/login',
    getBody: ({ actor, owner }) => ({
      email: owner.email,
      password: actor === 'owner' ? TEST_PASSWORD : OTHER_PASSWORD,
    }),
    statuses: { owner: 200, others: 401 },
  },
  { route: 'POST /auth/refresh', getBody: getTokenBody, statuses: { others: 200 } },
  { route: 'POST /auth/logout', getBody: getTokenBody, statuses: { anonymous: 204, others: 204 } },
  { route: 'GET /auth/password-reset', statuses: { anonymous: 200, others: 200 } },
  {
    route: 'POST /auth/password-reset/codes',
    getBody: ({ owner }) => ({ email: owner.email }),
    statuses: { anonymous: 204, others: 204 },
  },
  {
    route: 'POST /auth/password-reset',
    getBody: ({ owner }) => ({ email: owner.email, code: '00000000', newPassword: OTHER_PASSWORD }),
    statuses: { anonymous: 400, others: 400 },
  },
  { route: 'GET /me', statuses: { others: 200 }, revealsToOwner: ['ownerOnly'] },
  { route: 'PATCH /me', getBody: ({ owner }) => ({ id: owner.id, displayName: 'Renamed' }), statuses: { others: 200 } },
  {
    route: 'PATCH /me',
    variant: "with the owner's photo",
    getBody: ({ photoUrls }) => ({ avatarUrl: photoUrls.unattached }),
    statuses: { owner: 200, others: 400 },
  },
  { route: 'DELETE /me', getBody: () => ({ confirmation: 'DELETE' }), statuses: { others: 204 } },
  { route: 'DELETE /me/other-logins', statuses: { others: 204 } },
  {
    route: 'PUT /me/password',
    getBody: () => ({ currentPassword: TEST_PASSWORD, newPassword: OTHER_PASSWORD }),
    statuses: { others: 204 },
  },
  { route: 'POST /me/premium', getBody: () => buildFakeReceipt(randomUUID()), statuses: { others: 200 } },
];
