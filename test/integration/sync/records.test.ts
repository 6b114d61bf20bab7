import { randomUUID } from 'node:crypto';
import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import { computeAchievementTotals } from '@ironweek/core/achievements/achievements';
import { addDays } from '@ironweek/core/dates/local-date';
import { derivePersonalRecords } from '@ironweek/core/records/personal-records';
import type { PersonalRecord } from '@ironweek/core/records/schemas';
import type { Session } from '@ironweek/core/sessions/schemas';
import { summarizeSession } from '@ironweek/core/sessions/session-summary';
import { computeStreak } from '@ironweek/core/streak/compute-streak';
import { getTrainingTotals } from '@ironweek/server/modules/progress/training-totals';
import { compact, sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildTimestamp } from '../../fixtures/entities';
import { BENCH_PRESS_ID, buildSessionOn } from '../../fixtures/training-history';
import { listAllItems } from '../../server/list-all-items';
import { createTestServer } from '../../server/test-server';
import { createAccountWithPhone } from './test-account';

const server = await createTestServer();
const SESSION_COUNT = 6;

const setArbitrary = fc.record({
  exerciseId: fc.constantFrom(BENCH_PRESS_ID, BENCH_PRESS_ID, 'push-up', 'assisted-pull-up', 'plank'),
  index: fc.constant(0),
  // The close values straddle the tolerance, where a record depends on the previous record and not on the maximum.
  weightKg: fc.constantFrom(0, 60, 60.04, 60.08, 80, 100),
  reps: fc.constantFrom(0, 1, 5, 12, 13),
  durationSec: fc.constantFrom(0, 30, 60),
  done: fc.constantFrom(true, true, true, false),
  type: fc.constantFrom('working', 'working', 'working', 'warmup'),
});
const versionArbitrary = fc.record({
  // Few days, across a month boundary, so that sessions tie on `startedAt`.
  dayOffset: fc.nat(3),
  state: fc.constantFrom('completed', 'completed', 'completed', 'discarded'),
  sets: fc.array(setArbitrary, { maxLength: 6 }),
  // Such an edit leaves the records of most exercises as they are.
  onlyAddsOneSet: fc.boolean(),
});
const writeArbitrary = fc.record({
  sessionIndex: fc.nat(SESSION_COUNT - 1),
  updatedAtOffsetMs: fc.nat(20),
  version: fc.option(versionArbitrary),
});

function sortRecords(records: PersonalRecord[]): PersonalRecord[] {
  return sortBy(records, ['sessionId', 'exerciseId', 'kind']);
}

it("stores the records of a full recomputation, and the phone's, after any order of saves, edits and deletes", async () => {
  const property = fc.asyncProperty(fc.array(writeArbitrary, { maxLength: 25, size: 'max' }), async (writes) => {
    const { user, phone } = await createAccountWithPhone(server);
    const ids = range(SESSION_COUNT)
      .map(() => randomUUID())
      .sort();
    const expectedVersions = new Map<string, { updatedAt: string; session: Session | null }>();
    let expectedRecords: PersonalRecord[] = [];

    for (const [writeIndex, { sessionIndex, updatedAtOffsetMs, version }] of writes.entries()) {
      const id = ids[sessionIndex]!;
      const updatedAt = buildTimestamp(writeIndex + updatedAtOffsetMs);
      const stored = expectedVersions.get(id)?.session;
      const session =
        version?.onlyAddsOneSet && stored
          ? { ...stored, sets: [...stored.sets, ...version.sets.slice(0, 1)], updatedAt }
          : version &&
            buildSessionOn(addDays('2025-01-30', version.dayOffset), version.sets, {
              id,
              updatedAt,
              state: version.state,
            });
      await (session ? user.put(`/sessions/${id}`, session) : user.delete(`/sessions/${id}?updatedAt=${updatedAt}`));
      if (updatedAt > (expectedVersions.get(id)?.updatedAt ?? '')) expectedVersions.set(id, { updatedAt, session });
      if (writeIndex % 8 === 0) await phone.sync();

      const sessions = compact([...expectedVersions.values()].map((expected) => expected.session));
      const summaries = sessions.map((expected) => summarizeSession(expected, getCatalogExercise));
      expectedRecords = sortRecords(derivePersonalRecords(summaries));
      expect(sortRecords(await listAllItems(user, '/personal-records'))).toMatchObject(expectedRecords);

      const { longest } = computeStreak({
        today: '2025-03-01',
        signUpDate: '2025-03-01',
        sessionDates: sessions.filter(({ state }) => state === 'completed').map(({ date }) => date),
        appOpenDates: [],
        plan: { versions: [], overrides: [], timeOff: [] },
      });
      const expectedTotals = computeAchievementTotals(summaries, expectedRecords.length, longest);
      const { totals } = await getTrainingTotals(server.database, user);
      expect(totals).toEqual({ ...expectedTotals, volumeKg: expect.closeTo(expectedTotals.volumeKg, 3) });
    }

    await phone.sync();
    expect(sortRecords(derivePersonalRecords(phone.entities.listSessionSummaries()))).toEqual(expectedRecords);
  });
  await fc.assert(property, { seed: 1, numRuns: 15 });
});
