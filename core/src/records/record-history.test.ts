import { buildSessionOn, buildSet, lookupTestExercise } from '@ironweek/test/fixtures/training-history';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from '../dates/local-date';
import { compareSessions, summarizeSession } from '../sessions/session-summary';
import { derivePersonalRecords, indexCurrentRecords } from './personal-records';
import { EMPTY_RECORD_HISTORY, getRecordsBefore, updateRecordHistory } from './record-history';

it('equals a full recomputation after any sequence of saves, edits and deletes', () => {
  const changeArbitrary = fc.record({
    id: fc.nat(8).map(String),
    dayIndex: fc.nat(5),
    weightKg: fc.option(fc.nat(100)),
    reps: fc.nat(14),
  });
  fc.assert(
    fc.property(fc.array(changeArbitrary, { minLength: 15 }), (changes) => {
      let history = EMPTY_RECORD_HISTORY;
      for (const { id, dayIndex, weightKg, reps } of changes) {
        const session = buildSessionOn(addDays('2027-01-01', dayIndex), [buildSet(weightKg ?? 0, reps)], { id });
        const summaries = history.summaries.filter((summary) => summary.id !== id);
        if (weightKg !== null) summaries.push(summarizeSession(session, lookupTestExercise));
        history = updateRecordHistory(history, summaries.sort(compareSessions));

        expect(history.records).toEqual(derivePersonalRecords(summaries));
        const earlierSummaries = summaries.filter((summary) => compareSessions(summary, session) < 0);
        expect(getRecordsBefore(history, session)).toEqual(
          indexCurrentRecords(derivePersonalRecords(earlierSummaries)),
        );
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});
