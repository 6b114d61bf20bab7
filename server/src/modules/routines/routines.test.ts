import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import { addDays } from '@ironweek/core/dates/local-date';
import { equipmentSchema } from '@ironweek/core/exercises/taxonomy';
import { routineSchema } from '@ironweek/core/routines/schemas';
import { buildEntity } from '@ironweek/test/fixtures/entities';
import { expectError } from '@ironweek/test/server/expect-error';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser } from '@ironweek/test/server/test-user';
import { describe, expect, test } from 'vitest';

const server = await createTestServer();

function listExercises(body: unknown) {
  return routineSchema.parse(body).items.map(({ exerciseId }) => getCatalogExercise(exerciseId)!);
}

describe('POST /routines/suggestions', () => {
  test('uses no equipment for a bodyweight profile, and saves nothing', async () => {
    const user = await createTestUser(server, { equipment: [], level: 'beginner' });
    const { body } = await user.post('/routines/suggestions', {});
    expect(body).toMatchObject({ name: 'Full body', items: Array(5).fill({ targetSets: 3, targetReps: 10 }) });
    expect(listExercises(body).flatMap(({ equipment }) => equipment)).toEqual([]);
    expect((await user.get('/routines')).body).toMatchObject({ items: [] });
    expect((await user.put(`/routines/${routineSchema.parse(body).id}`, body)).status).toBe(200);
  });

  test('excludes the area of an active injury', async () => {
    const user = await createTestUser(server, { equipment: equipmentSchema.options });
    const listStressedAreas = async () =>
      listExercises((await user.post('/routines/suggestions', {})).body).flatMap(
        (exercise) => exercise.stressedBodyAreas,
      );
    expect(await listStressedAreas()).toContain('knee');
    const injury = buildEntity('injury', { bodyArea: 'knee', status: 'active' });
    await user.put(`/injuries/${injury.id}`, injury);
    expect(await listStressedAreas()).not.toContain('knee');
  });

  test('takes a focus, and refuses an unknown one', async () => {
    const user = await createTestUser(server);
    expect((await user.post('/routines/suggestions', { focus: 'legs', seed: 3 })).body).toMatchObject({ name: 'Legs' });
    expectError(await user.post('/routines/suggestions', { focus: 'neck' }), 'invalid_request');
  });
});

test('deleting a routine makes its days rest from today and keeps the past plan', async () => {
  const user = await createTestUser(server, { timeZone: 'UTC' });
  const updatedAt = new Date(Date.now() - 1000).toISOString();
  const routine = buildEntity('routine', { updatedAt });
  const [pastDate, futureDate] = [-14, 3].map((dayOffset) => addDays(updatedAt.slice(0, 10), dayOffset));
  const assignment = { routineId: routine.id, isRest: false };
  await user.put(`/routines/${routine.id}`, routine);
  await user.put('/plan', { effectiveDate: pastDate, days: [{ weekday: 1, ...assignment }], updatedAt });
  await user.put(`/plan/overrides/${futureDate}`, { ...assignment, updatedAt });

  await user.delete(`/routines/${routine.id}`);

  expect((await user.get('/plan')).body).toMatchObject({ days: [{ weekday: 1, routineId: null, isRest: true }] });
  expect((await user.get(`/plan/overrides/${futureDate}`)).body).toMatchObject({ isRest: true });
  expect((await user.get(`/plan/versions/${pastDate}`)).body).toMatchObject({ days: [assignment] });
});

test.each(['before', 'after'])(
  'a deletion that arrives %s a later plan edit still makes its days rest',
  async (order) => {
    const user = await createTestUser(server, { timeZone: 'UTC', createdAt: '2025-01-01T00:00:00.000Z' });
    const routine = buildEntity('routine');
    const assignment = { routineId: routine.id, isRest: false };
    const otherDay = { weekday: 2, routineId: buildEntity('routine').id, isRest: false };
    const days = [{ weekday: 1, ...assignment }, otherDay];
    const updatedAt = '2025-06-11T09:00:00.000Z';
    const deleteRoutine = () => user.delete(`/routines/${routine.id}?updatedAt=2025-06-10T09:00:00.000Z`);
    await user.put(`/routines/${routine.id}`, routine);

    if (order === 'before') await deleteRoutine();
    await user.put('/plan', { effectiveDate: '2025-06-11', days, updatedAt });
    for (const date of ['2025-06-09', '2025-06-13'])
      await user.put(`/plan/overrides/${date}`, { ...assignment, updatedAt });
    if (order === 'after') await deleteRoutine();

    expect((await user.get('/plan')).body).toMatchObject({ days: [{ routineId: null, isRest: true }, otherDay] });
    expect((await user.get('/plan/overrides')).body).toMatchObject({ items: [{ isRest: true }, assignment] });
  },
);

test('time off that ends before it starts is refused', async () => {
  const user = await createTestUser(server);
  const timeOff = { ...buildEntity('timeOff'), startDate: '2027-02-02', endDate: '2027-02-01' };
  expectError(await user.put(`/plan/time-off/${timeOff.id}`, timeOff), 'invalid_request');
});
