import { buildSessionOn, buildSet, lookupTestExercise } from '@ironweek/test/fixtures/training-history';
import { expect, it } from 'vitest';
import { addDays } from '../dates/local-date';
import { summarizeSession } from '../sessions/session-summary';
import { listRepeatedWorkouts } from './repeated-workouts';

const summaries = [
  ['Push', 'barbell-bench-press', 'push-up'],
  ['Evening workout', 'push-up'],
  ['Legs', 'barbell-back-squat'],
  ['Evening workout', 'barbell-back-squat'],
  ['legs', 'barbell-back-squat'],
  ['Push', 'barbell-bench-press', 'assisted-pull-up'],
  ['Hotel gym', 'push-up'],
].map(([name, ...exerciseIds], index) => {
  const sets = exerciseIds.map((exerciseId) => buildSet(20, 8, { exerciseId }));
  return summarizeSession(buildSessionOn(addDays('2027-01-01', index), sets, { name }), lookupTestExercise);
});

it('lists the latest session of each name whose exercises recur', () => {
  expect(listRepeatedWorkouts(summaries, [])).toEqual([summaries[4], summaries[5]]);
});

it('omits workouts that are or were a routine', () => {
  expect(listRepeatedWorkouts(summaries, [{ name: 'Legs' }])).toEqual([summaries[5]]);
  expect(
    listRepeatedWorkouts(
      summaries.map((summary) => ({ ...summary, routineId: 'deleted' })),
      [],
    ),
  ).toEqual([]);
});
