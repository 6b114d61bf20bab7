import { randomUUID } from 'node:crypto';
import { type Session, setTypeSchema } from '@ironweek/core/sessions/schemas';
import { listPerformedExercises } from '@ironweek/core/sessions/session-exercises';
import { BENCH_PRESS_ID } from '@ironweek/test/fixtures/training-history';
import { listSessions, postImport } from '@ironweek/test/server/imports';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser } from '@ironweek/test/server/test-user';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const server = await createTestServer();
const customSnapshot = { exerciseId: randomUUID(), name: '=Sled, "low"', loadType: 'distance' };

const createOptionalArbitrary = <Value>(arbitrary: fc.Arbitrary<Value>) =>
  fc.option(arbitrary, { nil: undefined, freq: 3 });
const textArbitrary = fc
  .string({ unit: fc.constantFrom(...'=+-@\'",;\t\n\r a1é🔥＝', '\\n', 'e\u0301'), minLength: 1 })
  .filter((text) => text.trim() !== '');
const setArbitrary = fc.record({
  weightKg: fc.nat(1_000_000).map((grams) => grams / 1000),
  reps: fc.nat(1000),
  done: fc.boolean(),
  type: fc.constantFrom(...setTypeSchema.options),
  rpe: createOptionalArbitrary(fc.double({ min: 1, max: 10, noNaN: true })),
  durationSec: createOptionalArbitrary(fc.nat(86_400)),
  distanceM: createOptionalArbitrary(fc.double({ min: 0, max: 1_000_000, noNaN: true })),
  supersetId: createOptionalArbitrary(textArbitrary),
});
const exerciseArbitrary = fc.record({
  snapshot: fc.constantFrom({ exerciseId: BENCH_PRESS_ID }, { exerciseId: 'plank' }, customSnapshot),
  notes: createOptionalArbitrary(textArbitrary),
  sets: fc.array(setArbitrary, { maxLength: 3 }),
});
const timestampArbitrary = fc.integer({ min: 1e12, max: 2e12 }).map((timeMs) => new Date(timeMs).toISOString());
const sessionArbitrary = fc
  .record({
    date: timestampArbitrary.map((timestamp) => timestamp.slice(0, 10)),
    startedAt: timestampArbitrary,
    endedAt: fc.option(timestampArbitrary),
    routineId: createOptionalArbitrary(fc.uuid()),
    name: createOptionalArbitrary(textArbitrary),
    notes: createOptionalArbitrary(textArbitrary),
    exercises: fc.array(exerciseArbitrary, { maxLength: 4 }),
  })
  .map(({ exercises, ...session }) => ({
    ...session,
    state: 'completed',
    updatedAt: session.startedAt,
    exercises: exercises.map(({ snapshot, notes }, exerciseIndex) => ({ ...snapshot, notes, exerciseIndex })),
    sets: exercises.flatMap(({ snapshot: { exerciseId }, sets }, exerciseIndex) =>
      sets.map((set, index) => ({ ...set, exerciseId, exerciseIndex, index })),
    ),
  }));

/** Omits the ids of the session and of custom exercises, which are unique to an account. */
function describeSession(session: Session) {
  const { date, startedAt, endedAt, routineId, name, notes } = session;
  const exercises = listPerformedExercises(session).map(({ exerciseId, sets, ...exercise }) => ({
    ...exercise,
    name: exercise.name ?? exerciseId,
    sets: sets.map(({ exerciseId: _exerciseId, ...set }) => set),
  }));
  return { date, startedAt, endedAt, routineId, name, notes, exercises };
}

it('exports sessions without formulas, and imports them back unchanged', async () => {
  const sessionsArbitrary = fc.uniqueArray(sessionArbitrary, {
    minLength: 8,
    maxLength: 12,
    selector: ({ startedAt }) => startedAt,
  });
  const property = fc.asyncProperty(sessionsArbitrary, async (sessions) => {
    const [exporter, importer] = await Promise.all([
      createTestUser(server),
      createTestUser(server, { timeZone: 'Asia/Tokyo' }),
    ]);
    for (const session of sessions) await exporter.put(`/sessions/${randomUUID()}`, session);

    const { body: csv } = await exporter.get<string>('/exports/workouts.csv');
    expect(
      parse(csv, { delimiter: [',', ';', '\t'] })
        .flat()
        .filter((cell) => /^\s*[=+\-@＝]/.test(cell)),
    ).toEqual([]);
    expect((await postImport(exporter, csv, '')).body).toMatchObject({
      sessionCount: 0,
      duplicateSessionCount: sessions.length,
    });
    expect((await postImport(importer, csv, '')).body).toMatchObject({
      format: 'ironweek',
      skippedRows: [],
      adjustedRows: [],
    });
    expect((await listSessions(importer)).map(describeSession)).toEqual(
      (await listSessions(exporter)).map(describeSession),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 6, endOnFailure: true });
});
