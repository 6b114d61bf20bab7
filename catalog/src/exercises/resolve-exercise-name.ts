import { once } from 'es-toolkit/function';
import type { CatalogExercise } from './catalog-exercise';
import { CATALOG_EXERCISES } from './exercise-catalog';
import { catalogSearch, MAX_QUERY_LENGTH } from './exercise-search';
import { normalizeExerciseName } from './name-terms';
import { PORTUGUESE_NAMES } from './portuguese-names';

function listNames({ id, name, aliases }: CatalogExercise): string[] {
  return [name, ...aliases, ...(PORTUGUESE_NAMES[id] ?? [])];
}

/** Returns the `Name (Equipment)` forms of an exercise. Added weight does not make a bodyweight exercise another one. */
function listQualifiedNames(exercise: CatalogExercise): string[] {
  const isBodyweight = exercise.loadType === 'bodyweight' || exercise.equipment.length === 0;
  const qualifiers = [...exercise.equipment.slice(0, 1), ...(isBodyweight ? ['bodyweight', 'weighted'] : [])];
  return listNames(exercise).flatMap((name) => qualifiers.map((qualifier) => `${name} (${qualifier})`));
}

/** Maps each normalised name to its exercise, or to undefined when several exercises have that name. */
function indexNames(
  listExerciseNames: (exercise: CatalogExercise) => string[],
): Map<string, CatalogExercise | undefined> {
  const exerciseByName = new Map<string, CatalogExercise | undefined>();
  for (const exercise of CATALOG_EXERCISES) {
    for (const normalizedName of new Set(listExerciseNames(exercise).map(normalizeExerciseName))) {
      exerciseByName.set(normalizedName, exerciseByName.has(normalizedName) ? undefined : exercise);
    }
  }
  return exerciseByName;
}

// A declared name overrides a derived one: `Back extension (machine)` is `Machine back extension`.
const getNameIndex = once(() => new Map([...indexNames(listQualifiedNames), ...indexNames(listNames)]));

/**
 * Returns the catalog exercise whose normalised name or alias equals `name`. It never matches approximately, because a
 * wrong match would merge the records of two exercises.
 */
export function resolveExerciseName(name: string): CatalogExercise | undefined {
  if (name.length > MAX_QUERY_LENGTH) return undefined;
  return getNameIndex().get(normalizeExerciseName(name.replace(/\(custom\)/i, '')));
}

/** Returns up to `limit` candidates for a `name` that did not resolve, best first, for the user to choose from. */
export function suggestExercisesForName(name: string, limit = 3): CatalogExercise[] {
  return catalogSearch.findSimilar(name, limit);
}
