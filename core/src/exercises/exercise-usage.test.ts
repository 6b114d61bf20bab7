import { expect, test } from 'vitest';
import { isExerciseLogged, listRecentExerciseIds } from './exercise-usage';

function buildSession(...exerciseIds: string[]) {
  return { exercises: exerciseIds.map((exerciseId) => ({ exerciseId })) };
}

const SESSIONS = [
  buildSession('plank'),
  ...Array.from({ length: 9 }, () => buildSession('squat', 'row')),
  buildSession('dip', 'row'),
];

test('recent exercises come from the last ten sessions, latest first and in the order performed', () => {
  expect(listRecentExerciseIds(SESSIONS)).toEqual(['dip', 'row', 'squat']);
});

test('an exercise is logged however old its session is', () => {
  expect(isExerciseLogged(SESSIONS, 'plank')).toBe(true);
  expect(isExerciseLogged(SESSIONS, 'curl')).toBe(false);
});
