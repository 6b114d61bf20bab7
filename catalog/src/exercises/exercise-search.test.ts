import { describe, expect, test } from 'vitest';
import { CATALOG_EXERCISES, getCatalogExercise } from './exercise-catalog';
import { catalogSearch, createExerciseSearch } from './exercise-search';

function findIds(query: string): string[] {
  return catalogSearch.findMatches(query).map(({ id }) => id);
}

describe('exercise search', () => {
  test.each([
    ['rdl', 'barbell-romanian-deadlift'],
    ['db rdl', 'dumbbell-romanian-deadlift'],
    ['ohp', 'barbell-overhead-press'],
    ['db bench', 'dumbbell-bench-press'],
    ['benhc', 'barbell-bench-press'],
    ['sqat', 'barbell-back-squat'],
    ['dealdift', 'barbell-deadlift'],
    ['dead lift', 'barbell-deadlift'],
    ['pull ups', 'pull-up'],
    ['pullups', 'pull-up'],
    ['pull u', 'pull-up'],
    ['lat pull down', 'lat-pulldown'],
    ['kb swing', 'kettlebell-swing'],
    ['tricep push', 'triceps-pushdown'],
    ['skullcrushers', 'barbell-skull-crusher'],
    ["farmer's", 'farmers-carry'],
    ['  PLÄNK ', 'plank'],
    ['chest', 'barbell-bench-press'],
    ['back', 'lat-pulldown'],
    ['back s', 'barbell-back-squat'],
    ['abs', 'machine-crunch'],
    ['leg', 'leg-extension'],
    ['plate', 'plate-front-raise'],
    ['incline db', 'dumbbell-incline-bench-press'],
    ['dumbell flyes', 'dumbbell-fly'],
  ])('puts the expected exercise first for %j', (query, expectedId) => {
    expect(findIds(query)[0]).toBe(expectedId);
  });

  test.each([
    ['chest fly', 'machine-chest-fly'],
    ['flyes', 'machine-chest-fly'],
    ['reverse fly', 'machine-reverse-fly'],
    ['rear delt', 'machine-reverse-fly'],
    ['lat', 'lat-pulldown'],
    ['pull d', 'lat-pulldown'],
    ['ham curl', 'seated-leg-curl'],
    ['hammers', 'hammer-curl'],
    ['leg curl', 'seated-leg-curl'],
    ['leg raise', 'hanging-leg-raise'],
    ['close grip', 'close-grip-bench-press'],
    ['cable tricep', 'triceps-pushdown'],
    ['tricep pulldown', 'triceps-pushdown'],
    ['barbell press', 'barbell-bench-press'],
    ['dumbbell raise', 'dumbbell-lateral-raise'],
    ['machine press', 'machine-shoulder-press'],
    ['forearm curl', 'dumbbell-wrist-curl'],
    ['ab', 'machine-crunch'],
    ['dead', 'barbell-deadlift'],
    ['military', 'barbell-overhead-press'],
    ['standing calf', 'machine-standing-calf-raise'],
    ['single arm row', 'one-arm-dumbbell-row'],
    ['pullover', 'dumbbell-pullover'],
    ['seated press', 'dumbbell-shoulder-press'],
    ['upright row', 'barbell-upright-row'],
    ['clean', 'barbell-clean'],
    ['snatch', 'barbell-snatch'],
    ['jerk', 'barbell-clean-and-jerk'],
    ['biceps', 'dumbbell-curl'],
    ['hamstrings', 'seated-leg-curl'],
    ['legs', 'barbell-back-squat'],
  ])('puts the commonly logged variant first for %j', (query, expectedId) => {
    expect(findIds(query)[0]).toBe(expectedId);
  });

  test.each(['chest fly', 'chest press', 'curl', 'lateral raise', 'overhead press', 'pulldown', 'row', 'squat'])(
    'keeps band variants out of the first three results for %j',
    (query) => {
      expect(findIds(query).findIndex((id) => id.startsWith('band-'))).toBeGreaterThanOrEqual(3);
    },
  );

  test('ranks a familiar exercise first among partial matches, but after a whole name', () => {
    const exercises = catalogSearch.findMatches('squat', ['bodyweight-squat', 'plank']);
    expect(exercises.slice(0, 2).map(({ id }) => id)).toEqual(['barbell-back-squat', 'bodyweight-squat']);
  });

  test('ranks a custom exercise above the less common catalog exercises', () => {
    const customExercise = {
      ...getCatalogExercise('cable-fly')!,
      name: 'Ring fly',
      aliases: [],
      popularityRank: undefined,
    };
    expect(createExerciseSearch([...CATALOG_EXERCISES, customExercise]).findMatches('fly')[0]).toBe(customExercise);
  });

  test('puts every exercise first for its name and each alias', () => {
    const misses = CATALOG_EXERCISES.flatMap(({ id, name, aliases }) =>
      [name, ...aliases].filter((query) => findIds(query)[0] !== id),
    );
    expect(misses).toEqual([]);
  });

  test.each([
    'Smith machine squat',
    'Lat pull down',
    'EZ-bar curl',
    'Single arm cable row',
    'T-bar row',
    'Pull-ups',
    'Resistance band curl',
  ])('keeps the exercise in the results while %j is typed', (name) => {
    const [expectedId] = findIds(name);
    const prefixes = Array.from(name, (_, index) => name.slice(0, index + 1));
    expect(prefixes.filter((prefix) => !findIds(prefix).includes(expectedId!))).toEqual([]);
  });

  test('lists name matches before muscle matches, and no near-miss of a correct word', () => {
    const exercises = catalogSearch.findMatches('wrist');
    expect(exercises.slice(0, 2).map(({ name }) => name)).toEqual(['Wrist curl', 'Reverse wrist curl']);
    expect(exercises.filter(({ primaryMuscles }) => !primaryMuscles.includes('forearms'))).toEqual([]);
  });

  test('ignores punctuation', () => {
    expect(findIds('press (')).toEqual(findIds('press'));
    expect(findIds('press (').slice(0, 2)).toEqual(['barbell-bench-press', 'barbell-overhead-press']);
  });

  test('combines muscle and equipment terms', () => {
    expect(findIds('cable abs')).toContain('cable-crunch');
    expect(findIds('kettlebell legs')).toContain('kettlebell-goblet-squat');
  });

  test.each(['', '  ', '(*[\\'])('returns the whole catalog for %j', (query) => {
    expect(catalogSearch.findMatches(query)).toBe(CATALOG_EXERCISES);
  });

  test.each([
    ['walking lunge', 'forward-lunge'],
    ['paused bench press', 'barbell-bench-press'],
    ['tempo squat', 'barbell-back-squat'],
  ])('lists the closest exercises for the unknown variant %j', (query, expectedId) => {
    expect(findIds(query)[0]).toBe(expectedId);
  });

  test.each(['w', 'cr', 'bu'])('lists a name that visibly matches %j before aliases', (query) => {
    expect(catalogSearch.findMatches(query)[0]?.name).toMatch(new RegExp(`\\b${query}`, 'i'));
  });

  test.each(['zzzzqq', 'constructor', '深蹲', 'x'.repeat(10_000)])(
    'returns nothing for unrelated query %#',
    (query) => {
      expect(findIds(query)).toEqual([]);
    },
  );

  test('finds custom exercises in any script', () => {
    const customExercise = { ...getCatalogExercise('plank')!, id: 'custom', name: 'Жим лёжа', aliases: [] };
    expect(createExerciseSearch([...CATALOG_EXERCISES, customExercise]).findMatches('жим ле')).toEqual([
      customExercise,
    ]);
  });
});
