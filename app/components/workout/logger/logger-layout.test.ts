import { buildRoutineDraft } from '@ironweek/test/fixtures/workout-drafts';
import { countVisibleRows } from './logger-layout';

function buildExercises(isExpanded: boolean) {
  const { exercises } = buildRoutineDraft([{ targetSets: 4 }, { targetSets: 4 }, { targetSets: 4 }]);
  return exercises.map((exercise) => ({ ...exercise, isExpanded }));
}

it.each([
  { viewportHeight: 0, expected: [] },
  { viewportHeight: 90, expected: [0] },
  { viewportHeight: 300, expected: [4] },
  { viewportHeight: 340, expected: [Infinity] },
  { viewportHeight: 520, expected: [Infinity, 1] },
  { viewportHeight: 2000, expected: [Infinity, Infinity, Infinity] },
])('counts the rows of expanded cards that start within $viewportHeight points', ({ viewportHeight, expected }) => {
  expect(countVisibleRows(buildExercises(true), viewportHeight)).toEqual(expected);
});

it('omits collapsed cards below the viewport', () => {
  expect(countVisibleRows(buildExercises(false), 100)).toEqual([Infinity, Infinity]);
});
