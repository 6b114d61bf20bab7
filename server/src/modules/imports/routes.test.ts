import type { CustomExercise } from '@ironweek/core/exercises/schemas';
import type { PersonalRecord } from '@ironweek/core/records/schemas';
import { MAX_IMPORT_BYTES } from '@ironweek/core/transfer/schemas';
import { BENCH_PRESS_ID, buildSessionOn, buildSet } from '@ironweek/test/fixtures/training-history';
import { generateStrongExport, STRONG_EXPORT, STRONG_HEADER } from '@ironweek/test/fixtures/workout-exports';
import { expectError } from '@ironweek/test/server/expect-error';
import { listSessions, postImport } from '@ironweek/test/server/imports';
import { listAllItems } from '@ironweek/test/server/list-all-items';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser, type TestUser } from '@ironweek/test/server/test-user';
import { sortBy } from 'es-toolkit/array';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await createTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server, { timeZone: 'UTC' });
});

const listCustomExercises = () => listAllItems<CustomExercise>(user, '/custom-exercises');

async function listBenchRecordsKg(): Promise<number[]> {
  const records = await listAllItems<PersonalRecord>(user, `/personal-records?exerciseId=${BENCH_PRESS_ID}`);
  return records.filter(({ kind }) => kind === 'max_weight').map(({ value }) => value);
}

describe('POST /imports', () => {
  it('previews without saving, and then imports what it previewed', async () => {
    const { body: preview } = await postImport(user, STRONG_EXPORT, 'weightUnit=kg&dryRun=true');
    expect(preview).toMatchObject({
      importId: null,
      sessionCount: 3,
      setCount: 9,
      duplicateSessionCount: 0,
      firstDate: '2024-03-18',
      lastDate: '2024-04-02',
      unmatchedExerciseNames: ['Garage Lateral Raise', 'Tyre Flip'],
      skippedRows: [{ line: 9, reason: 'invalid_number', value: 'lots' }],
      flaggedValues: [{ line: 7, field: 'weightKg', value: 825, bestValue: 80 }],
    });
    expect([await listSessions(user), await listCustomExercises()]).toEqual([[], []]);

    expect((await postImport(user, STRONG_EXPORT)).body).toEqual({ ...preview, importId: expect.any(String) });
    expect((await listSessions(user))[0]).toMatchObject({
      name: 'Push',
      notes: 'Felt strong',
      endedAt: '2024-03-18T19:10:12.000Z',
      exercises: [
        { exerciseId: BENCH_PRESS_ID, notes: 'Paused' },
        { name: 'Garage Lateral Raise' },
        { exerciseId: 'plank' },
      ],
      sets: [{ type: 'warmup' }, { index: 1, weightKg: 80, rpe: 8.5 }, { exerciseIndex: 1 }, { durationSec: 75 }],
    });
  });

  it('imports weights without a unit only with weightUnit', async () => {
    expect((await postImport(user, STRONG_EXPORT, 'dryRun=true')).body).toMatchObject({
      needsWeightUnit: true,
      setCount: 9,
    });
    expectError(await postImport(user, STRONG_EXPORT, ''), 'weight_unit_required');
    await postImport(user, STRONG_EXPORT, 'weightUnit=lb');
    expect(await listBenchRecordsKg()).toEqual([374.214, 36.287]);
  });

  it('applies the chosen matches, and keeps an uncounted set out of the records', async () => {
    const matches = [
      { name: 'Tyre Flip', exerciseId: 'barbell-deadlift' },
      { name: 'Plank', exerciseId: null },
    ];
    const { body } = await postImport(user, STRONG_EXPORT, undefined, { matches, uncountedLines: [7] });
    expect(body).toMatchObject({ setCount: 9, unmatchedExerciseNames: ['Garage Lateral Raise', 'Plank'] });
    expect(await listCustomExercises()).toContainEqual(
      expect.objectContaining({ name: 'Plank', loadType: 'duration' }),
    );
    expect((await listSessions(user))[2]?.sets[2]).toMatchObject({ exerciseId: 'barbell-deadlift', weightKg: 90 });
    expect(await listBenchRecordsKg()).toEqual([82.5, 80]);
  });

  it('gives a new custom exercise the muscles and equipment of its name and category', async () => {
    const rows = ['Garage Cable Lateral Raise,Shoulders', 'The Widowmaker,Legs'].map((row) => `2024-03-18,${row},20,8`);
    await postImport(user, ['Date,Exercise,Category,Weight (kgs),Reps', ...rows].join('\n'));
    expect(sortBy(await listCustomExercises(), ['name'])).toMatchObject([
      { primaryMuscles: ['side_deltoids'], equipment: ['cable'] },
      { primaryMuscles: ['quadriceps', 'hamstrings', 'glutes'], equipment: [] },
    ]);
  });

  it('adds nothing twice: concurrently, in another time zone, or without seconds', async () => {
    const responses = await Promise.all([postImport(user, STRONG_EXPORT), postImport(user, STRONG_EXPORT)]);
    expect(responses.map(({ body }) => body.sessionCount).sort()).toEqual([0, 3]);
    const expectedReport = { importId: null, sessionCount: 0, setCount: 0, duplicateSessionCount: 3 };
    expect((await postImport(user, STRONG_EXPORT.replaceAll('18:05:12', '18:05'))).body).toMatchObject(expectedReport);
    await user.patch('/me', { timeZone: 'Asia/Tokyo' });
    expect((await postImport(user, STRONG_EXPORT)).body).toMatchObject(expectedReport);
  });

  it('adds only the new sessions of a later export, with the existing custom exercises', async () => {
    await postImport(user, STRONG_EXPORT);
    const { body } = await postImport(user, `${STRONG_EXPORT}2024-04-09 17:00:00,Legs,54m,tyre  flips,1,95,6,0,0,,,`);
    expect(body).toMatchObject({ sessionCount: 1, duplicateSessionCount: 3, unmatchedExerciseNames: [] });
    expect(await listCustomExercises()).toHaveLength(2);
  });

  it('refuses an oversized file, a file without sets and invalid choices', async () => {
    expectError(await postImport(user, new Uint8Array(MAX_IMPORT_BYTES + 1)), 'payload_too_large');
    expectError(await postImport(user, STRONG_HEADER), 'import_empty');
    for (const exerciseId of ['unknown-exercise', 'NOT AN ID']) {
      expectError(
        await postImport(user, STRONG_EXPORT, undefined, { matches: [{ name: 'Plank', exerciseId }] }),
        'invalid_request',
      );
    }
    expect(await listSessions(user)).toEqual([]);
  });

  it('answers a corrupted file without a server error', async () => {
    const insertion = fc.tuple(
      fc.nat(STRONG_EXPORT.length),
      fc.constantFrom('"', ',', '\n', '\0', '-', '9999', 'e9', '.', '🔥'),
    );
    const property = fc.asyncProperty(fc.array(insertion, { minLength: 3 }), async (insertions) => {
      const content = insertions.reduce(
        (text, [index, value]) => text.slice(0, index) + value + text.slice(index),
        STRONG_EXPORT,
      );
      const { status, body } = await postImport(user, content);
      expect([200, 422]).toContain(status);
      if (body.importId) await user.delete(`/imports/${body.importId}`);
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

describe('DELETE /imports/:id', () => {
  it('removes the imported sessions and unused exercises, and nothing else', async () => {
    const { importId } = (await postImport(user, STRONG_EXPORT)).body;
    const usedExercise = (await listCustomExercises()).find(({ name }) => name === 'Tyre Flip');
    const ownSession = buildSessionOn('2024-05-01', [
      buildSet(60, 5),
      buildSet(90, 5, { exerciseId: usedExercise?.id }),
    ]);
    await user.put(`/sessions/${ownSession.id}`, ownSession);
    expect(await listAllItems(user, '/imports')).toMatchObject([
      { id: importId, format: 'strong', sessionCount: 3, setCount: 9 },
    ]);

    expect((await user.delete(`/imports/${importId}`)).status).toBe(204);
    expect(await listSessions(user)).toMatchObject([{ id: ownSession.id }]);
    expect(await listCustomExercises()).toEqual([usedExercise]);
    expect(await listBenchRecordsKg()).toEqual([60]);
    expect(await listAllItems(user, '/imports')).toEqual([]);
    expect((await postImport(user, STRONG_EXPORT)).body.sessionCount).toBe(3);
  });

  it("undoes every batch of an import, and only the caller's own", async () => {
    const content = generateStrongExport(150_000);
    const otherUser = await createTestUser(server);
    const { importId, sessionCount, setCount } = (await postImport(user, content)).body;
    await postImport(otherUser, content);
    expect(setCount).toBe(content.trim().split('\n').length - 1);

    expectError(await otherUser.delete(`/imports/${importId}`), 'not_found');
    await user.delete(`/imports/${importId}`);
    expect(await listSessions(user)).toEqual([]);
    expect(await listSessions(otherUser)).toHaveLength(sessionCount);
  });
});
