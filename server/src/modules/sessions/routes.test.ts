import { randomUUID } from 'node:crypto';
import { addDays, getDeviceDate, getWeekday } from '@ironweek/core/dates/local-date';
import type { Session, SetEntry } from '@ironweek/core/sessions/schemas';
import { buildEntity, buildTimestamp } from '@ironweek/test/fixtures/entities';
import { BENCH_PRESS_ID, buildSessionOn, buildSet } from '@ironweek/test/fixtures/training-history';
import { listAllItems } from '@ironweek/test/server/list-all-items';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser, type TestUser } from '@ironweek/test/server/test-user';
import { range } from 'es-toolkit/math';
import { describe, expect, it } from 'vitest';
import { deleteEntities, saveEntities } from '../sync/service';

const server = await createTestServer();
const today = getDeviceDate(new Date());

function buildSession(date: string, sets: SetEntry[], overrides: Partial<Session> = {}): Session {
  return buildSessionOn(date, sets, { id: randomUUID(), ...overrides });
}

async function putSession(user: TestUser, session: Session) {
  return (await user.put(`/sessions/${session.id}`, session)).body;
}

async function listAchievementCodes(user: TestUser): Promise<string[]> {
  return (await listAllItems<{ code: string }>(user, '/achievements')).map(({ code }) => code);
}

describe('PUT /sessions/:id', () => {
  it('answers a first session, and each retry of it, with its records, streak and achievement', async () => {
    const user = await createTestUser(server);
    const session = buildSession(
      today,
      range(3).map(() => buildSet(60, 5)),
    );
    for (const body of await Promise.all(range(3).map(() => putSession(user, session)))) {
      expect(body).toMatchObject({
        session: { ...session, userId: user.id },
        personalRecords: [
          { kind: 'max_weight', value: 60, exerciseId: BENCH_PRESS_ID, sessionId: session.id, userId: user.id },
          { kind: 'max_reps', value: 5 },
          { kind: 'est_1rm', value: 70 },
        ],
        streak: { current: 1, longest: 1, lastActiveDate: today },
        achievements: [{ code: 'first_workout' }],
      });
    }
    expect(await listAllItems(user, '/sessions')).toHaveLength(1);

    const repeatedSession = { ...session, id: randomUUID(), startedAt: `${today}T12:00:00Z`, endedAt: null };
    expect(await putSession(user, repeatedSession)).toMatchObject({
      personalRecords: [],
      achievements: [],
      streak: { current: 1 },
    });
  });

  it.each(['draft', 'discarded'] as const)('counts nothing for a %s session', async (state) => {
    const user = await createTestUser(server);
    const body = await putSession(user, buildSession(today, [buildSet(60, 5)], { state }));
    expect(body).toMatchObject({ personalRecords: [], achievements: [], streak: { current: 0 } });
  });

  it('keeps an achievement, and its date, after its session is deleted', async () => {
    const user = await createTestUser(server);
    const session = buildSession('2025-01-01', [buildSet(60, 5)]);
    await putSession(user, session);
    await user.delete(`/sessions/${session.id}`);
    await user.put('/achievements/first_workout', buildEntity('achievement', { updatedAt: '2100-01-01T00:00:00Z' }));
    expect(await listAllItems(user, '/personal-records')).toEqual([]);
    expect(await listAllItems(user, '/achievements')).toMatchObject([
      { code: 'first_workout', unlockedAt: session.endedAt },
    ]);
  });

  it('snapshots a custom exercise, whose loadType is then fixed', async () => {
    const user = await createTestUser(server);
    const exercise = buildEntity('customExercise');
    const path = `/custom-exercises/${exercise.id}`;
    await user.put(path, exercise);
    await user.put(path, { ...exercise, loadType: 'assisted', updatedAt: buildTimestamp(1) });
    const session = buildSession('2025-01-01', [buildSet(30, 8, { exerciseId: exercise.id })]);
    await putSession(user, session);

    const { body } = await user.put(path, { ...exercise, name: 'Renamed', updatedAt: buildTimestamp(2) });
    expect(body).toMatchObject({ name: 'Renamed', loadType: 'assisted' });
    await user.delete(path);
    expect(await putSession(user, session)).toMatchObject({
      session: { exercises: [{ name: exercise.name, loadType: 'assisted' }] },
      personalRecords: [{ kind: 'min_assistance', value: 30 }, { kind: 'max_reps' }],
    });
  });
});

describe('the progress routes', () => {
  it('list sessions and records newest first, and chart points oldest first', async () => {
    const user = await createTestUser(server);
    await putSession(user, buildSession('2025-01-06', [buildSet(60, 13), buildSet(0, 10, { exerciseId: 'push-up' })]));
    await putSession(user, buildSession('2025-01-04', [buildSet(60, 12)]));

    expect(await listAllItems(user, '/sessions', 1)).toMatchObject([{ date: '2025-01-06' }, { date: '2025-01-04' }]);
    const records = await listAllItems<{ value: number }>(user, `/personal-records?exerciseId=${BENCH_PRESS_ID}`, 1);
    expect(records.map(({ value }) => value)).toEqual([13, 60, 12, 84]);
    const points = [
      { date: '2025-01-04', estimatedOneRepMaxKg: 84, volumeKg: 720 },
      { date: '2025-01-06', estimatedOneRepMaxKg: null, volumeKg: 780 },
    ];
    expect((await user.get(`/progress/exercises/${BENCH_PRESS_ID}`)).body).toEqual({ points });
    expect((await user.get(`/progress/exercises/${BENCH_PRESS_ID}?from=2025-01-05`)).body).toEqual({
      points: [points[1]],
    });
    expect((await user.get('/progress/exercises/plank')).body).toEqual({ points: [] });
  });

  it('count an opened rest day, and repair a missed day with a late session', async () => {
    const user = await createTestUser(server, { createdAt: '2025-01-01T00:00:00.000Z' });
    const days = range(7).map((weekday) =>
      weekday === getWeekday(today) ? { weekday, isRest: true } : { weekday, isRest: false, routineId: randomUUID() },
    );
    await user.put('/plan', buildEntity('planVersion', { effectiveDate: addDays(today, -2), days }));
    await putSession(user, buildSession(addDays(today, -2), [buildSet(60, 5)]));
    expect((await user.get('/streak')).body).toMatchObject({ current: 0, longest: 1 });

    await putSession(user, buildSession(addDays(today, -1), [buildSet(60, 5)]));
    await user.put(`/app-opens/${today}`, buildEntity('appOpen'));
    expect((await user.get('/streak')).body).toEqual({
      userId: user.id,
      current: 3,
      longest: 3,
      lastActiveDate: today,
    });
    expect(await listAchievementCodes(user)).toContain('streak_3');
  });
});

describe('a bulk write', () => {
  it('saves and deletes more sessions than one statement holds', async () => {
    const user = await createTestUser(server);
    await putSession(user, buildSession('2025-01-01', [buildSet(50, 20)]));
    const sessions = range(600).map((index) =>
      buildSession(addDays('2020-01-01', index), [buildSet(index < 550 ? 60 : 70, 20)]),
    );
    const listWeightRecords = async () =>
      (await listAllItems<{ kind: string; value: number }>(user, '/personal-records'))
        .filter(({ kind }) => kind === 'max_weight')
        .map(({ value }) => value);

    await server.database.transaction((transaction) => saveEntities(transaction, user.id, 'session', sessions));
    expect(await listWeightRecords()).toEqual([70, 60]);
    expect(await listAchievementCodes(user)).toEqual(expect.arrayContaining(['sessions_500', 'streak_365']));

    await server.database.transaction((transaction) =>
      deleteEntities(
        transaction,
        user.id,
        'session',
        sessions.map(({ id }) => id),
      ),
    );
    expect(await listWeightRecords()).toEqual([50]);
    expect(await listAllItems(user, '/sessions')).toHaveLength(1);
  });
});
