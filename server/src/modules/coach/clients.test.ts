import { randomUUID } from 'node:crypto';
import type { ListedClient } from '@ironweek/core/coach/clients';
import type { CoachScope } from '@ironweek/core/coach/links';
import { addDays, getDeviceDate } from '@ironweek/core/dates/local-date';
import type { CustomExercise } from '@ironweek/core/exercises/schemas';
import { buildTimestamp } from '@ironweek/test/fixtures/entities';
import { BENCH_PRESS_ID, buildSessionOn, buildSet } from '@ironweek/test/fixtures/training-history';
import { connectCoach, getCoachLink, sendAssignment, sendConsent } from '@ironweek/test/server/coach';
import { listIds } from '@ironweek/test/server/community';
import { expectError } from '@ironweek/test/server/expect-error';
import { listAllItems } from '@ironweek/test/server/list-all-items';
import { putTestEntity } from '@ironweek/test/server/put-entity';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser, type TestUser } from '@ironweek/test/server/test-user';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { purgeDeletedAccounts } from '../accounts/deletion';
import { listClients } from './clients';

const server = await createTestServer();
const today = getDeviceDate(new Date());

async function addClient(coach: TestUser, scopes?: CoachScope[], displayName = 'Client') {
  const client = await createTestUser(server, { displayName, createdAt: buildTimestamp(0) });
  await connectCoach(client, coach, scopes);
  return client;
}

async function createLinkedPair(scopes?: CoachScope[]) {
  const coach = await createTestUser(server);
  const client = await addClient(coach, scopes);
  return { coach, client, clientPath: `/coach/clients/${client.id}` };
}

function saveSession(client: TestUser, daysAgo: number, weightKg: number, exerciseId = BENCH_PRESS_ID) {
  const sets = [buildSet(weightKg, 5, { exerciseId })];
  return putTestEntity(
    client,
    'session',
    buildSessionOn(addDays(today, -daysAgo), sets, { id: randomUUID(), name: 'Push' }),
  );
}

describe('the client list', () => {
  it('shows the last workout, adherence and improved records, with view_workouts only', async () => {
    const { coach, client } = await createLinkedPair(['view_workouts']);
    for (const daysAgo of [1, 3, 5, 40]) {
      await putTestEntity(client, 'planOverride', {
        date: addDays(today, -daysAgo),
        isRest: false,
        routineId: randomUUID(),
      });
    }
    await saveSession(client, 40, 60);
    await saveSession(client, 5, 65);
    await saveSession(client, 2, 100, 'barbell-deadlift');

    expect((await listAllItems<ListedClient>(coach, '/coach/clients'))[0]?.recentTraining).toMatchObject({
      lastWorkout: { date: addDays(today, -2), name: 'Push' },
      adherence: { plannedDayCount: 3, completedDayCount: 2 },
      records: [{ exerciseId: BENCH_PRESS_ID, kind: 'max_weight', value: 65 }],
    });
    await sendConsent(client, coach, ['view_metrics', 'view_injuries', 'view_nutrition', 'assign_routines']);
    expect(await listAllItems(coach, '/coach/clients')).toMatchObject([{ id: client.id, recentTraining: null }]);
  });

  it('pages by name, with as many queries for three clients as for one', async () => {
    const coach = await createTestUser(server);
    for (const name of ['Zoe', 'émile', 'Ada']) await addClient(coach, undefined, name);
    const clients = await listAllItems<ListedClient>(coach, '/coach/clients', 2);
    expect(clients.map(({ displayName }) => displayName)).toEqual(['Ada', 'émile', 'Zoe']);

    const querySpy = vi.spyOn(server.database.$client, 'query');
    onTestFinished(() => querySpy.mockRestore());
    for (const limit of [1, 3]) {
      querySpy.mockClear();
      await listClients(server.database, coach.id, { limit });
      expect(querySpy).toHaveBeenCalledTimes(6);
    }
  });
});

describe("a client's data", () => {
  it('records a view of the scope that was read, and of no other', async () => {
    const { coach, client, clientPath } = await createLinkedPair(['view_workouts', 'view_metrics']);
    await coach.get(clientPath);
    await coach.get(`${clientPath}/injuries`);
    expect((await getCoachLink(client)).lastViewedAt).toEqual({});

    await coach.get(`${clientPath}/metrics`);
    expect((await getCoachLink(client)).lastViewedAt).toEqual({ view_metrics: expect.any(String) });
    await coach.get('/coach/clients');
    expect((await getCoachLink(client)).lastViewedAt).toHaveProperty('view_workouts');
  });

  it('holds completed sessions and logged custom exercises only', async () => {
    const { coach, client, clientPath } = await createLinkedPair();
    const exercise = await putTestEntity(client, 'customExercise');
    await putTestEntity(client, 'customExercise', { name: 'Never logged' });
    const session = await saveSession(client, 1, 40, exercise.id);
    const discardedSession = await putTestEntity(client, 'session', { state: 'discarded' });

    expect(await listIds(coach, `${clientPath}/sessions`, 1)).toEqual([session.id]);
    const expectedSummaries = [{ volumeKg: 200, exercises: [{ name: exercise.name }] }];
    expect(await listAllItems(coach, `${clientPath}/summaries`, 1)).toMatchObject(expectedSummaries);
    expect((await coach.get(`${clientPath}/session-summaries`)).body).toMatchObject(expectedSummaries);
    expect((await coach.get(`${clientPath}/training`)).body).toMatchObject({ customExercises: [{ id: exercise.id }] });
    expectError(await coach.get(`${clientPath}/sessions/${discardedSession.id}`), 'not_found');
  });

  it('withholds nutrition targets, which derive from bodyweight, without view_metrics', async () => {
    const { coach, client, clientPath } = await createLinkedPair();
    const targets = await putTestEntity(client, 'nutritionTargets');
    const meal = await putTestEntity(client, 'meal');
    await putTestEntity(client, 'meal', { date: addDays(meal.date, 1) });
    const path = `${clientPath}/nutrition?date=${meal.date}`;

    expect((await coach.get(path)).body).toMatchObject({ items: [meal], targets });
    await sendConsent(client, coach, ['view_nutrition']);
    expect((await coach.get(path)).body).toMatchObject({ items: [meal], targets: null });
  });
});

describe('an assignment', () => {
  const buildItem = (exerciseId: string, order = 0) => ({
    exerciseId,
    order,
    targetSets: 3,
    targetReps: 8,
    restSec: 90,
  });

  it.each([
    ['kg', 101],
    ['lb', 102.058],
  ])('gives a target of 101 kg to a client in %s as %d kg', async (units, targetWeightKg) => {
    const { coach, client } = await createLinkedPair(['assign_routines']);
    await client.patch('/me', { units });
    const routine = await putTestEntity(coach, 'routine', {
      items: [{ ...buildItem(BENCH_PRESS_ID), targetWeightKg: 101 }],
    });
    expect((await sendAssignment(coach, client, routine.id)).body.items).toMatchObject([{ targetWeightKg }]);
  });

  it('copies the routine and its custom exercises, and updates the copies when repeated', async () => {
    const { coach, client, clientPath } = await createLinkedPair(['assign_routines']);
    const exercise = await putTestEntity(coach, 'customExercise');
    const routine = await putTestEntity(coach, 'routine', {
      items: [exercise.id, BENCH_PRESS_ID, exercise.id].map(buildItem),
    });
    const { body: copy } = await sendAssignment(coach, client, routine.id);
    expect(await listAllItems(client, '/notifications')).toMatchObject([
      { type: 'routine_assigned', routineId: copy.id },
    ]);

    const updatedAt = buildTimestamp(1);
    await putTestEntity(coach, 'customExercise', { ...exercise, name: 'Viking press', updatedAt });
    await putTestEntity(coach, 'routine', { ...routine, name: 'Push B', updatedAt });
    await Promise.all([sendAssignment(coach, client, routine.id), sendAssignment(coach, client, routine.id)]);

    const exerciseCopies = await listAllItems<CustomExercise>(client, '/custom-exercises');
    expect(exerciseCopies).toMatchObject([{ name: 'Viking press', ownerId: client.id }]);
    const items = [exerciseCopies[0]?.id, BENCH_PRESS_ID, exerciseCopies[0]?.id].map((exerciseId) => ({ exerciseId }));
    expect(await listAllItems(client, '/routines')).toMatchObject([
      { id: copy.id, name: 'Push B', assignedByCoachId: coach.id, items },
    ]);
    expect(await listAllItems(coach, `${clientPath}/routines`)).toMatchObject([
      { routineId: routine.id, routineUpdatedAt: updatedAt },
    ]);
  });

  it('gives each client their own copy, and restores a deleted one', async () => {
    const { coach, client } = await createLinkedPair();
    const routine = await putTestEntity(coach, 'routine');
    const { body: copy } = await sendAssignment(coach, client, routine.id);
    const otherClient = await addClient(coach);
    const { body: otherCopy } = await sendAssignment(coach, otherClient, routine.id);
    await client.delete(`/routines/${copy.id}`);
    expect(await listIds(otherClient, '/routines')).toEqual([otherCopy.id]);

    await sendAssignment(coach, client, routine.id);
    expect(await listIds(client, '/routines')).toEqual([copy.id]);
  });

  it("refuses a routine or exercise that is not the coach's own", async () => {
    const { coach, client } = await createLinkedPair();
    const clientRoutine = await putTestEntity(client, 'routine');
    const clientExercise = await putTestEntity(client, 'customExercise');
    const routine = await putTestEntity(coach, 'routine', { items: [buildItem(clientExercise.id)] });

    expectError(await sendAssignment(coach, client, clientRoutine.id), 'not_found');
    expectError(await sendAssignment(coach, client, routine.id), 'unknown_routine_exercise');
    expect(await listIds(client, '/routines')).toEqual([clientRoutine.id]);
  });

  it("remains after the coach's account is purged", async () => {
    const { coach, client } = await createLinkedPair();
    const { body: copy } = await sendAssignment(coach, client, (await putTestEntity(coach, 'routine')).id);
    await coach.delete('/me', { confirmation: 'DELETE' });
    await purgeDeletedAccounts(server.context);
    expect(await listIds(client, '/routines')).toEqual([copy.id]);
  });
});

it.each([
  ['session', 'sessions', '/sessions'],
  ['metric', 'metrics', '/metrics'],
  ['injury', 'injuries', '/injuries'],
  ['meal', 'nutrition', '/meals'],
  ['water', 'water', '/water'],
] as const)("returns a client's %s with the fields that its owner receives", async (type, segment, ownerPath) => {
  const [owner, viewer] = await Promise.all([createTestUser(server), createTestUser(server)]);
  await connectCoach(owner, viewer);
  const expectedPage = { items: [{ ...(await putTestEntity(owner, type)), userId: owner.id }] };

  expect((await owner.get(ownerPath)).body).toMatchObject(expectedPage);
  expect((await viewer.get(`/coach/clients/${owner.id}/${segment}`)).body).toMatchObject(expectedPage);
});
