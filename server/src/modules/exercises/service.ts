import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { CatalogExercise } from '@ironweek/catalog/exercises/catalog-exercise';
import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import { catalogSearch } from '@ironweek/catalog/exercises/exercise-search';
import type { Page, PageQuery } from '@ironweek/core/common/pagination';
import type { ExerciseResponse } from '@ironweek/core/exercises/exercise-response';
import { exerciseIdSchema } from '@ironweek/core/exercises/schemas';
import { z } from 'zod';
import { ApiError } from '../../common/api-error';
import { buildPage, decodeCursor } from '../../database/pagination';
import { resourceDirectories } from '../../resource-directories';

const exerciseKeySchema = z.tuple([exerciseIdSchema]);

function buildExerciseResponse(exercise: CatalogExercise): ExerciseResponse {
  return {
    ...exercise,
    muscleGroups: [...exercise.primaryMuscles, ...exercise.secondaryMuscles],
    animationUrl: `/exercises/${exercise.id}/animation.json`,
    cues: exercise.phases.map(({ cue }) => cue),
  };
}

function findPageStartIndex(matches: readonly CatalogExercise[], cursor: string | undefined): number {
  if (!cursor) return 0;
  const [lastId] = decodeCursor(cursor, exerciseKeySchema);
  const lastIndex = matches.findIndex(({ id }) => id === lastId);
  if (lastIndex === -1) throw new ApiError('invalid_cursor', 'cursor must be a nextCursor returned for the same query');
  return lastIndex + 1;
}

export function listExercises({ query, cursor, limit }: PageQuery & { query: string }): Page<ExerciseResponse> {
  const matches = catalogSearch.findMatches(query);
  const startIndex = findPageStartIndex(matches, cursor);
  return buildPage(matches.slice(startIndex, startIndex + limit + 1).map(buildExerciseResponse), limit, ({ id }) => [
    id,
  ]);
}

export function getExercise(exerciseId: string): ExerciseResponse {
  const exercise = getCatalogExercise(exerciseId);
  if (!exercise) throw new ApiError('not_found', `exerciseId ${exerciseId} is not in the catalog`);
  return buildExerciseResponse(exercise);
}

export function readAnimation(exerciseId: string): Promise<Buffer> {
  return readFile(join(resourceDirectories.catalogGenerated, 'animations', `${getExercise(exerciseId).id}.json`));
}
