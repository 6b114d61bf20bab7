import type { ApiClient } from '@ironweek/dev/server/api-client';
import { describe, expect, it, onTestFinished } from 'vitest';
import { FakeMailer } from '../../fakes/fake-mailer';
import { fixedPlateEstimator } from '../../fakes/fake-plate-estimators';
import { verifyFakeReceipt } from '../../fakes/fake-receipts';
import { recordRoutesOfNextServer } from '../../server/record-routes';
import { createTestServer } from '../../server/test-server';
import { createTestUser } from '../../server/test-user';
import { ACTORS, type Actor } from './actors';
import { takeSnapshot } from './database-snapshot';
import { canReadMarkers, findMarkerGroups } from './markers';
import type { MatrixRow } from './matrix-row';
import { createScenario, type Scenario } from './scenario';
import { accountRows } from './tables/accounts';
import { catalogRows } from './tables/catalogs';
import { coachRows } from './tables/coach';
import { communityRows } from './tables/community';
import { entityRows } from './tables/entities';
import { mediaRows } from './tables/media';
import { moderationRows } from './tables/moderation';
import { notificationRows } from './tables/notifications';
import { trainingRows } from './tables/training';
import { transferRows } from './tables/transfer';

const ROWS = [
  ...accountRows,
  ...catalogRows,
  ...coachRows,
  ...communityRows,
  ...entityRows,
  ...mediaRows,
  ...moderationRows,
  ...notificationRows,
  ...trainingRows,
  ...transferRows,
];

const routes = recordRoutesOfNextServer();
const server = await createTestServer({
  adapters: {
    mailer: new FakeMailer(),
    plateEstimator: fixedPlateEstimator,
    receiptVerifiers: { app_store: verifyFakeReceipt },
  },
});
const thirdUser = await createTestUser(server);
const scenarios = await Promise.all(ACTORS.map((actor) => createScenario(server, actor, thirdUser)));
const snapshot = await takeSnapshot(server.database);

const isRead = ({ route }: MatrixRow) => route.startsWith('GET');

async function sendRequest(row: MatrixRow, scenario: Scenario) {
  const [method = '', pattern = ''] = row.route.split(' ');
  const params = row.getParams?.(scenario) ?? [];
  const path = pattern.replace(/:\w+/g, (name) => params.shift() ?? expect.unreachable(`getParams lacks ${name}`));
  const send = (scenario.caller ?? server)[method.toLowerCase() as keyof ApiClient];
  const { status, headers, body } = await send(`${path}?${row.query ?? ''}`, await row.getBody?.(scenario));
  const text = Buffer.isBuffer(body) ? await (row.decodeBody?.(body) ?? body.toString()) : JSON.stringify(body);
  return { ...scenario, status, markerGroups: findMarkerGroups(`${JSON.stringify([...headers])} ${text}`) };
}

function sendAsEveryActor(row: MatrixRow) {
  return Promise.all(scenarios.map((scenario) => sendRequest(row, scenario)));
}

function getExpectedStatus({ statuses }: MatrixRow, actor: Actor): number {
  return statuses[actor] ?? (actor === 'anonymous' ? 401 : statuses.others);
}

describe('the authorization matrix', () => {
  it('has a row in tables/ for every route, and for no other', () => {
    const routeNames = routes.flatMap(({ method, url }) => [method].flat().map((name) => `${name} ${url}`));
    // Fastify derives a HEAD route from each GET route, and the CORS plugin adds the preflight route.
    const ownRouteNames = routeNames.map((name) => name.replace(/^HEAD/, 'GET')).filter((name) => name !== 'OPTIONS *');
    expect(new Set(ROWS.map(({ route }) => route))).toEqual(new Set(ownRouteNames));
  });

  it.each(ROWS.map((row) => [[row.route, row.variant].join(' '), row] as const))('%s', async (_name, row) => {
    if (!isRead(row)) onTestFinished(() => snapshot.restoreRows());
    const results = await sendAsEveryActor(row);
    const changedUserIds = isRead(row) ? [] : await snapshot.listChangedUserIds();

    for (const { actor, owner, status, markerGroups } of results) {
      expect.soft(status, `status for ${actor}`).toBe(getExpectedStatus(row, actor));
      const leakedGroups = markerGroups.filter((group) => !canReadMarkers(actor, group));
      expect.soft(leakedGroups, `markers leaked to ${actor}`).toEqual([]);

      const revealedGroups = (actor === 'owner' ? row.revealsToOwner : row.revealsToCoach) ?? [];
      const missingGroups = revealedGroups.filter(
        (group) => canReadMarkers(actor, group) && !markerGroups.includes(group),
      );
      expect.soft(missingGroups, `markers missing for ${actor}`).toEqual([]);
      if (actor === 'owner') continue;
      expect.soft(changedUserIds.includes(owner.id), `${actor} changed the owner's data`).toBe(actor === row.writer);
    }
  });

  it('reveals workout summaries, and no other marker, once every privacy setting is on', async () => {
    onTestFinished(() => snapshot.restoreRows());
    const settings = { showPRs: true, showStreak: true, showAchievements: true, showWorkouts: true };
    await Promise.all(scenarios.map(({ owner }) => owner.put('/me/privacy', settings)));

    const markerGroups: string[] = [];
    for (const row of [...communityRows, ...moderationRows, ...notificationRows].filter(isRead)) {
      markerGroups.push(...(await sendAsEveryActor(row)).flatMap((result) => result.markerGroups));
    }
    expect(new Set(markerGroups)).toEqual(new Set(['workoutSummary']));
  });
});
