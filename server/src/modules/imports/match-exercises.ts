import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import { normalizeExerciseName } from '@ironweek/catalog/exercises/name-terms';
import { resolveExerciseName, suggestExercisesForName } from '@ironweek/catalog/exercises/resolve-exercise-name';
import { createCustomExerciseInput, type CustomExerciseInput } from '@ironweek/core/exercises/custom-exercise';
import type { CustomExercise, ExerciseAttributes } from '@ironweek/core/exercises/schemas';
import type { LoadType } from '@ironweek/core/exercises/taxonomy';
import { getSetAmount } from '@ironweek/core/sessions/set-rules';
import type { ExerciseMatch, ImportChoices } from '@ironweek/core/transfer/schemas';
import { maxBy, orderBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { ApiError } from '../../common/api-error';
import { deriveImportedId } from './derive-id';
import { inferAttributes } from './infer-attributes';
import { iterateCooperatively } from '../../common/iterate-cooperatively';
import type { SourceExercise, SourceSession, SourceSet } from './parsing/source-history';

const MEASURED_LOAD_TYPES: [LoadType, ...LoadType[]] = ['external', 'distance', 'duration'];

export interface ExerciseMatching {
  getTarget(source: SourceExercise): ExerciseAttributes;
  newExercises: CustomExerciseInput[];
  /** Most sets first. */
  matches: ExerciseMatch[];
}

function getNameKey(name: string): string {
  return normalizeExerciseName(name) || name;
}

function countMeasuredSets(sets: readonly SourceSet[], loadType: LoadType): number {
  return sumBy(sets, (set) => Number(getSetAmount(set, loadType) > 0));
}

function inferLoadType(name: string, sets: readonly SourceSet[]): LoadType {
  const loadType = maxBy(MEASURED_LOAD_TYPES, (candidate) => countMeasuredSets(sets, candidate));
  if (loadType !== 'external') return loadType;
  if (/\bassist/i.test(name)) return 'assisted';
  return sets.some(({ weightKg }) => weightKg > 0) ? 'external' : 'bodyweight';
}

/** A plank logged in repetitions does not match the timed plank, whose history would show every set as 0 seconds. */
function resolveCatalogExercise(name: string, sets: readonly SourceSet[]): ExerciseAttributes | undefined {
  const exercise = resolveExerciseName(name);
  if (!exercise || countMeasuredSets(sets, exercise.loadType) > 0) return exercise;
  return MEASURED_LOAD_TYPES.some((loadType) => countMeasuredSets(sets, loadType) > 0) ? undefined : exercise;
}

async function groupSetsByExercise(sessions: readonly SourceSession[]): Promise<Map<SourceExercise, SourceSet[]>> {
  const setsByExercise = new Map<SourceExercise, SourceSet[]>();
  await iterateCooperatively(sessions, ({ blocks }) => {
    for (const { exercise, sets } of blocks) {
      const groupedSets = setsByExercise.get(exercise) ?? [];
      groupedSets.push(...sets);
      setsByExercise.set(exercise, groupedSets);
    }
  });
  return setsByExercise;
}

/** Resolves each exercise of `sessions`: by the user's choice, its id, a custom exercise's name, then the catalog. */
export async function matchExercises(
  userId: string,
  sessions: readonly SourceSession[],
  customExercises: readonly CustomExercise[],
  choices: ImportChoices['matches'],
): Promise<ExerciseMatching> {
  const customById = new Map(customExercises.map((exercise) => [exercise.id, exercise]));
  const archivedFirst = orderBy(customExercises, ['archived'], ['desc']);
  const customByName = new Map(archivedFirst.map((exercise) => [getNameKey(exercise.name), exercise]));
  const chosenIds = new Map(choices.map(({ name, exerciseId }) => [name, exerciseId]));
  const findById = (id: string) => getCatalogExercise(id) ?? customById.get(id);
  const deriveId = ({ id, name }: SourceExercise) => deriveImportedId(userId, 'customExercise', id ?? getNameKey(name));

  function findExistingExercise(source: SourceExercise, sets: readonly SourceSet[]): ExerciseAttributes | undefined {
    const chosenId = chosenIds.get(source.name);
    if (chosenId && !findById(chosenId)) throw new ApiError('invalid_request', `exercise ${chosenId} does not exist`);
    if (chosenId) return findById(chosenId);
    const custom = customById.get(deriveId(source)) ?? customByName.get(getNameKey(source.name));
    if (chosenId === null) return custom;
    return source.id ? (findById(source.id) ?? custom) : (custom ?? resolveCatalogExercise(source.name, sets));
  }

  const newExercises = new Map<string, CustomExerciseInput>();
  function addExercise(source: SourceExercise, sets: readonly SourceSet[]): CustomExerciseInput {
    const id = deriveId(source);
    const loadType = source.loadType ?? inferLoadType(source.name, sets);
    const exercise = newExercises.get(id) ?? {
      ...createCustomExerciseInput(id, source.name),
      ...inferAttributes(source.name, source.category),
      loadType,
    };
    newExercises.set(id, exercise);
    return exercise;
  }

  const targets = new Map<SourceExercise, ExerciseAttributes>();
  const matches = new Map<string, ExerciseMatch>();
  await iterateCooperatively(await groupSetsByExercise(sessions), ([source, sets]) => {
    const { name } = source;
    const existing = findExistingExercise(source, sets);
    targets.set(source, existing ?? addExercise(source, sets));
    matches.set(name, {
      name,
      setCount: sets.length + (matches.get(name)?.setCount ?? 0),
      exerciseId: existing?.id ?? null,
      suggestedExerciseIds: existing ? [] : suggestExercisesForName(name).map(({ id }) => id),
    });
  });

  return {
    getTarget(source) {
      const target = targets.get(source);
      if (!target) throw new Error('source must be an exercise of the matched sessions');
      return target;
    },
    newExercises: [...newExercises.values()],
    matches: orderBy([...matches.values()], ['setCount'], ['desc']),
  };
}
